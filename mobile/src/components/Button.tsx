import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, tones, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { joinLabels } from './joinText';
import { SurfaceContext, useFillColor } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Text at the right edge, usually a formatted amount. */
  trailingText?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useButtonColors(variant: ButtonVariant | 'disabled'): {
  foreground: ColorName;
  background?: ColorName;
} {
  const { scheme } = useTheme();
  const fillColor = useFillColor();
  // The dark `surface` is too close to `background` to read as a control.
  const neutralColor =
    scheme === 'dark' && use(SurfaceContext) === 'background' ? 'raised' : fillColor;
  const colorsByVariant = {
    primary: { foreground: 'onAccent', background: 'accent' },
    secondary: { foreground: 'text', background: neutralColor },
    danger: tones.danger,
    plain: { foreground: 'accent' },
    disabled: {
      foreground: 'textSecondary',
      background: scheme === 'dark' ? neutralColor : 'border',
    },
  } as const;
  return colorsByVariant[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingText,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = useButtonColors(isDisabled ? 'disabled' : variant);
  const textProps = {
    variant: isCompact ? 'body' : 'label',
    weight: variant === 'primary' ? 'semibold' : 'medium',
    color: foreground,
  } as const;
  return (
    <Touchable
      label={joinLabels(label, trailingText)}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && variant !== 'plain' && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={isCompact ? 18 : 20} />
      )}
      <Text {...textProps} style={trailingText ? styles.leadingLabel : styles.centeredLabel}>
        {label}
      </Text>
      {trailingText ? <Text {...textProps}>{trailingText}</Text> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  centeredLabel: { flexShrink: 1, textAlign: 'center' },
  leadingLabel: { flex: 1, textAlign: 'left' },
});
