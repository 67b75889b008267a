import { Injectable } from '@nestjs/common';
import {
  countReturnableUnits,
  countReturnedUnits,
  isReturnWindowOpen,
  POLICY,
  type OrderReturn,
  type Page,
  type ReturnInput,
  type ReturnLine,
} from '@wantaem/domain';
import { ApiError, requireRow } from '../common/api-error.ts';
import { Database } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { IdempotencyService } from '../idempotency/idempotency.service.ts';
import type { IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { OrdersService } from '../orders/orders.service.ts';
import type { OrderRow } from '../orders/orders.tables.ts';
import { selectOrderReturns } from './return-queries.ts';
import { mapReturn } from './return.mapper.ts';
import { orderReturns, type ReturnRow } from './returns.tables.ts';

function assertReturnEligible(
  order: OrderRow,
  returns: readonly ReturnRow[],
  input: ReturnInput,
  now: Date,
): void {
  if (!isReturnWindowOpen(order, now)) {
    throw new ApiError('RETURN_NOT_ELIGIBLE', {
      message: `A return requires a shop order completed within ${POLICY.returnWindowDays} days: service=${order.service}, completedAt=${order.completedAt}`,
    });
  }
  if (!input.isUnopened) {
    throw new ApiError('RETURN_NOT_ELIGIBLE', { message: 'A return requires isUnopened=true' });
  }
  input.items.forEach(({ orderItemId }, lineIndex) => {
    const qty = countReturnedUnits(input.items, orderItemId);
    const returnableQty = countReturnableUnits(order, returns, orderItemId);
    if (qty <= returnableQty) return;
    throw new ApiError('RETURN_NOT_ELIGIBLE', {
      message: `Too many units: orderItemId=${orderItemId}, qty=${qty}, returnableQty=${returnableQty}`,
      details: { lineIndex, orderItemId, returnableQty },
    });
  });
}

function mergeLines(lines: readonly ReturnLine[]): ReturnLine[] {
  const orderItemIds = new Set(lines.map((line) => line.orderItemId));
  return [...orderItemIds].map((orderItemId) => ({
    orderItemId,
    qty: countReturnedUnits(lines, orderItemId),
  }));
}

@Injectable()
export class ReturnsService {
  constructor(
    private readonly database: Database,
    private readonly idempotency: IdempotencyService,
    private readonly orders: OrdersService,
    private readonly events: EventsService,
  ) {}

  /** Always one page: the app needs all of an order's returns to price the next one. */
  async listReturns(userId: string, orderId: string): Promise<Page<OrderReturn>> {
    const order = await this.orders.getOrder({ id: orderId, userId });
    const returns = await selectOrderReturns(this.database, [orderId]);
    return { items: returns.map((row) => mapReturn(row, order, returns)), nextCursor: null };
  }

  requestReturn(
    request: IdempotentRequest,
    orderId: string,
    input: ReturnInput,
  ): Promise<OrderReturn> {
    return this.idempotency.runOnce(request, input, async (transaction) => {
      const order = await this.orders.lockOrder(transaction, orderId, request.ownerId);
      const returns = await selectOrderReturns(transaction, [orderId]);
      assertReturnEligible(order, returns, input, transaction.now);
      const rows = await transaction.orm
        .insert(orderReturns)
        .values({
          orderId,
          items: mergeLines(input.items),
          reason: input.reason,
          createdAt: transaction.now.toISOString(),
        })
        .returning();
      this.events.publishToUser(transaction, order.userId, 'order', { orderId });
      return mapReturn(requireRow(rows, 'Return'), order, returns);
    });
  }
}
