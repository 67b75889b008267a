import Plus from 'lucide-react-native/icons/plus';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Icon, LogoPattern, Text, Touchable } from '../../components';
import { useFormat } from '../../i18n';
import { createStyles, radii, sizes, spacing } from '../../theme';

function Highlight() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.16} />
            <Stop offset="1" stopColor="#3F2C94" stopOpacity={0.22} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function BalanceCard({
  balance,
  onTopUp,
}: {
  balance: number;
  onTopUp: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Highlight />
      <LogoPattern color="onAccent" />
      <View accessible testID="wallet-balance">
        <Text color="onAccent">{t('wallet.balance')}</Text>
        <Text variant="display" color="onAccent">
          {formatVatu(balance)}
        </Text>
      </View>
      <Touchable label={t('wallet.topUp')} onPress={onTopUp} style={styles.button}>
        <Icon icon={Plus} size={18} />
        <Text variant="label" weight="semibold">
          {t('wallet.topUp')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.lg,
    padding: 20,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.accent,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.roundButton,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: colors.onAccent,
  },
}));
