import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalletQuery } from '../../api/queries/wallet';
import { Icon, joinLabels, PAYMENT_METHOD_ICONS, Text, Touchable } from '../../components';
import { useFormat } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { createStyles, radii, sizes, spacing } from '../../theme';

export function WalletPill(): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: wallet } = useWalletQuery();
  const balance = wallet && formatVatu(wallet.balance);
  const amountDue = wallet?.amountDue
    ? t('wallet.amountDue.title', { amount: formatVatu(wallet.amountDue) })
    : null;
  return (
    <Touchable
      label={joinLabels(t('common.menu.wallet'), balance, amountDue)}
      onPress={() => navigation.navigate('Wallet')}
      style={styles.pill}
    >
      <Icon icon={PAYMENT_METHOD_ICONS.wallet} size={18} color={amountDue ? 'warning' : 'accent'} />
      <Text weight="medium">{balance ?? t('common.menu.wallet')}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.roundButton,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
