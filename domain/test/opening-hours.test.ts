import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMilliseconds, getOpenState, HOUR_MS } from '../src/index.ts';

const FRIDAY_NIGHT = [{ day: 5, opens: '18:00', closes: '02:00' }];
const SUNDAY_MIDNIGHT = '2027-01-03T00:00:00+11:00';
const WEEK_HOURS = 168;

it.each([
  ['2027-01-08T17:59:59+11:00', '2027-01-08T18:00:00+11:00'],
  ['2027-01-08T18:00:00+11:00', null],
  ['2027-01-09T01:00:00+11:00', null],
  ['2027-01-09T02:00:00+11:00', '2027-01-15T18:00:00+11:00'],
])('with hours Friday 18:00 to 02:00, at %s nextOpenAt is %s', (now, nextOpenAt) => {
  expect(getOpenState({ isOpen: true, openingHours: FRIDAY_NIGHT }, new Date(now))).toEqual({
    isOpen: nextOpenAt === null,
    nextOpenAt: nextOpenAt && new Date(nextOpenAt),
  });
});

it.each([
  [{ isOpen: true, openingHours: null }, true],
  [{ isOpen: true, openingHours: [] }, false],
  [{ isOpen: false, openingHours: FRIDAY_NIGHT }, false],
])('on Friday evening, %j gives isOpen=%s and no next opening', (provider, isOpen) => {
  expect(getOpenState(provider, new Date('2027-01-08T20:00:00+11:00'))).toEqual({
    isOpen,
    nextOpenAt: null,
  });
});

it('agrees with a model that lists the open hours of the week', () => {
  const formatHour = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`;
  const getTime = (weekHour: number) => addMilliseconds(SUNDAY_MIDNIGHT, weekHour * HOUR_MS);
  const period = fc.record({
    day: fc.nat(6),
    hour: fc.nat(23),
    length: fc.integer({ min: 1, max: 24 }),
  });
  const property = fc.property(
    fc.array(period, { minLength: 1, maxLength: 8 }),
    fc.nat(WEEK_HOURS - 1),
    (periods, weekHour) => {
      const openHours = periods.flatMap(({ day, hour, length }) =>
        Array.from({ length }, (_, offset) => (day * 24 + hour + offset) % WEEK_HOURS),
      );
      const waitHours = Math.min(
        ...openHours.map((hour) => (hour - weekHour + WEEK_HOURS) % WEEK_HOURS),
      );
      const openingHours = periods.map(({ day, hour, length }) => ({
        day,
        opens: formatHour(hour),
        closes: formatHour(hour + length),
      }));
      expect(getOpenState({ isOpen: true, openingHours }, getTime(weekHour))).toEqual({
        isOpen: waitHours === 0,
        nextOpenAt: waitHours === 0 ? null : getTime(weekHour + waitHours),
      });
    },
  );
  fc.assert(property, { seed: 16, numRuns: 1000 });
});
