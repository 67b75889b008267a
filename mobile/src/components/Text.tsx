import type { ReactElement, ReactNode } from 'react';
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

/** Geologica's narrow no-break space is so thin that the French "2 800" reads as "2800". */
function widenNarrowSpaces(content: ReactNode): ReactNode {
  return typeof content === 'string' ? content.replaceAll('\u202f', '\u00a0') : content;
}

export function Text({
  variant = 'body',
  weight,
  color = variant === 'caption' ? 'textSecondary' : 'text',
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, weight);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' || variant === 'headline' ? 1.3 : 2}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {widenNarrowSpaces(children)}
    </NativeText>
  );
}
