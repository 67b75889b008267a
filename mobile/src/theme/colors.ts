const darkColors = {
  background: '#101113',
  surface: '#18191B',
  raised: '#242629',
  border: '#323437',
  text: '#F1F2F4',
  textSecondary: '#ACAFB5',
  accent: '#BDB4E4',
  onAccent: '#11161C',
  accentSurface: '#302F3B',
  success: '#A6C6B3',
  successSurface: '#20312B',
  warning: '#D6B594',
  warningSurface: '#3F3126',
  danger: '#DB7984',
  dangerSurface: '#391F27',
  scrim: 'rgba(0, 0, 0, 0.62)',
  map: {
    land: '#24292D',
    water: '#243A46',
    park: '#293934',
    building: '#30363A',
    minorRoad: '#40474C',
    majorRoad: '#53595E',
  },
};

export type Colors = typeof darkColors;
export type ColorName = Exclude<keyof Colors, 'map'>;
export type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  background: '#E3E4E6',
  surface: '#FCFCFD',
  raised: '#EDEFF2',
  border: '#D9DADB',
  text: '#1D2025',
  textSecondary: '#585D64',
  accent: '#5C4C85',
  onAccent: '#FFFFFF',
  accentSurface: '#EBE7F6',
  success: '#356348',
  successSurface: '#E1EFE6',
  warning: '#89522D',
  warningSurface: '#F7E9DC',
  danger: '#AD3E51',
  dangerSurface: '#F9E4E7',
  scrim: 'rgba(17, 22, 28, 0.45)',
  map: {
    land: '#DFE3E6',
    water: '#B0CEDD',
    park: '#C1D7C2',
    building: '#D0D4D8',
    minorRoad: '#FFFFFF',
    majorRoad: '#FFFFFF',
  },
};

export const COLORS: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };
