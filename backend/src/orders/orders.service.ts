import { Injectable } from '@nestjs/common';
import type { OperatorOrderQuery, Order, OrderListQuery, Page, PageQuery } from '@wantaem/domain';
import { and, eq, lt } from 'drizzle-orm';
import { requireRow } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { matchOptional } from '../database/conditions.ts';
import { Database, type Executor, type Transaction } from '../database/database.ts';
import { BankTransfersService } from '../payments/bank-transfers.service.ts';
import {
  customerListQueries,
  selectCustomerOrder,
  selectOrderRecords,
  STATE_CONDITIONS,
} from './order-queries.ts';
import { mapOrder, type OrderRecord } from './order.mapper.ts';
import { orders, type OrderRow } from './orders.tables.ts';

@Injectable()
export class OrdersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly transfers: BankTransfersService,
  ) {}

  mapRecord(record: OrderRecord): Order {
    return mapOrder(
      record,
      record.transfer && this.transfers.mapTransfer(record.transfer),
      this.clock.now(),
    );
  }

  async getOrder(
    { id, userId }: Pick<Order, 'id' | 'userId'>,
    executor: Executor = this.database,
  ): Promise<Order> {
    return this.mapRecord(requireRow(await selectCustomerOrder(executor, { id, userId }), 'Order'));
  }

  /** Without `userId`, finds any customer's order. */
  async lockOrder({ orm }: Transaction, id: string, userId?: string): Promise<OrderRow> {
    const rows = await orm
      .select()
      .from(orders)
      .where(and(eq(orders.id, id), matchOptional(orders.userId, userId)))
      .for('no key update');
    return requireRow(rows, 'Order');
  }

  async listCustomerOrders(userId: string, query: OrderListQuery): Promise<Page<Order>> {
    const selectOrders = customerListQueries[query.state ?? 'all'];
    return this.createOrderPage(
      await selectOrders(this.database, {
        userId,
        service: query.service ?? null,
        ...getPageBounds(query),
      }),
      query,
    );
  }

  async searchOrders(query: OperatorOrderQuery): Promise<Page<Order>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    // The number is the sequence, and is quoted with a "#", spaces or other text around it.
    const sequence = query.number
      ? Number(query.number.replace(/\D/g, '').slice(0, 15))
      : undefined;
    const condition = and(
      matchOptional(orders.sequence, sequence),
      matchOptional(orders.status, query.status),
      matchOptional(orders.service, query.service),
      query.state && STATE_CONDITIONS[query.state],
      lt(orders.sequence, beforeSequence),
    );
    return this.createOrderPage(
      await selectOrderRecords(this.database, condition, rowLimit),
      query,
    );
  }

  private createOrderPage(records: OrderRecord[], query: PageQuery): Page<Order> {
    const rows = records.map((record) => ({ record, sequence: record.order.sequence }));
    return createPage(rows, query, ({ record }) => this.mapRecord(record));
  }
}
