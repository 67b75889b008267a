import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { joinLabels } from './joinText';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<
  Pick<TouchableProps, 'label' | 'onPress' | 'isDisabled' | 'role' | 'aria-checked'>
> {
  title: string;
  subtitle?: string | null;
  /** Secondary text at the right edge. */
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; null removes it. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  titleColor,
  iconColor = titleColor,
  numberOfLines,
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />,
  label = joinLabels(title, subtitle, value),
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} size={22} color={iconColor} />}
      <View style={styles.text}>
        <Text
          variant="label"
          weight={subtitle ? 'medium' : 'regular'}
          color={titleColor}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.row, touchableProps.isDisabled && styles.disabled]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
  disabled: { opacity: 0.5 },
});
