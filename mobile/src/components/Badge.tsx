import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, tones, useTheme, type Tone } from '../theme';
import { useFillColor } from './surface';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const backgroundColor = colors[tone === 'neutral' ? fillColor : tones[tone].background];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <Text variant="caption" color={tones[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.image },
});
