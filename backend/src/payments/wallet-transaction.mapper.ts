import type { Order, WalletTransaction, WalletTransactionReason } from '@wantaem/domain';
import { getPhotoUrl } from '../uploads/upload-urls.ts';
import type { BankTransferRow } from './payments.tables.ts';

const TYPE_BY_REASON: Record<WalletTransactionReason, WalletTransaction['type']> = {
  top_up: 'topup',
  transfer_credit: 'topup',
  order_payment: 'payment',
  cancellation_fee: 'payment',
  amount_due_payment: 'payment',
  order_refund: 'refund',
  return_refund: 'refund',
  fee_refund: 'refund',
  deposit_reversal: 'reversal',
  payout: 'reversal',
};

/** What a wallet line refers to. */
export interface WalletLineSubjects {
  order?: Pick<Order, 'id' | 'number' | 'service' | 'title'> | null;
  transfer?: Pick<BankTransferRow, 'id' | 'reference' | 'slipPhotoId'> | null;
}

type WalletLine = WalletLineSubjects &
  Pick<
    WalletTransaction,
    'id' | 'userId' | 'reason' | 'amount' | 'balanceAfter' | 'status' | 'createdAt'
  >;

export function mapWalletTransaction({
  id,
  userId,
  reason,
  amount,
  balanceAfter,
  status,
  createdAt,
  order,
  transfer,
}: WalletLine): WalletTransaction {
  return {
    id,
    userId,
    type: TYPE_BY_REASON[reason],
    reason,
    amount,
    balanceAfter,
    status,
    createdAt,
    reference: transfer?.reference ?? order?.number ?? '',
    slipUrl: getPhotoUrl(transfer?.slipPhotoId ?? null),
    bankTransferId: transfer?.id ?? null,
    orderId: order?.id ?? null,
    orderService: order?.service ?? null,
    orderTitle: order?.title ?? null,
  };
}
