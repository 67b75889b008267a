import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, tones, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <View style={styles.content}>
        {title ? (
          <Text weight="semibold" color={foreground} style={styles.text}>
            {title}
          </Text>
        ) : null}
        <Text color={foreground} style={styles.text}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable {...action} style={styles.action}>
          <Text weight="medium" align="right" style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  content: { flex: 1, paddingVertical: 11 },
  text: { fontSize: 14, lineHeight: 19 },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '36%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
