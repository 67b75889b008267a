import { LIMITS } from '@wantaem/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { radii, sizes, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { useFillColor } from './surface';
import { Text } from './Text';

interface QuantityStepperProps {
  /** Names what is counted, for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  /** Turns the minus button into a remove button at `min`. */
  onRemove?: () => void;
  min?: number;
  max?: number;
  step?: number;
  /** Matches the height and corners of an adjacent `Button`. */
  isLarge?: boolean;
}

export function QuantityStepper({
  label,
  value,
  onChange,
  onRemove,
  min = 1,
  max = LIMITS.quantity,
  step = 1,
  isLarge,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const fillColor = useFillColor();
  return (
    <View style={[styles.stepper, isLarge && styles.large, { backgroundColor: colors[fillColor] }]}>
      {onRemove && value <= min ? (
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('common.removeItem', { name: label })}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          variant="plain"
          icon={Minus}
          label={t('common.decrease', { name: label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, Math.min(max, value - step)))}
        />
      )}
      <Text aria-live="polite" weight="medium" align="center" style={styles.value}>
        {formatNumber(value)}
      </Text>
      <IconButton
        variant="plain"
        icon={Plus}
        label={t('common.increase', { name: label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.round },
  large: { minHeight: sizes.button, borderRadius: radii.control },
  value: { minWidth: 24, marginHorizontal: -6, pointerEvents: 'none' },
});
