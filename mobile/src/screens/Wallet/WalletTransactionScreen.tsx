import type { WalletTransaction } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWalletTransactionQuery } from '../../api/queries/wallet';
import {
  AmountRow,
  Card,
  Column,
  IconCircle,
  ListSkeleton,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { useFormat } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { spacing } from '../../theme';
import { formatReference } from '../BankTransfer/transferState';
import { DetailRow } from './DetailRow';
import { RelatedOrder } from './RelatedOrder';
import { getAmountColor, getTransactionIcon } from './transactionAppearance';

function TransactionDetail({ transaction }: { transaction: WalletTransaction }) {
  const { t } = useTranslation();
  const { formatSignedNumber, formatDateTime } = useFormat();
  const { reason, amount, reference, balanceAfter, orderId, bankTransferId } = transaction;
  return (
    <>
      <Column gap="sm" style={styles.summary}>
        <IconCircle
          icon={getTransactionIcon(transaction)}
          size={64}
          tone={amount > 0 ? 'success' : undefined}
        />
        <Text variant="display" align="center" color={getAmountColor(transaction)}>
          {t('wallet.detail.signedAmount', { value: formatSignedNumber(amount) })}
        </Text>
        <Text role="heading" variant="label" align="center">
          {t(`wallet.reasons.${reason}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`wallet.explanations.${reason}`)}
        </Text>
      </Column>
      <Card>
        <DetailRow label={t('wallet.detail.date')} value={formatDateTime(transaction.createdAt)} />
        {bankTransferId ? (
          <DetailRow label={t('bank.reference')} value={formatReference(reference)} />
        ) : (
          reference !== '' && <DetailRow label={t('wallet.detail.orderNumber')} value={reference} />
        )}
        {balanceAfter !== null && (
          <AmountRow label={t('wallet.detail.balanceAfter')} amount={balanceAfter} />
        )}
      </Card>
      {orderId ? <RelatedOrder orderId={orderId} /> : null}
    </>
  );
}

export function WalletTransactionScreen({ route }: ScreenProps<'WalletTransaction'>): ReactElement {
  const { t } = useTranslation();
  const query = useWalletTransactionQuery(route.params.transactionId);
  return (
    <Screen title={t('wallet.detail.title')}>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(transaction) => <TransactionDetail transaction={transaction} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', padding: spacing.lg } });
