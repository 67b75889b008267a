import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: COLORS.dark },
  light: { scheme: 'light', colors: COLORS.light },
};

/** The result keeps its identity until the scheme changes. */
export function useTheme(): Theme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return THEMES[preference === 'system' ? systemScheme : preference];
}
