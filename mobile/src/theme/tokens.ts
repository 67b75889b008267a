import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, image: 14, control: 18, card: 22, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, roundButton: 46, button: 54, serviceButton: 56 } as const;

/** Android selects a custom font's weight by family name, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Geologica_400Regular',
  medium: 'Geologica_500Medium',
  semibold: 'Geologica_600SemiBold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { weight: 'semibold', fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  headline: { weight: 'semibold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { weight: 'semibold', fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  label: { weight: 'medium', fontSize: 16, lineHeight: 22 },
  body: { weight: 'regular', fontSize: 15, lineHeight: 21 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle & { weight: FontWeight }>;

export type TextVariant = keyof typeof typography;
