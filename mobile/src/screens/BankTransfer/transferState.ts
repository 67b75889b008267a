import type { BankTransfer, BankTransferStatus } from '@wantaem/domain';

export type FinalStage = Exclude<BankTransferStatus, 'pending'> | 'reversed';

/** Null while the transfer is pending. */
export function getFinalStage({
  status,
  orderId,
  amount,
  receivedAmount,
}: BankTransfer): FinalStage | null {
  if (status === 'pending') return null;
  // Reversing a deposit lowers `receivedAmount` and leaves the status unchanged.
  const isFunded = orderId ? receivedAmount >= amount : receivedAmount > 0;
  return status === 'completed' && !isFunded ? 'reversed' : status;
}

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

/** Groups of four are easier to read out or write down. Matching ignores the spaces. */
export function formatReference(reference: string): string {
  return reference.replace(/.{4}(?=.)/g, '$& ');
}
