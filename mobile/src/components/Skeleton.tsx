import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Column, Row } from './layout';
import { useFillColor } from './surface';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. A `SkeletonGroup` animates and announces its blocks together. */
export function Skeleton({
  width,
  height = 14,
  radius = radii.small,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[useFillColor()];
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}

export function SkeletonGroup({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={42} height={42} radius={radii.round} />
            <Column gap="sm" flex={1}>
              <Skeleton width="65%" />
              <Skeleton width="40%" height={11} />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
