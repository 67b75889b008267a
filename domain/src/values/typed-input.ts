import type { ParseResult } from './input-errors.ts';

/** Accepts "3000", "3,000", "3.000", "3 000", "VT 3000", "3,000.00" and full-width digits. */
export function parseVatu(text: string): ParseResult<number> {
  const amountText = text
    .normalize('NFKC')
    .replace(/vatu|vuv|vt|瓦图/i, '')
    .trim()
    .replace(/(\d)[.,]00?$/, '$1');
  if (amountText === '') return { error: 'REQUIRED' };
  if (/^(\d+|[1-9]\d{0,2}([., '’])\d{3}(\2\d{3})*)$/.test(amountText)) {
    return { value: Number(amountText.replace(/\D/g, '')) };
  }
  return { error: /^[\d., ]*[.,]\d+$/.test(amountText) ? 'AMOUNT_NOT_WHOLE' : 'NOT_A_NUMBER' };
}

/** Accepts "2.5", "2,5", "2.5 kg" and "500 g". */
export function parseWeightKg(text: string): ParseResult<number> {
  const weightText = text.normalize('NFKC').trim();
  if (weightText === '') return { error: 'REQUIRED' };
  const match = /^(\d+(?:[.,。]\d*)?|[.,。]\d+) *(?:kgs?|kilos?|公斤|千克|(g|克))?$/i.exec(
    weightText,
  );
  if (!match?.[1]) return { error: 'NOT_A_NUMBER' };
  const quantity = Number(match[1].replace(/[,。]/, '.'));
  return { value: match[2] ? quantity / 1000 : quantity };
}

export function normalizeCouponCode(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

/** Folds case, accents, apostrophes and punctuation, so that "Café d'Art" matches "cafe dart". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’`]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/[^a-z\d\u00c0-\u1fff\u3040-\uffff]+/g, ' ')
    .trim();
}
