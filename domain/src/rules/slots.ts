import type { OpeningHours } from '../schemas/providers.ts';
import type { ServiceOffer, Slot } from '../schemas/services.ts';
import {
  addMilliseconds,
  DAY_MS,
  getVanuatuDate,
  HOUR_MS,
  MINUTE_MS,
  type TimeRange,
} from '../values/time.ts';
import { getOpeningPeriods } from './opening-hours.ts';
import { POLICY } from './policy.ts';

const DEFAULT_WORKING_HOURS: OpeningHours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({
  day,
  opens: '08:00',
  closes: '17:00',
}));

type BookableOffer = Pick<ServiceOffer, 'priceType' | 'slotMinutes'>;

export interface SlotRequest {
  offer: BookableOffer;
  hours: number;
  /** YYYY-MM-DD in Vanuatu. */
  date: string;
  openingHours: OpeningHours | null;
  bookings: readonly TimeRange[];
}

export function calculateBookingDurationMs(offer: BookableOffer, hours: number): number {
  return offer.priceType === 'hourly' ? hours * HOUR_MS : offer.slotMinutes * MINUTE_MS;
}

export function listBookableDates(now: Date): string[] {
  return Array.from({ length: POLICY.bookingHorizonDays }, (_, dayOffset) =>
    getVanuatuDate(addMilliseconds(now, dayOffset * DAY_MS)),
  );
}

function listStartTimes({ start, end }: TimeRange, stepMs: number, durationMs: number): number[] {
  const startCount = Math.floor((end.getTime() - start.getTime() - durationMs) / stepMs) + 1;
  return Array.from({ length: startCount }, (_, index) => start.getTime() + index * stepMs);
}

/** Lists the starts on `date` at which the whole booking fits into one working period. */
export function listSlots(
  { offer, hours, date, openingHours, bookings }: SlotRequest,
  now: Date,
): Slot[] {
  const durationMs = calculateBookingDurationMs(offer, hours);
  const isBookableDate = listBookableDates(now).includes(date);
  // A period of the previous day may run past midnight.
  const startTimes = [getVanuatuDate(addMilliseconds(date, -DAY_MS)), date]
    .flatMap((periodDate) => getOpeningPeriods(openingHours ?? DEFAULT_WORKING_HOURS, periodDate))
    .flatMap((period) => listStartTimes(period, offer.slotMinutes * MINUTE_MS, durationMs))
    .sort((left, right) => left - right);
  return Array.from(new Set(startTimes), (time) => new Date(time))
    .filter((start) => getVanuatuDate(start) === date)
    .map((start) => {
      const end = addMilliseconds(start, durationMs);
      const isBooked = bookings.some((booking) => booking.start < end && start < booking.end);
      return {
        start: start.toISOString(),
        isAvailable: isBookableDate && start > now && !isBooked,
      };
    });
}
