import { StyleSheet } from 'react-native';
import type { ColorScheme } from './colors';
import { useTheme, type Theme } from './useTheme';

/** Returns a hook for themed styles. Each scheme's sheet is built once for all instances. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (cache[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
