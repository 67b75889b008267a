import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, useTheme } from '../theme';
import { Icon } from './Icon';
import { useFillColor } from './surface';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
}

export function Chip({
  icon,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const textColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'accent' : fillColor] }]}>
        {icon && <Icon icon={icon} size={16} color={isSelected ? 'onAccent' : 'accent'} />}
        <Text color={textColor} numberOfLines={1} style={styles.label}>
          {touchableProps.label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={textColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
