import { Injectable } from '@nestjs/common';
import type { Page, ProviderOrder, ProviderOrderQuery } from '@wantaem/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import { ApiError, requireRow } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { Database, type Transaction } from '../database/database.ts';
import { isConstraintViolation } from '../database/errors.ts';
import { BUSY_DRIVER_INDEX, orders, type OrderRow } from '../orders/orders.tables.ts';
import { providers } from '../providers/providers.tables.ts';
import { users } from '../users/users.tables.ts';
import {
  isActiveForProvider,
  isAvailableToProvider,
  isVisibleToProvider,
} from './order-visibility.ts';
import { mapProviderOrder } from './provider-order.mapper.ts';

const customerColumns = { name: users.name, phone: users.phone };

/** Reads and locks orders on behalf of a provider, which sees only those that concern it. */
@Injectable()
export class ProviderOrdersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listOrders(providerId: string, query: ProviderOrderQuery): Promise<Page<ProviderOrder>> {
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const rows = await this.database.orm
      .select({ sequence: orders.sequence, order: orders, customer: customerColumns })
      .from(orders)
      .innerJoin(providers, eq(providers.id, providerId))
      .innerJoin(users, eq(users.id, orders.userId))
      .where(
        and(
          query.state === 'available' ? isAvailableToProvider : isActiveForProvider,
          lt(orders.sequence, beforeSequence),
        ),
      )
      .orderBy(desc(orders.sequence))
      .limit(rowLimit);
    return createPage(rows, query, ({ order, customer }) =>
      mapProviderOrder(order, customer, providerId, this.clock.now()),
    );
  }

  updateOrder(
    providerId: string,
    orderId: string,
    update: (transaction: Transaction, order: OrderRow) => Promise<OrderRow>,
  ): Promise<ProviderOrder> {
    return this.database.runTransaction(async (transaction) => {
      const rows = await transaction.orm
        .select({ order: orders, customer: customerColumns })
        .from(orders)
        .innerJoin(providers, eq(providers.id, providerId))
        .innerJoin(users, eq(users.id, orders.userId))
        .where(and(eq(orders.id, orderId), isVisibleToProvider))
        .for('no key update', { of: orders });
      const { order, customer } = requireRow(rows, 'Order');
      const updatedOrder = await update(transaction, order).catch((error: unknown) => {
        throw isConstraintViolation(error, BUSY_DRIVER_INDEX) ? new ApiError('DRIVER_BUSY') : error;
      });
      return mapProviderOrder(updatedOrder, customer, providerId, transaction.now);
    });
  }
}
