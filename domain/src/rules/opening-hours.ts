import type { OpeningHours } from '../schemas/providers.ts';
import {
  addMilliseconds,
  DAY_MS,
  getVanuatuDate,
  getVanuatuDayStart,
  HOUR_MS,
  MINUTE_MS,
  type TimeRange,
} from '../values/time.ts';

export interface OpenState {
  isOpen: boolean;
  /** Null while open, and while the provider has switched itself off. */
  nextOpenAt: Date | null;
}

function parseTimeOfDayMs(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

/** The periods that begin on the Vanuatu `date`, in order. One may end on the next day. */
export function getOpeningPeriods(openingHours: OpeningHours, date: string): TimeRange[] {
  const dayStart = getVanuatuDayStart(date);
  const weekday = new Date(date).getUTCDay();
  return openingHours
    .filter(({ day }) => day === weekday)
    .map(({ opens, closes }) => ({
      start: addMilliseconds(dayStart, parseTimeOfDayMs(opens)),
      end: addMilliseconds(dayStart, parseTimeOfDayMs(closes) + (closes <= opens ? DAY_MS : 0)),
    }))
    .sort((left, right) => left.start.getTime() - right.start.getTime());
}

export function getOpenState(
  provider: { isOpen: boolean; openingHours: OpeningHours | null },
  now: Date,
): OpenState {
  if (!provider.isOpen || !provider.openingHours) {
    return { isOpen: provider.isOpen, nextOpenAt: null };
  }
  // Starts at yesterday, whose last period may run past midnight.
  for (let dayOffset = -1; dayOffset <= 7; dayOffset++) {
    const date = getVanuatuDate(addMilliseconds(now, dayOffset * DAY_MS));
    const period = getOpeningPeriods(provider.openingHours, date).find(({ end }) => end > now);
    if (!period) continue;
    return period.start <= now
      ? { isOpen: true, nextOpenAt: null }
      : { isOpen: false, nextOpenAt: period.start };
  }
  return { isOpen: false, nextOpenAt: null };
}
