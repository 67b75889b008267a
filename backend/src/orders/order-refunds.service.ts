import { Injectable } from '@nestjs/common';
import { calculateRefundableAmount, isTerminalStatus } from '@wantaem/domain';
import { eq } from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import type { Transaction } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { OrderPaymentsService, type RefundReason } from '../payments/order-payments.service.ts';
import { LoyaltyService } from '../promotions/loyalty.service.ts';
import { orders, type OrderRow } from './orders.tables.ts';

@Injectable()
export class OrderRefundsService {
  constructor(
    private readonly payments: OrderPaymentsService,
    private readonly loyalty: LoyaltyService,
    private readonly events: EventsService,
  ) {}

  /** Refunds part of a completed order's total, or of a cancellation fee. `order` must be locked. */
  async refundOrder(
    transaction: Transaction,
    order: OrderRow,
    amount: number,
    reason: RefundReason = 'order_refund',
  ): Promise<void> {
    if (!isTerminalStatus(order.status)) {
      throw new ApiError('REFUND_NOT_ELIGIBLE', {
        message: `Cannot refund an active order: orderId=${order.id}, status=${order.status}`,
      });
    }
    const refundableAmount = calculateRefundableAmount(order);
    if (amount > refundableAmount) {
      throw new ApiError('REFUND_EXCEEDS_PAID', { details: { refundableAmount } });
    }
    const changes =
      order.status === 'completed'
        ? await this.refundTotal(transaction, order, amount, reason)
        : await this.refundFee(transaction, order, amount);
    await transaction.orm.update(orders).set(changes).where(eq(orders.id, order.id));
    this.events.publishToUser(transaction, order.userId, 'order', { orderId: order.id });
  }

  private async refundTotal(
    transaction: Transaction,
    order: OrderRow,
    amount: number,
    reason: RefundReason,
  ): Promise<Partial<OrderRow>> {
    const refundedAmount = order.refundedAmount + amount;
    await this.payments.refundTotal(transaction, order, amount, reason);
    await this.loyalty.updateOrderPoints(transaction, order, { ...order, refundedAmount });
    return { refundedAmount, paymentStatus: refundedAmount === order.total ? 'refunded' : 'paid' };
  }

  private async refundFee(
    transaction: Transaction,
    order: OrderRow,
    amount: number,
  ): Promise<Partial<OrderRow>> {
    await this.payments.refundFee(transaction, order, amount);
    return { refundedFee: order.refundedFee + amount };
  }
}
