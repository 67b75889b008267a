import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateDiscount,
  calculateFoodDeliveryFee,
  calculateItemsSubtotal,
  calculateLocalParcelPrice,
  calculateRegionalParcelPrice,
  calculateServicePrice,
  calculateTaxiFare,
  calculateTotal,
  sumBy,
  TARIFFS,
} from '../src/index.ts';

test.each([
  [5, 12, 'standard', 1020],
  [5, 12, 'premium', 1530],
  [0.5, 2, 'standard', 500],
  [0.5, 2, 'premium', 570],
])(
  'prices a ride of %d km and %i minutes in %s at %i',
  (distanceKm, minutes, rideClass, expected) => {
    expect(calculateTaxiFare({ distanceKm, minutes }, rideClass, TARIFFS).subtotal).toBe(expected);
  },
);

test('itemises every fare in whole vatu that add up to the formula', () => {
  fc.assert(
    fc.property(
      fc.nat(2000),
      fc.integer({ min: 1, max: 400 }),
      fc.boolean(),
      (tenthsOfKm, minutes, isPremium) => {
        const { subtotal, priceLines } = calculateTaxiFare(
          { distanceKm: tenthsOfKm / 10, minutes },
          isPremium ? 'premium' : 'standard',
          TARIFFS,
        );
        expect(subtotal).toBe(
          Math.max(500, Math.round((300 + 12 * tenthsOfKm + 10 * minutes) * (isPremium ? 1.5 : 1))),
        );
        expect(sumBy(priceLines, ({ amount }) => Math.trunc(amount))).toBe(subtotal);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('prices parcels by distance or by weight', () => {
  expect(calculateLocalParcelPrice(10.5, TARIFFS).subtotal).toBe(1340);
  expect(calculateRegionalParcelPrice(2.3, TARIFFS).subtotal).toBe(2460);
});

test.each([
  [0, 200],
  [3, 200],
  [3.1, 205],
  [4.2, 260],
])('prices food delivery over %d km at %i', (distanceKm, expected) => {
  expect(calculateFoodDeliveryFee(distanceKm, TARIFFS)).toBe(expected);
});

test('multiplies only an hourly service price by the hours', () => {
  expect(calculateServicePrice({ priceType: 'hourly', price: 901 }, 1.5).subtotal).toBe(1352);
  expect(calculateServicePrice({ priceType: 'fixed', price: 901 }, 1.5).subtotal).toBe(901);
});

test('limits a discount to the subtotal, leaving the delivery fee to pay', () => {
  const discount = calculateDiscount({ kind: 'fixed', value: 1000, maxDiscount: null }, 600);
  expect(calculateTotal({ subtotal: 600, discount, deliveryFee: 200 })).toBe(200);
});

test('computes a percentage once on the subtotal, not per unit', () => {
  const subtotal = calculateItemsSubtotal([{ unitPrice: 399, qty: 25 }]);
  expect(calculateDiscount({ kind: 'percent', value: 20, maxDiscount: null }, subtotal)).toBe(1995);
});
