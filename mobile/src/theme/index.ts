export type { ColorName, Colors } from './colors';
export * from './createStyles';
export * from './tokens';
export * from './tones';
export * from './useTextStyle';
export * from './useTheme';
