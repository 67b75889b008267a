import {
  addMilliseconds,
  formatNumber,
  formatVatu,
  roundHalfUp,
  VANUATU_UTC_OFFSET_MS,
  type Language,
  type Timestamp,
} from '@wantaem/domain';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { getServerTime } from '../api/serverClock';
import { DATE_PATTERNS } from './dateLocales';
import { i18n } from './i18n';

dayjs.extend(utc);

/** Times are in Vanuatu time. A `Timestamp` may also be a Vanuatu date, as YYYY-MM-DD. */
export interface Formatter {
  formatNumber: (value: number) => string;
  /** "+1,080" or "−200". */
  formatSignedNumber: (value: number) => string;
  formatVatu: (amount: number) => string;
  formatDistance: (distanceKm: number) => string;
  /** "12 min", "2 h" or "23 h 52 min". */
  formatDuration: (totalMinutes: number) => string;
  /** "09:05". */
  formatTime: (time: Timestamp) => string;
  /** "31 January", with the year unless it is the current one. */
  formatDate: (time: Timestamp) => string;
  /** "31 Jan 2027, 09:05". */
  formatDateTime: (time: Timestamp) => string;
  /** "Today", "Yesterday", "Tomorrow" or "Tuesday 5 January". */
  formatDay: (time: Timestamp) => string;
  /** `formatTime` for today, otherwise `formatDateTime`. */
  formatRecentTime: (time: Timestamp) => string;
  /** Applies a Day.js `pattern`, such as "ddd" or "MMMM". */
  formatPattern: (time: Timestamp, pattern: string) => string;
}

export function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language);
  const patterns = DATE_PATTERNS[language];

  // Shifted UTC is unaffected by daylight saving in the device's zone, unlike `utcOffset`.
  const toVanuatuTime = (time: Timestamp = getServerTime()) =>
    dayjs.utc(addMilliseconds(time, VANUATU_UTC_OFFSET_MS)).locale(language);
  const formatPattern = (time: Timestamp, pattern: string) => toVanuatuTime(time).format(pattern);
  const formatTime = (time: Timestamp) => formatPattern(time, 'HH:mm');
  const formatDateTime = (time: Timestamp) => formatPattern(time, patterns.dateTime);
  const getDayOffset = (time: Timestamp) =>
    toVanuatuTime(time).startOf('day').diff(toVanuatuTime().startOf('day'), 'day');

  function formatCalendarDate(time: Timestamp, currentYearPattern: string) {
    const isCurrentYear = toVanuatuTime(time).year() === toVanuatuTime().year();
    return formatPattern(time, isCurrentYear ? currentYearPattern : patterns.dayMonthYear);
  }

  return {
    formatNumber: (value) => formatNumber(value, language),
    formatSignedNumber: (value) => `${value > 0 ? '+' : ''}${formatNumber(value, language)}`,
    formatVatu: (amount) => formatVatu(amount, language),
    formatDistance: (distanceKm) =>
      t('common.units.kilometres', { value: formatNumber(roundHalfUp(distanceKm, 1), language) }),
    formatDuration: (totalMinutes) => {
      const hours = Math.floor(Math.round(totalMinutes) / 60);
      const minutes = Math.round(totalMinutes) % 60;
      if (hours === 0) return t('common.units.minutes', { minutes });
      if (minutes === 0) return t('common.units.hours', { hours });
      return t('common.units.hoursMinutes', { hours, minutes });
    },
    formatTime,
    formatDate: (time) => formatCalendarDate(time, patterns.dayMonth),
    formatDateTime,
    formatDay: (time) => {
      const dayOffset = getDayOffset(time);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === -1) return t('common.yesterday');
      if (dayOffset === 1) return t('common.tomorrow');
      const day = formatCalendarDate(time, patterns.weekdayDayMonth);
      return day.charAt(0).toUpperCase() + day.slice(1);
    },
    formatRecentTime: (time) => (getDayOffset(time) === 0 ? formatTime : formatDateTime)(time),
    formatPattern,
  };
}
