import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateItemsSubtotal,
  calculateReturnRefund,
  calculateTotal,
  countReturnableUnits,
  isReturnWindowOpen,
  type OrderReturn,
} from '../src/index.ts';

type ReturnState = Pick<OrderReturn, 'status' | 'items'>;

function createOrder(
  lines: { unitPrice: number; qty: number }[],
  maxDiscount: number,
  deliveryFee: number,
) {
  const items = lines.map((line, index) => ({
    ...line,
    id: `line-${index}`,
    refId: '',
    name: '',
    options: [],
    note: null,
    imageUrl: null,
  }));
  const subtotal = calculateItemsSubtotal(items);
  const amounts = { subtotal, discount: Math.min(maxDiscount, subtotal), deliveryFee };
  return { ...amounts, items, total: calculateTotal(amounts), refundedAmount: 0 };
}

const scenarios = fc
  .tuple(
    fc.array(fc.record({ unitPrice: fc.nat(50_000), qty: fc.integer({ min: 1, max: 5 }) }), {
      minLength: 1,
      maxLength: 4,
    }),
    fc.nat(80_000),
    fc.nat(3000),
  )
  .map((values) => createOrder(...values))
  .chain((order) => {
    const units = order.items.flatMap(({ id, qty }) =>
      Array.from({ length: qty }, () => ({ orderItemId: id, qty: 1 })),
    );
    return fc.record({
      order: fc.constant(order),
      grantedAmount: fc.nat(order.total),
      units: fc.shuffledSubarray(units, { minLength: units.length }),
    });
  });

describe('calculateReturnRefund', () => {
  it('pays exactly the rest of the total over all units, each as estimated while others were pending', () => {
    const property = fc.property(scenarios, ({ order, grantedAmount, units }) => {
      let refundedAmount = grantedAmount;
      units.forEach((unit, index) => {
        const items = units.slice(0, index);
        const estimate = calculateReturnRefund(
          { ...order, refundedAmount: grantedAmount },
          [{ status: 'requested', items }],
          [unit],
        );
        const amount = calculateReturnRefund(
          { ...order, refundedAmount },
          [{ status: 'refunded', items }],
          [unit],
        );
        expect(amount).toBe(estimate);
        expect(amount).toBeGreaterThanOrEqual(0);
        refundedAmount += amount;
      });
      expect(refundedAmount).toBe(order.total);
    });
    fc.assert(property, { seed: 18, numRuns: 300 });
  });

  it('values a unit within 1 VUV of its exact share', () => {
    const property = fc.property(scenarios, ({ order, units }) => {
      fc.pre(units.length > 1 && order.subtotal > 0);
      for (const { id, unitPrice } of order.items) {
        const exactValue = unitPrice * (1 - order.discount / order.subtotal);
        expect(
          Math.abs(calculateReturnRefund(order, [], [{ orderItemId: id, qty: 1 }]) - exactValue),
        ).toBeLessThan(1);
      }
    });
    fc.assert(property, { seed: 18, numRuns: 300 });
  });
});

it('counts the units of a rejected return as returnable', () => {
  const returns = (['requested', 'approved', 'refunded', 'rejected'] as const).map(
    (status): ReturnState => ({ status, items: [{ orderItemId: 'line-0', qty: 1 }] }),
  );
  expect(
    countReturnableUnits(createOrder([{ unitPrice: 100, qty: 5 }], 0, 0), returns, 'line-0'),
  ).toBe(2);
});

it.each([
  ['shop', '2027-01-08T00:00:00.000Z', true],
  ['shop', '2027-01-08T00:00:00.001Z', false],
  ['food', '2027-01-02T00:00:00.000Z', false],
] as const)(
  'for a %s order completed on 1 January, isReturnWindowOpen at %s is %s',
  (service, now, expected) => {
    expect(
      isReturnWindowOpen(
        { service, status: 'completed', completedAt: '2027-01-01T00:00:00Z' },
        new Date(now),
      ),
    ).toBe(expected);
  },
);
