import { Inject, Injectable } from '@nestjs/common';
import {
  POLICY,
  type Order,
  type OrderStatus,
  type PaymentMethod,
  type PlaceOrderInput,
} from '@wantaem/domain';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError, requireRow } from '../common/api-error.ts';
import { CONFIG, type Config } from '../config/config.ts';
import type { Transaction } from '../database/database.ts';
import { IdempotencyService } from '../idempotency/idempotency.service.ts';
import type { IdempotentRequest } from '../idempotency/idempotent-request.ts';
import { LedgerService } from '../ledger/ledger.service.ts';
import { ServiceHandlers } from '../orders/handlers/service-handlers.ts';
import { insertOrder } from '../orders/insert-order.ts';
import { calculateDeadline } from '../orders/order-deadline.ts';
import { OrdersService } from '../orders/orders.service.ts';
import { orders, type OrderRow } from '../orders/orders.tables.ts';
import { assertNoDeletionPending } from '../payments/deletion-guard.ts';
import { OrderPaymentsService } from '../payments/order-payments.service.ts';
import { CouponsService } from '../promotions/coupons.service.ts';
import { QuotesService, type PricedOrder } from './quotes.service.ts';

function getInitialState(
  paymentMethod: PaymentMethod,
  total: number,
): Pick<Order, 'status' | 'paymentStatus'> {
  if (total === 0 || paymentMethod === 'wallet') return { status: 'placed', paymentStatus: 'paid' };
  return paymentMethod === 'cash'
    ? { status: 'placed', paymentStatus: 'unpaid' }
    : { status: 'awaiting_payment', paymentStatus: 'pending' };
}

function assertPriceConfirmed({ total, couponError }: PricedOrder, expectedTotal: number): void {
  if (couponError) {
    throw new ApiError(couponError.code, { details: { minSubtotal: couponError.minSubtotal } });
  }
  if (total !== expectedTotal) throw new ApiError('PRICE_CHANGED', { details: { total } });
}

/** Unpaid orders hold stock and slots at no cost, so their number is limited. */
async function assertUnpaidOrderAllowed(
  { orm }: Transaction,
  userId: string,
  status: OrderStatus,
): Promise<void> {
  const unpaidOrders = await orm
    .select({ status: orders.status })
    .from(orders)
    .where(
      and(eq(orders.userId, userId), isNull(orders.endedAt), ne(orders.paymentStatus, 'paid')),
    );
  const statuses = [status, ...unpaidOrders.map((order) => order.status)];
  const awaitingPaymentCount = statuses.filter(
    (candidate) => candidate === 'awaiting_payment',
  ).length;
  if (
    statuses.length > POLICY.maxUnpaidOrderCount ||
    awaitingPaymentCount > POLICY.maxAwaitingPaymentOrderCount
  ) {
    throw new ApiError('TOO_MANY_UNPAID_ORDERS');
  }
}

@Injectable()
export class CheckoutService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly idempotency: IdempotencyService,
    private readonly ledger: LedgerService,
    private readonly quotes: QuotesService,
    private readonly handlers: ServiceHandlers,
    private readonly coupons: CouponsService,
    private readonly payments: OrderPaymentsService,
    private readonly orders: OrdersService,
  ) {}

  placeOrder(request: IdempotentRequest, input: PlaceOrderInput): Promise<Order> {
    return this.idempotency.runOnce(request, input, (transaction) =>
      this.createOrder(transaction, request.ownerId, input),
    );
  }

  private async createOrder(
    transaction: Transaction,
    userId: string,
    input: PlaceOrderInput,
  ): Promise<Order> {
    await this.ledger.lockWallet(transaction, userId);
    await assertNoDeletionPending(transaction, userId);
    const pricedOrder = await this.quotes.priceOrder(transaction, userId, input, transaction.now);
    assertPriceConfirmed(pricedOrder, input.expectedTotal);
    const order = await this.storeOrder(transaction, userId, input, pricedOrder);
    // Stock and coupons are shared between customers, so their locks are taken last.
    const transfer = await this.payments.startPayment(transaction, order);
    await this.handlers
      .getHandler(order.service)
      .reserveResources?.(transaction, order, pricedOrder);
    if (pricedOrder.coupon) await this.coupons.reserveUse(transaction, pricedOrder.coupon, order);
    const statusHistory = [{ status: order.status, at: order.createdAt }];
    return this.orders.mapRecord({
      order,
      provider: pricedOrder.provider,
      courier: null,
      transfer,
      statusHistory,
    });
  }

  private async storeOrder(
    transaction: Transaction,
    userId: string,
    { service, dropoff, paymentMethod }: PlaceOrderInput,
    pricedOrder: PricedOrder,
  ): Promise<OrderRow> {
    const { status, paymentStatus } = getInitialState(paymentMethod, pricedOrder.total);
    if (paymentStatus !== 'paid') await assertUnpaidOrderAllowed(transaction, userId, status);
    const rows = await insertOrder(transaction, {
      id: randomUUID(),
      ...pricedOrder,
      userId,
      service,
      status,
      dropoff,
      paymentMethod,
      paymentStatus,
      providerId: pricedOrder.provider?.id ?? null,
      items: pricedOrder.items.map((item) => ({ id: randomUUID(), ...item })),
      expiresAt: calculateDeadline(
        { service, status, slotStart: pricedOrder.slotStart },
        this.config,
        transaction.now,
      ),
      createdAt: transaction.now.toISOString(),
    });
    return requireRow(rows, 'Order').order;
  }
}
