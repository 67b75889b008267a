import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalletQuery } from '../../api/queries/wallet';
import { AmountRow, Card, TotalRow } from '../../components';

export function TopUpPreview({ amount }: { amount: number }): ReactElement | null {
  const { t } = useTranslation();
  const { data: wallet } = useWalletQuery();
  if (!wallet) return null;
  const creditedBalance = wallet.balance + amount;
  // `amountDue` is collected only once the balance covers it.
  const collectedAmount = creditedBalance >= wallet.amountDue ? wallet.amountDue : 0;
  return (
    <Card>
      <AmountRow label={t('wallet.topUpForm.currentBalance')} amount={wallet.balance} />
      <AmountRow label={t('wallet.reasons.top_up')} amount={amount} color="success" />
      {collectedAmount > 0 && (
        <AmountRow label={t('wallet.amountDue.label')} amount={-collectedAmount} />
      )}
      <TotalRow
        label={t('wallet.topUpForm.newBalance')}
        amount={creditedBalance - collectedAmount}
      />
    </Card>
  );
}
