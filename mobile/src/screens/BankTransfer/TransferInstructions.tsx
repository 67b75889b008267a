import { DAY_MS, MINUTE_MS, type BankTransfer } from '@wantaem/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Card, Divider, Row, SectionHeading, Text } from '../../components';
import { PrivatePhoto } from '../../components/photo';
import { useRemainingMinutes } from '../../hooks/useRemainingMinutes';
import { useFormat } from '../../i18n';
import { spacing } from '../../theme';
import { CopyableValue } from './CopyableValue';
import { formatReference, getPendingStage, getRemainingAmount } from './transferState';
import { TransferSteps } from './TransferSteps';

function DeadlineBadge({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const remainingMinutes = useRemainingMinutes(expiresAt);
  const label =
    remainingMinutes * MINUTE_MS > 2 * DAY_MS
      ? t('bank.deadlineDate', { date: formatDate(expiresAt) })
      : t('bank.timeLeft', { duration: formatDuration(remainingMinutes) });
  return <Badge tone="warning" label={label} />;
}

export function TransferInstructions({ transfer }: { transfer: BankTransfer }): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const { accountDetails, amount, receivedAmount, expiresAt, slipUrl } = transfer;
  const stage = getPendingStage(transfer);
  return (
    <>
      {stage !== 'awaitingTransfer' && (
        <Banner
          tone={stage === 'slipSent' ? 'success' : 'warning'}
          icon={Clock}
          title={t(`bank.stages.${stage}.title`)}
          message={t(`bank.stages.${stage}.message`, {
            received: formatVatu(receivedAmount),
            amount: formatVatu(amount),
          })}
        />
      )}
      <View accessible style={styles.amount}>
        <Text variant="caption">{t(`bank.stages.${stage}.amountLabel`)}</Text>
        <Row gap="xs" style={styles.amountRow}>
          <Text variant="display" selectable>
            {formatVatu(getRemainingAmount(transfer))}
          </Text>
          {expiresAt ? <DeadlineBadge expiresAt={expiresAt} /> : null}
        </Row>
      </View>
      <Card padding="rows" tone="accent" outline="accent">
        <CopyableValue
          label={t(stage === 'slipSent' ? 'bank.reference' : 'bank.referenceHint')}
          value={transfer.reference}
          headline={formatReference(transfer.reference)}
        />
      </Card>
      <Card padding="rows">
        <CopyableValue label={t('bank.bankName')} value={accountDetails.bankName} />
        <Divider />
        <CopyableValue label={t('bank.accountName')} value={accountDetails.accountName} />
        <Divider />
        <CopyableValue label={t('bank.accountNumber')} value={accountDetails.accountNumber} />
      </Card>
      <TransferSteps transfer={transfer} />
      {slipUrl ? (
        <>
          <SectionHeading title={t('bank.slip.label')} />
          <PrivatePhoto path={slipUrl} label={t('bank.slip.label')} />
        </>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  amountRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
