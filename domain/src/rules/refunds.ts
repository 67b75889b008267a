import type { Order } from '../schemas/orders.ts';
import { addMilliseconds, HOUR_MS, type Timestamp } from '../values/time.ts';
import { isTerminalStatus } from './order-status.ts';
import { POLICY } from './policy.ts';

type ChargedOrder = Pick<
  Order,
  'status' | 'total' | 'refundedAmount' | 'cancelFee' | 'refundedFee'
>;

export type RefundIneligibility = 'ORDER_ACTIVE' | 'NOTHING_TO_REFUND' | 'WINDOW_CLOSED';

/** What the operator can still grant: the rest of a completed order's total, or of a fee. */
export function calculateRefundableAmount(order: ChargedOrder): number {
  if (order.status === 'completed') return order.total - order.refundedAmount;
  return order.status === 'cancelled' ? order.cancelFee - order.refundedFee : 0;
}

/** Returns the reason that the customer cannot request a refund, or null. */
export function validateRefundRequest(
  order: ChargedOrder & { completedAt: Timestamp | null },
  now: Date,
): RefundIneligibility | null {
  if (!isTerminalStatus(order.status)) return 'ORDER_ACTIVE';
  if (calculateRefundableAmount(order) === 0) return 'NOTHING_TO_REFUND';
  const deadline =
    order.completedAt && addMilliseconds(order.completedAt, POLICY.refundWindowHours * HOUR_MS);
  return deadline && now > deadline ? 'WINDOW_CLOSED' : null;
}
