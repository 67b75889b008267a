import type { Language } from './language.ts';

const NO_BREAK_SPACE = '\u00a0';
const NARROW_NO_BREAK_SPACE = '\u202f';

/** Rounds half up, ignoring binary floating-point error (2.55 becomes 2.6 at one decimal). */
export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Avoids `Intl`, whose separators differ between Android versions and which has no Bislama. */
export function formatNumber(value: number, language: Language): string {
  const isFrench = language === 'fr';
  const [integerPart = '', fractionPart] = String(Math.abs(value)).split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, isFrench ? NARROW_NO_BREAK_SPACE : ',');
  const fraction = fractionPart ? `${isFrench ? ',' : '.'}${fractionPart}` : '';
  return `${value < 0 ? '−' : ''}${grouped}${fraction}`;
}

export function formatVatu(amount: number, language: Language): string {
  return `${formatNumber(amount, language)}${language === 'fr' ? NO_BREAK_SPACE : ' '}VUV`;
}
