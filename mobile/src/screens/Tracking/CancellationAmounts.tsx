import type { Order } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalletQuery } from '../../api/queries/wallet';
import { AmountRow, Card, Text, TotalRow } from '../../components';
import { calculatePaidAmount } from '../../components/order';

function UnpaidOrderFee({ fee }: { fee: number }) {
  const { t } = useTranslation();
  const { data: wallet } = useWalletQuery();
  const isCovered = wallet !== undefined && wallet.balance >= fee;
  return (
    <Card>
      <AmountRow label={t('receipt.cancellationFee')} amount={fee} />
      <TotalRow
        label={t(isCovered ? 'tracking.cancel.fromWallet' : 'tracking.cancel.amountDue')}
        amount={fee}
      />
      {!isCovered && <Text variant="caption">{t('tracking.cancel.amountDueHint')}</Text>}
    </Card>
  );
}

/** What cancelling for `fee` does to the customer's money. */
export function CancellationAmounts({
  order,
  fee,
}: {
  order: Order;
  fee: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const paidAmount = calculatePaidAmount(order);
  if (paidAmount === 0) return fee > 0 ? <UnpaidOrderFee fee={fee} /> : null;
  return (
    <Card>
      <AmountRow label={t('receipt.paid')} amount={paidAmount} />
      <AmountRow label={t('receipt.cancellationFee')} amount={-fee} />
      <TotalRow label={t('tracking.cancel.refund')} amount={paidAmount - fee} />
    </Card>
  );
}
