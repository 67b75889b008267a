import { Injectable } from '@nestjs/common';
import {
  calculateReturnRefund,
  canTransitionReturn,
  type OrderReturn,
  type Page,
  type ReturnQuery,
} from '@wantaem/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { ApiError, requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { matchOptional } from '../database/conditions.ts';
import { Database, type Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { OrderRefundsService } from '../orders/order-refunds.service.ts';
import { OrdersService } from '../orders/orders.service.ts';
import { orders, type OrderRow } from '../orders/orders.tables.ts';
import { selectOrderReturns } from './return-queries.ts';
import { mapReturn } from './return.mapper.ts';
import { orderReturns, type ReturnRow } from './returns.tables.ts';

type Decision =
  { status: 'approved' | 'refunded' } | { status: 'rejected'; rejectionReason: string };

interface LockedReturn {
  row: ReturnRow;
  order: OrderRow;
  returns: ReturnRow[];
}

@Injectable()
export class OperatorReturnsService {
  constructor(
    private readonly database: Database,
    private readonly orders: OrdersService,
    private readonly refunds: OrderRefundsService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
  ) {}

  async listReturns(query: ReturnQuery): Promise<Page<OrderReturn>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const records = await this.database.orm
      .select({ sequence: orderReturns.sequence, row: orderReturns, order: orders })
      .from(orderReturns)
      .innerJoin(orders, eq(orders.id, orderReturns.orderId))
      .where(
        and(
          matchOptional(orderReturns.status, query.status),
          lt(orderReturns.sequence, beforeSequence),
        ),
      )
      .orderBy(desc(orderReturns.sequence))
      .limit(rowLimit);
    const returns = await selectOrderReturns(
      this.database,
      records.map(({ order }) => order.id),
    );
    return createPage(records, query, ({ row, order }) =>
      mapReturn(
        row,
        order,
        returns.filter(({ orderId }) => orderId === order.id),
      ),
    );
  }

  /** Repeating a decision changes nothing, so a retried refund pays once. */
  applyDecision(id: string, decision: Decision): Promise<OrderReturn> {
    const { status } = decision;
    return this.database.runTransaction(async (transaction) => {
      const lockedReturn = await this.lockReturn(transaction, id);
      const { row, order, returns } = lockedReturn;
      if (row.status === status) return mapReturn(row, order, returns);
      if (!canTransitionReturn(row.status, status)) {
        throw new ApiError('INVALID_TRANSITION', {
          message: `Invalid status transition: returnId=${id}, from=${row.status}, to=${status}`,
        });
      }
      const paidAmount =
        status === 'refunded' ? await this.payRefund(transaction, lockedReturn) : null;
      await transaction.orm
        .update(orderReturns)
        .set({ ...decision, paidAmount })
        .where(eq(orderReturns.id, id));
      await this.publishStatus(transaction, order, status);
      return mapReturn({ ...row, ...decision, paidAmount }, order, returns);
    });
  }

  /** The order's lock covers all of its returns, so they are read after it is taken. */
  private async lockReturn(transaction: Transaction, id: string): Promise<LockedReturn> {
    const references = await transaction.orm
      .select({ orderId: orderReturns.orderId })
      .from(orderReturns)
      .where(eq(orderReturns.id, id));
    const order = await this.orders.lockOrder(
      transaction,
      requireRow(references, 'Return').orderId,
    );
    const returns = await selectOrderReturns(transaction, [order.id]);
    const matchingRows = returns.filter((row) => row.id === id);
    return { row: requireRow(matchingRows, 'Return'), order, returns };
  }

  /** Ignores pending returns: one of them may yet be rejected, and shipping would not be due. */
  private async payRefund(
    transaction: Transaction,
    { row, order, returns }: LockedReturn,
  ): Promise<number> {
    const refundedReturns = returns.filter(({ status }) => status === 'refunded');
    const amount = calculateReturnRefund(order, refundedReturns, row.items);
    if (amount > 0) await this.refunds.refundOrder(transaction, order, amount, 'return_refund');
    return amount;
  }

  private publishStatus(
    transaction: Transaction,
    order: OrderRow,
    status: Decision['status'],
  ): Promise<void> {
    const { id: orderId, number: orderNumber, userId, service } = order;
    this.events.publishToUser(transaction, userId, 'order', { orderId });
    return this.notifications.createNotification(transaction, userId, {
      kind: 'return_status',
      orderId,
      orderNumber,
      service,
      status,
    });
  }
}
