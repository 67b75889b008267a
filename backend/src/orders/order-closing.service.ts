import { Injectable } from '@nestjs/common';
import { getCancellationTerms, type Order } from '@wantaem/domain';
import type { Transaction } from '../database/database.ts';
import { OrderPaymentsService } from '../payments/order-payments.service.ts';
import { CouponsService } from '../promotions/coupons.service.ts';
import { LoyaltyService } from '../promotions/loyalty.service.ts';
import { ServiceHandlers } from './handlers/service-handlers.ts';
import type { OrderRow } from './orders.tables.ts';

/** The money, stock, slot, coupon and points effects of reaching a terminal status. */
@Injectable()
export class OrderClosingService {
  constructor(
    private readonly handlers: ServiceHandlers,
    private readonly payments: OrderPaymentsService,
    private readonly coupons: CouponsService,
    private readonly loyalty: LoyaltyService,
  ) {}

  /** Returns the changes to store on the order. */
  async completeOrder(transaction: Transaction, order: OrderRow): Promise<Partial<OrderRow>> {
    await this.payments.settleOrder(transaction, order);
    await this.loyalty.updateOrderPoints(transaction, order, { ...order, status: 'completed' });
    return { paymentStatus: 'paid', completedAt: transaction.now.toISOString() };
  }

  /** For a cancelled, rejected or expired order. Returns the changes to store on it. */
  async releaseOrder(
    transaction: Transaction,
    order: OrderRow,
    cancelCause: Order['cancelCause'],
  ): Promise<Partial<OrderRow>> {
    const cancelFee =
      cancelCause === 'customer' ? getCancellationTerms(order, transaction.now).fee : 0;
    // The payment comes first, because it locks the wallet, which precedes stock in the lock order.
    await this.payments.releasePayment(transaction, order, { cancelFee, cancelCause });
    await this.handlers.getHandler(order.service).releaseResources?.(transaction, order);
    if (order.couponCode) await this.coupons.releaseUse(transaction, order.id);
    const wasPaid = order.paymentStatus === 'paid';
    return {
      cancelFee,
      cancelCause,
      paymentStatus: wasPaid ? 'refunded' : 'unpaid',
      refundedAmount: wasPaid ? order.total : 0,
    };
  }
}
