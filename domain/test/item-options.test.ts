import fc from 'fast-check';
import { expect, it } from 'vitest';
import { resolveItemOptions } from '../src/index.ts';

const rice = { group: 'Side', name: 'Rice', price: 0 };
const chips = { group: 'Side', name: 'Chips', price: 150 };
const extras = [
  { group: 'Extras', name: 'Rice', price: 80 },
  { group: 'Extras', name: 'Egg', price: 100 },
  { group: 'Extras', name: 'Chilli', price: 50 },
];
const item = {
  price: 700,
  optionGroups: [
    { name: 'Side', required: true, max: 1, options: [rice, chips] },
    { name: 'Extras', required: false, max: 2, options: extras },
  ],
};

it('prices any valid selection from the item, ignoring prices on the choices', () => {
  const property = fc.property(
    fc.constantFrom(rice, chips),
    fc.shuffledSubarray(extras, { maxLength: 2 }),
    (side, chosenExtras) => {
      const options = [...chosenExtras, side];
      const choices = options.map((option) => ({ ...option, price: 1 }));
      expect(resolveItemOptions(item, choices)).toEqual({
        options,
        unitPrice: options.reduce((sum, { price }) => sum + price, 700),
      });
    },
  );
  fc.assert(property, { seed: 5 });
});

it.each([
  ['Side', 'REQUIRED', []],
  ['Side', 'TOO_MANY', [rice, chips]],
  ['Extras', 'TOO_MANY', [rice, ...extras]],
  ['Side', 'DUPLICATE', [rice, rice]],
  ['Side', 'UNKNOWN', [{ group: 'Side', name: 'Egg' }]],
  ['Size', 'UNKNOWN', [rice, { group: 'Size', name: 'Large' }]],
])('reports group %s with reason %s', (group, reason, choices) => {
  expect(resolveItemOptions(item, choices)).toEqual({ error: { group, reason } });
});
