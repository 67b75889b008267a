import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addMilliseconds,
  calculateOrderPoints,
  canTransition,
  getCancellationTerms,
  HOUR_MS,
  isTerminalStatus,
  MINUTE_MS,
  ORDER_STATUSES,
  SERVICES,
  STATUS_FLOWS,
  validateRefundRequest,
} from '../src/index.ts';

const NOW = new Date('2027-01-08T00:00:00Z');

describe('status transitions', () => {
  test.each(SERVICES)('let a provider advance a %s order by exactly one status', (service) => {
    const { statuses } = STATUS_FLOWS[service];
    statuses.forEach((status, index) => {
      expect(statuses.filter((to) => canTransition({ service, status }, to, 'provider'))).toEqual(
        statuses.slice(index + 1, index + 2),
      );
    });
  });

  test('never leave a terminal status, and let a customer only cancel', () => {
    const anyStatus = fc.constantFrom(...ORDER_STATUSES);
    fc.assert(
      fc.property(
        fc.constantFrom(...SERVICES),
        anyStatus,
        anyStatus,
        fc.constantFrom('customer', 'provider', 'operator', 'system'),
        (service, status, to, actor) => {
          fc.pre(isTerminalStatus(status) || (actor === 'customer' && to !== 'cancelled'));
          expect(canTransition({ service, status }, to, actor)).toBe(false);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('cancellation terms', () => {
  test.each([
    ['taxi', 'awaiting_payment', 1020, true, 0],
    ['taxi', 'placed', 1020, true, 0],
    ['taxi', 'driver_arriving', 1020, true, 200],
    ['taxi', 'accepted', 120, true, 120],
    ['taxi', 'on_trip', 1020, false, 0],
    ['food', 'preparing', 800, true, 200],
    ['parcel', 'picked_up', 800, false, 0],
    ['shop', 'preparing', 800, true, 0],
    ['service', 'in_progress', 800, false, 0],
    ['food', 'expired', 800, false, 0],
  ])('%s, %s, total %i: isAllowed=%s, fee=%i', (service, status, total, isAllowed, fee) => {
    expect(getCancellationTerms({ service, status, total, slotStart: null }, NOW)).toEqual({
      isAllowed,
      fee,
    });
  });

  test.each([
    [121, 0],
    [120, 0],
    [119, 181],
  ])('a home service %i minutes before its slot costs %i', (minutes, expectedFee) => {
    const slotStart = addMilliseconds(NOW, minutes * MINUTE_MS);
    expect(
      getCancellationTerms({ service: 'service', status: 'scheduled', total: 1805, slotStart }, NOW)
        .fee,
    ).toBe(expectedFee);
  });
});

describe('refunds', () => {
  const order = {
    status: 'completed',
    total: 1020,
    refundedAmount: 0,
    cancelFee: 0,
    refundedFee: 0,
    completedAt: null,
  };

  test.each([
    [{ completedAt: addMilliseconds(NOW, -48 * HOUR_MS) }, null],
    [{ completedAt: addMilliseconds(NOW, -48 * HOUR_MS - 1) }, 'WINDOW_CLOSED'],
    [{ completedAt: NOW, refundedAmount: 1020 }, 'NOTHING_TO_REFUND'],
    [{ status: 'on_trip' }, 'ORDER_ACTIVE'],
    [{ status: 'cancelled', cancelFee: 200 }, null],
    [{ status: 'cancelled' }, 'NOTHING_TO_REFUND'],
  ])('a request on %j gives %s', (changes, expected) => {
    expect(validateRefundRequest({ ...order, ...changes }, NOW)).toBe(expected);
  });

  test('lower the points that the order holds', () => {
    expect(
      [0, 500, 1020].map((refundedAmount) => calculateOrderPoints({ ...order, refundedAmount })),
    ).toEqual([10, 5, 0]);
  });
});
