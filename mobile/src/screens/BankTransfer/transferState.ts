import type { BankTransfer } from '@wantaem/domain';

export function getPendingStage({
  receivedAmount,
  slipUrl,
}: BankTransfer): 'awaitingTransfer' | 'slipSent' | 'partlyReceived' {
  if (receivedAmount > 0) return 'partlyReceived';
  return slipUrl ? 'slipSent' : 'awaitingTransfer';
}

export function getRemainingAmount({ amount, receivedAmount }: BankTransfer): number {
  return amount - receivedAmount;
}
