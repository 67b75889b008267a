import { calculateRefundableAmount, isTerminalStatus, type Order } from '@wantaem/domain';

/** What the customer has paid towards the total, including part of a bank transfer. */
export function calculatePaidAmount({ paymentStatus, total, bankTransfer }: Order): number {
  if (paymentStatus === 'paid' || paymentStatus === 'refunded') return total;
  return bankTransfer?.receivedAmount ?? 0;
}

/** What the order costs after any fee and refunds. */
export function calculateNetCost(order: Order): number {
  return isTerminalStatus(order.status) ? calculateRefundableAmount(order) : order.total;
}

/** What went back to the wallet, less the part of a cancellation fee that was kept. */
export function calculateNetRefund(order: Order): number {
  return Math.max(0, calculatePaidAmount(order) - calculateNetCost(order));
}
