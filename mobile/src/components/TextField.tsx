import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { useFillColor } from './surface';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder of a one-line field instead of above the text. */
  isLabelHidden?: boolean;
  /** A translated message, which replaces `hint`. */
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'accent' : fillColor;
  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.field,
          Boolean(trailing) && styles.fieldWithTrailing,
          {
            backgroundColor: colors[fillColor],
            borderColor: colors[error ? 'danger' : validBorderColor],
          },
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <View style={styles.content}>
          {!isLabelHidden && (
            <Text aria-hidden variant="caption" style={styles.label}>
              {label}
            </Text>
          )}
          <Input
            aria-label={label}
            accessibilityHint={error ?? hint}
            placeholder={isLabelHidden ? label : undefined}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={
              isLabelHidden
                ? styles.input
                : [styles.labelledInput, inputProps.multiline && styles.multiline]
            }
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const LABEL_HEIGHT = 26;

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 15,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  fieldWithTrailing: { paddingRight: spacing.xs },
  content: { flex: 1 },
  label: { paddingTop: spacing.sm, pointerEvents: 'none' },
  input: { minHeight: sizes.roundButton, paddingVertical: spacing.md },
  // The input extends under the label, so that the field's full height is the touch target.
  labelledInput: {
    minHeight: 56,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: spacing.sm,
  },
  multiline: { minHeight: 92, marginTop: 0, paddingTop: 0, textAlignVertical: 'top' },
  hint: { paddingHorizontal: spacing.xs },
});
