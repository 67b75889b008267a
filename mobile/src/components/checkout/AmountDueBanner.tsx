import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalletQuery } from '../../api/queries/wallet';
import { useFormat } from '../../i18n';
import { Banner } from '../Banner';

export function AmountDueBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const amountDue = useWalletQuery().data?.amountDue;
  if (!amountDue) return null;
  return (
    <Banner
      tone="warning"
      title={t('wallet.amountDue.title', { amount: formatVatu(amountDue) })}
      message={t('wallet.amountDue.message')}
    />
  );
}
