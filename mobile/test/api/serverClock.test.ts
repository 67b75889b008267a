import { getServerTime, synchronizeClock, useClockOffsetMs } from '../../src/api/serverClock';

const DATE_HEADER = 'Fri, 01 Jan 2027 09:00:00 GMT';
const SERVER_TIME_MS = Date.parse(DATE_HEADER);

/** Returns the remaining error of a device that is `skewMs` ahead, after a delayed response. */
function measureClockError(skewMs: number, delayMs: number) {
  jest.setSystemTime(SERVER_TIME_MS + skewMs + delayMs);
  synchronizeClock(DATE_HEADER, SERVER_TIME_MS + skewMs);
  return getServerTime().getTime() - (SERVER_TIME_MS + delayMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  useClockOffsetMs.setState(0);
});
afterEach(() => jest.useRealTimers());

test.each([600_000, -600_000, 86_400_000])('corrects a skew of %i ms', (skewMs) => {
  expect(Math.abs(measureClockError(skewMs, 200))).toBeLessThanOrEqual(1000);
});

test('leaves a correct clock unchanged after a slow response', () => {
  expect(measureClockError(0, 90_000)).toBe(0);
});

test('follows a correction of the device clock', () => {
  measureClockError(600_000, 200);
  expect(Math.abs(measureClockError(0, 200))).toBeLessThanOrEqual(1000);
});

test('ignores an invalid header', () => {
  synchronizeClock('', Date.now());
  expect(useClockOffsetMs.getState()).toBe(0);
});
