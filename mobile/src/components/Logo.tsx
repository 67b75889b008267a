import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

const POINT_COUNT = 288;

/** The hypotrochoid of assets/logo.svg: one continuous line with five loops. */
const LOGO_POINTS = Array.from({ length: POINT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / POINT_COUNT;
  const x = 50 + 25 * Math.sin(angle) - 14 * Math.sin(4 * angle);
  const y = 50 - 25 * Math.cos(angle) - 14 * Math.cos(4 * angle);
  return `${x.toFixed(2)},${y.toFixed(2)}`;
}).join(' ');

interface LogoProps {
  size: number | '100%';
  color?: ColorName;
  strokeWidth?: number;
}

export function Logo({ size, color = 'accent', strokeWidth = 4.5 }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Polygon
        points={LOGO_POINTS}
        fill="none"
        stroke={colors[color]}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A watermark that overflows the right edge of its parent, which must clip it. */
export function LogoPattern({ color }: { color: ColorName }): ReactElement {
  return (
    <View style={styles.pattern}>
      <Logo size="100%" color={color} strokeWidth={2.2} />
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: {
    position: 'absolute',
    top: '-12%',
    right: '-10%',
    height: '126%',
    aspectRatio: 1,
    opacity: 0.16,
    pointerEvents: 'none',
  },
});
