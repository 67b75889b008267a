import { createFormatter } from '../../src/i18n/formatter';

// 00:30 on Friday 8 January in Vanuatu, and still Thursday in Paris.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T13:30:00Z') }));
afterEach(() => jest.useRealTimers());

const english = createFormatter('en');

it('formats Vanuatu time on a device that is set to Paris', () => {
  const slotStart = new Date('2027-01-08T22:00:00Z');
  expect(slotStart.getHours()).toBe(23);
  expect(english.formatDateTime(slotStart)).toBe('9 Jan 2027, 09:00');
});

it('formats a time that Paris skips for daylight saving', () => {
  expect(english.formatDateTime('2027-03-27T15:30:00Z')).toBe('28 Mar 2027, 02:30');
});

it.each([
  ['2027-01-07T13:00:00Z', 'Today'],
  ['2027-01-07T12:59:59Z', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-05', 'Tuesday 5 January'],
  ['2026-12-31T12:59:59Z', '31 December 2026'],
])('formats the day of %s as %s', (time, expectedText) => {
  expect(english.formatDay(time)).toBe(expectedText);
});

it.each([
  ['bi', 'Sarede 1 Mei', '1 Mei 2027, 14:05'],
  ['fr', 'Samedi 1 mai', '1 mai 2027, 14:05'],
  ['zh', '5月1日 星期六', '2027年5月1日 14:05'],
])('formats dates in %s', (language, expectedDay, expectedDateTime) => {
  const { formatDay, formatDateTime } = createFormatter(language);
  expect(formatDay('2027-05-01T03:05:00Z')).toBe(expectedDay);
  expect(formatDateTime('2027-05-01T03:05:00Z')).toBe(expectedDateTime);
});

it('omits the date of a recent time only for today', () => {
  expect(english.formatRecentTime('2027-01-07T13:10:00Z')).toBe('00:10');
  expect(english.formatRecentTime('2027-01-07T12:50:00Z')).toBe('7 Jan 2027, 23:50');
});

it.each([
  [12, '12 min'],
  [59.6, '1 h'],
  [1432, '23 h 52 min'],
])('formats a duration of %d minutes', (minutes, expectedText) => {
  expect(english.formatDuration(minutes)).toBe(expectedText);
});

it('formats numbers with the separators of the language', () => {
  const french = createFormatter('fr');
  expect([1080, -200, 0].map(english.formatSignedNumber)).toEqual(['+1,080', '−200', '0']);
  expect(french.formatVatu(1020)).toMatch(/^1\u202f020\sVUV$/);
  expect(french.formatDistance(5.55)).toBe('5,6\u00a0km');
});
