import type { TextStyle } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { fonts, typography, type FontWeight, type TextVariant } from './tokens';

const SYSTEM_FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600' } as const;

/** Geologica has no Chinese glyphs, so Chinese is set in the system font. */
export function useTextStyle(variant: TextVariant, weightOverride?: FontWeight): TextStyle {
  const isChinese = usePreferencesStore((state) => state.language === 'zh');
  const { weight: defaultWeight, ...metrics } = typography[variant];
  const weight = weightOverride ?? defaultWeight;
  return isChinese
    ? { ...metrics, letterSpacing: 0, fontWeight: SYSTEM_FONT_WEIGHTS[weight] }
    : { ...metrics, fontFamily: fonts[weight] };
}
