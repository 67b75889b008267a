import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorName } from '../theme';
import { useFillColor } from './surface';

interface CircleProps {
  size: number;
  color?: ColorName;
  children?: ReactNode;
}

export function Circle({ size, color, children }: CircleProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  const backgroundColor = colors[color ?? fillColor];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
