import { expect, test } from 'vitest';
import { extractBankReferences, generateBankReference } from '../../src/payments/bank-reference.ts';

const references = Array.from({ length: 200 }, generateBankReference);

test('generates 10 characters without look-alikes', () => {
  for (const reference of references) expect(reference).toMatch(/^[^0O1IL]{10}$/);
});

test('finds a reference within text, in any case and with any separators', () => {
  for (const reference of references) {
    expect(
      extractBankReferences(`wt payment ${[...reference.toLowerCase()].join('- ')}2027`),
    ).toContain(reference);
  }
});

test('detects any one wrong character and any swap of neighbours', () => {
  for (const reference of references) {
    const mistypedReferences = [...reference].flatMap((character, index, characters) => [
      characters.with(index, character === 'A' ? 'B' : 'A').join(''),
      characters.toSpliced(index, 2, characters[index + 1] ?? '', character).join(''),
    ]);
    expect(
      mistypedReferences.filter((text) => text !== reference).flatMap(extractBankReferences),
    ).toEqual([]);
  }
});
