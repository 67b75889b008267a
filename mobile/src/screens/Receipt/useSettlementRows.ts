import type { Order } from '@wantaem/domain';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components';
import { calculatePaidAmount } from '../../components/order';

/** The payment, the fee and the refunds of an ended order. They sum to its net cost. */
export function useSettlementRows(order: Order): { label: string; amount: number }[] {
  const { t } = useTranslation();
  const isCompleted = order.status === 'completed';
  const paidAmount = isCompleted ? order.total : calculatePaidAmount(order);
  const method = t(`common.paymentMethods.${order.paymentMethod}`);
  return [
    { label: joinDetails(t('receipt.paid'), method), amount: paidAmount },
    { label: t('receipt.refund'), amount: -(isCompleted ? order.refundedAmount : paidAmount) },
    { label: t('receipt.cancellationFee'), amount: order.cancelFee },
    { label: t('receipt.feeRefund'), amount: -order.refundedFee },
  ].filter((row) => row.amount !== 0);
}
