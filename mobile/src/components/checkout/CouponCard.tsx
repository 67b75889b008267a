import type { CouponErrorCode, CustomerCoupon } from '@wantaem/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useErrorMessage } from '../../i18n';
import { createStyles, spacing } from '../../theme';
import { TouchableCard } from '../Card';
import { joinLabels } from '../joinText';
import { Text } from '../Text';
import { useCouponText } from './useCouponText';

interface CouponCardProps {
  coupon: CustomerCoupon;
  /** Why the coupon cannot be used, which disables the card. */
  errorCode: CouponErrorCode | null;
  /** A highlighted last line, such as the saving on the current order. */
  note?: string;
  isApplied?: boolean;
  onPress: () => void;
}

export function CouponCard({
  coupon,
  errorCode,
  note,
  isApplied,
  onPress,
}: CouponCardProps): ReactElement {
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { value, conditions, validity } = useCouponText(coupon);
  const details = errorCode
    ? [getErrorMessage({ code: errorCode, details: coupon })]
    : [conditions, validity];
  return (
    <TouchableCard
      padding="none"
      label={joinLabels(value, coupon.code, ...details, note)}
      outline={isApplied ? 'accent' : undefined}
      isDisabled={errorCode !== null}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.value, errorCode && styles.unavailableValue]}>
        <Text
          variant={coupon.kind === 'percent' ? 'title' : 'label'}
          weight="semibold"
          align="center"
          color={errorCode ? 'textSecondary' : 'accent'}
        >
          {value}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="label" color={errorCode ? 'textSecondary' : 'text'}>
          {coupon.code}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption">
            {detail}
          </Text>
        ))}
        {note ? (
          <Text variant="caption" weight="medium" color="success">
            {note}
          </Text>
        ) : null}
      </View>
    </TouchableCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', minHeight: 84 },
  value: {
    minWidth: 104,
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
  unavailableValue: {
    backgroundColor: 'transparent',
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  details: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
}));
