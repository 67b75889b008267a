import type { WalletTransaction } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle, joinDetails, joinLabels, ListRow, Text } from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { getAmountColor, getTransactionIcon } from './transactionAppearance';

export function TransactionRow({ transaction }: { transaction: WalletTransaction }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber, formatTime, formatVatu } = useFormat();
  const navigation = useAppNavigation();
  const { id, reason, amount, balanceAfter, orderService, orderTitle, bankTransferId } =
    transaction;
  const isCompleted = balanceAfter !== null;

  const title =
    reason === 'order_payment' && orderTitle ? orderTitle : t(`wallet.reasons.${reason}`);
  const subtitle = joinDetails(
    orderService && t(`common.services.${orderService}`),
    !isCompleted && t('wallet.status.notCompleted'),
    formatTime(transaction.createdAt),
  );
  const amountText = isCompleted ? formatSignedNumber(amount) : formatNumber(amount);
  const balanceText = isCompleted && formatVatu(balanceAfter);

  function openDetail() {
    // The transfer explains why a top-up was not completed.
    if (!isCompleted && bankTransferId) {
      navigation.navigate('BankTransfer', { transferId: bankTransferId });
    } else navigation.navigate('WalletTransaction', { transactionId: id });
  }

  return (
    <ListRow
      label={joinLabels(
        title,
        subtitle,
        amountText,
        balanceText && `${balanceText} ${t('wallet.balance')}`,
      )}
      title={title}
      subtitle={subtitle}
      numberOfLines={2}
      leading={<IconCircle icon={getTransactionIcon(transaction)} size={40} />}
      trailing={
        <View style={styles.amounts}>
          <Text
            variant="label"
            color={isCompleted ? getAmountColor(transaction) : 'textSecondary'}
            style={!isCompleted && styles.notCompleted}
          >
            {amountText}
          </Text>
          {balanceText ? <Text variant="caption">{balanceText}</Text> : null}
        </View>
      }
      onPress={openDetail}
    />
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
  notCompleted: { textDecorationLine: 'line-through' },
});
