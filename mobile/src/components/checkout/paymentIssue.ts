import { POLICY, type PaymentMethod, type Wallet } from '@wantaem/domain';

export interface PaymentIssue {
  code: 'INSUFFICIENT_BALANCE' | 'CASH_UNAVAILABLE';
  /** Includes `amountDue`, which is collected from a top-up before an order can use it. */
  shortfall: number;
  amountDue: number;
}

export function findPaymentIssue(
  method: PaymentMethod,
  total: number,
  { balance, amountDue }: Wallet,
): PaymentIssue | null {
  if (method === 'wallet' && total > balance) {
    return { code: 'INSUFFICIENT_BALANCE', shortfall: total + amountDue - balance, amountDue };
  }
  if (method === 'cash' && total > 0 && amountDue >= POLICY.cashBlockingAmountDue) {
    return { code: 'CASH_UNAVAILABLE', shortfall: amountDue - balance, amountDue };
  }
  return null;
}

export function calculateSuggestedTopUp(shortfall: number): number {
  return Math.min(Math.max(shortfall, POLICY.topUp.minAmount), POLICY.topUp.maxAmount);
}
