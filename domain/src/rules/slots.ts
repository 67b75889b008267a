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

/** Lists the starts at which the whole booking fits into a working period that begins on `date`. */
export function listSlots(
  { offer, hours, date, openingHours, bookings }: SlotRequest,
  now: Date,
): Slot[] {
  const durationMs = calculateBookingDurationMs(offer, hours);
  const stepMs = offer.slotMinutes * MINUTE_MS;
  const isBookableDate = listBookableDates(now).includes(date);
  return getOpeningPeriods(openingHours ?? DEFAULT_WORKING_HOURS, date).flatMap((period) => {
    const slackMs = period.end.getTime() - period.start.getTime() - durationMs;
    return Array.from({ length: Math.max(0, Math.floor(slackMs / stepMs) + 1) }, (_, index) => {
      const start = addMilliseconds(period.start, index * stepMs);
      const end = addMilliseconds(start, durationMs);
      const isBooked = bookings.some((booking) => booking.start < end && start < booking.end);
      return {
        start: start.toISOString(),
        isAvailable: isBookableDate && start > now && !isBooked,
      };
    });
  });
}
