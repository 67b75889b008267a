import type { WalletTransaction, WalletTransactionReason } from '@wantaem/domain';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { SERVICE_ICONS } from '../../components';
import type { ColorName } from '../../theme';

const REASON_ICONS: Record<WalletTransactionReason, LucideIcon> = {
  top_up: Landmark,
  order_payment: ReceiptText,
  order_refund: Undo2,
  return_refund: Undo2,
  cancellation_fee: ReceiptText,
  fee_refund: Undo2,
  amount_due_payment: ReceiptText,
  transfer_credit: Landmark,
  deposit_reversal: Landmark,
  payout: ArrowUpRight,
};

export function getTransactionIcon({ reason, orderService }: WalletTransaction): LucideIcon {
  return reason === 'order_payment' && orderService
    ? SERVICE_ICONS[orderService]
    : REASON_ICONS[reason];
}

export function getAmountColor({ amount }: WalletTransaction): ColorName {
  return amount > 0 ? 'success' : 'text';
}
