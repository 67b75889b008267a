import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  useTextStyle,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** Defaults to `textSecondary` for captions and to `text` otherwise. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = variant === 'caption' ? 'textSecondary' : 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, weight);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' || variant === 'headline' ? 1.3 : 2}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
