import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatNumber,
  formatVatu,
  getVanuatuDate,
  LANGUAGES,
  normalizeSearchText,
  noteSchema,
  parsePhone,
  parseVatu,
  parseWeightKg,
  roundHalfUp,
} from '../src/index.ts';

describe('parseVatu', () => {
  test.each([
    '3000',
    '3,000',
    '3.000',
    '3 000',
    '3\u202f000',
    'VT 3000',
    '3000vt',
    '３０００',
    ' 3,000.00 VUV ',
  ])('parses %j as 3000', (text) => {
    expect(parseVatu(text)).toEqual({ value: 3000 });
  });

  test.each([
    ['30.5', 'AMOUNT_NOT_WHOLE'],
    ['0.500', 'AMOUNT_NOT_WHOLE'],
    ['1,000.500', 'AMOUNT_NOT_WHOLE'],
    ['-300', 'NOT_A_NUMBER'],
    ['3k', 'NOT_A_NUMBER'],
    [' ', 'REQUIRED'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseVatu(text)).toEqual({ error });
  });

  test('inverts formatVatu in every language', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(...LANGUAGES), (value, language) => {
        expect(parseVatu(formatVatu(value, language))).toEqual({ value });
      }),
      { seed: 1 },
    );
  });
});

test('formats numbers with the separators of each language', () => {
  expect(LANGUAGES.map((language) => formatVatu(1020, language))).toEqual([
    '1,020 VUV',
    '1,020 VUV',
    '1\u202f020\u00a0VUV',
    '1,020 VUV',
  ]);
  expect([formatNumber(-1234.5, 'en'), formatNumber(2.5, 'fr')]).toEqual(['−1,234.5', '2,5']);
});

test.each(['2,5', '2.5 kg', ' 2.5KG ', '2500 g', '２．５公斤'])(
  'parses the weight %j as 2.5',
  (text) => {
    expect(parseWeightKg(text)).toEqual({ value: 2.5 });
  },
);

test.each([
  '555 0100',
  '+678 555-0100',
  '00678 5550100',
  '6785550100',
  '(+678) 555.0100',
  '５５５０１００',
])('parses the phone %j', (text) => {
  expect(parsePhone(text)).toEqual({ value: '+6785550100' });
});

test('accepts landlines and foreign numbers, and refuses an incomplete number', () => {
  expect(['22123', '+61 412 345 678', '555 010'].map(parsePhone)).toEqual([
    { value: '+67822123' },
    { value: '+61412345678' },
    { error: 'INVALID_PHONE' },
  ]);
});

test('folds case, accents and punctuation for search, and keeps Chinese', () => {
  expect(normalizeSearchText(' Café d’Art – Bœuf, 面条 ')).toBe('cafe dart boeuf 面条');
});

test('rounds half up despite floating-point error', () => {
  expect([
    roundHalfUp(1.005, 2),
    roundHalfUp(2.55, 1),
    roundHalfUp(0.5),
    roundHalfUp(0.49),
  ]).toEqual([1.01, 2.6, 1, 0]);
});

test('starts the Vanuatu day at 13:00 UTC', () => {
  expect(['2027-01-08T12:59:59Z', '2027-01-08T13:00:00Z'].map(getVanuatuDate)).toEqual([
    '2027-01-08',
    '2027-01-09',
  ]);
});

test('accepts emoji in text, and refuses what PostgreSQL cannot store', () => {
  expect(
    ['Blue gate 🏠', 'a\0b', 'a\ud83c'].map((text) => noteSchema.safeParse(text).success),
  ).toEqual([true, false, false]);
});
