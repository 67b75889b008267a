import type { ColorName } from './colors';

/** Colour pairs with a contrast of at least 4.5 in both schemes. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'raised' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
