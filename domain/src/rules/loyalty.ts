import type { Order } from '../schemas/orders.ts';
import { POLICY } from './policy.ts';

/** The points that the order holds now. A refund lowers them. */
export function calculateOrderPoints(
  order: Pick<Order, 'status' | 'total' | 'refundedAmount'>,
): number {
  if (order.status !== 'completed') return 0;
  return Math.floor((order.total - order.refundedAmount) / POLICY.loyalty.vatuPerPoint);
}
