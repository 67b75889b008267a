import type { BankTransfer } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Banner, Card, EmptyState, type IllustrationName } from '../../components';
import { DetailRow } from '../Wallet/DetailRow';
import { formatReference, getRemainingAmount, type FinalStage } from './transferState';

const ILLUSTRATIONS: Record<FinalStage, IllustrationName> = {
  completed: 'check',
  reversed: 'warning',
  rejected: 'warning',
  expired: 'hourglass',
  cancelled: 'bank',
};

/** Whatever arrived and did not pay for an order. */
function calculateWalletCredit({ orderId, status, amount, receivedAmount }: BankTransfer): number {
  return orderId && status === 'completed' ? receivedAmount - amount : receivedAmount;
}

export function TransferOutcome({
  transfer,
  stage,
}: {
  transfer: BankTransfer;
  stage: FinalStage;
}): ReactElement {
  const { t } = useTranslation();
  const purpose = transfer.orderId ? 'order' : 'topUp';
  const walletCredit = calculateWalletCredit(transfer);
  return (
    <>
      <EmptyState
        illustration={ILLUSTRATIONS[stage]}
        title={t(`bank.outcomes.${stage}.title`)}
        message={t(`bank.outcomes.${stage}.${purpose}`)}
      />
      {stage === 'rejected' && (
        <Banner
          tone="danger"
          title={t('bank.rejectionReason')}
          message={transfer.rejectionReason ?? t('bank.noSlipInTime')}
        />
      )}
      {stage === 'completed' && getRemainingAmount(transfer) > 0 && (
        <Banner tone="warning" message={t('bank.shortTopUp')} />
      )}
      <Card>
        <DetailRow label={t('bank.reference')} value={formatReference(transfer.reference)} />
        <AmountRow label={t('bank.requestedAmount')} amount={transfer.amount} />
        <AmountRow label={t('bank.receivedAmount')} amount={transfer.receivedAmount} />
        {walletCredit > 0 && (
          <AmountRow label={t('bank.walletCredit')} amount={walletCredit} color="success" />
        )}
      </Card>
    </>
  );
}
