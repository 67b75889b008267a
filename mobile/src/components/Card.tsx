import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { radii, spacing, tones, useTheme, type Tone } from '../theme';
import { SurfaceContext, useFillColor } from './surface';
import { Touchable, type TouchableProps } from './Touchable';

interface CardAppearance {
  /** `rows` suits list rows, which have their own vertical padding; `none` clips edge-to-edge images. */
  padding?: 'normal' | 'rows' | 'none';
  tone?: Tone;
  outline?: 'accent' | 'danger';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useCardStyle(padding: CardAppearance['padding'] = 'normal', tone?: Tone) {
  const { colors } = useTheme();
  const fillColor = useFillColor();
  return [
    styles.card,
    styles[padding],
    { backgroundColor: colors[tone ? tones[tone].background : fillColor] },
  ];
}

function CardContent({ outline, children }: Pick<CardAppearance, 'outline' | 'children'>) {
  const { colors } = useTheme();
  return (
    <SurfaceContext value={useFillColor()}>
      {children}
      {outline && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors[outline] }]} />
      )}
    </SurfaceContext>
  );
}

export function Card({
  padding,
  tone,
  outline,
  style,
  children,
  ...viewProps
}: CardAppearance & ViewProps): ReactElement {
  return (
    <View style={[useCardStyle(padding, tone), style]} {...viewProps}>
      <CardContent outline={outline}>{children}</CardContent>
    </View>
  );
}

interface TouchableCardProps extends CardAppearance, Omit<TouchableProps, 'children'> {
  /** When defined, the card is a radio button. */
  isSelected?: boolean;
}

export function TouchableCard({
  isSelected,
  padding,
  tone = isSelected ? 'accent' : undefined,
  outline = isSelected ? 'accent' : undefined,
  style,
  children,
  ...touchableProps
}: TouchableCardProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[useCardStyle(padding, tone), style]}
      {...touchableProps}
    >
      <CardContent outline={outline}>{children}</CardContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  normal: { padding: spacing.lg, gap: spacing.sm },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
  none: { overflow: 'hidden' },
  // An overlay, so that selecting a card does not move its content.
  outline: { borderWidth: 1.5, borderRadius: radii.card, pointerEvents: 'none' },
});
