import { calculateRefundableAmount, isTerminalStatus, type Order } from '@wantaem/domain';

/** What the order costs after any fee and refunds. */
export function calculateNetCost(order: Order): number {
  return isTerminalStatus(order.status) ? calculateRefundableAmount(order) : order.total;
}

/** What went back to the wallet, less the part of a cancellation fee that was kept. */
export function calculateNetRefund({ refundedAmount, cancelFee, refundedFee }: Order): number {
  return Math.max(0, refundedAmount - cancelFee + refundedFee);
}
