export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Pacific/Efate has no daylight saving, so a fixed offset needs no time zone database. */
export const VANUATU_UTC_OFFSET_MS = 11 * HOUR_MS;

/** A `Date` from the database or an ISO 8601 string from the API. */
export type Timestamp = Date | string;

export interface TimeRange {
  start: Date;
  end: Date;
}

export function addMilliseconds(time: Timestamp, durationMs: number): Date {
  return new Date(new Date(time).getTime() + durationMs);
}

/** The calendar date in Vanuatu, as YYYY-MM-DD. */
export function getVanuatuDate(time: Timestamp): string {
  return addMilliseconds(time, VANUATU_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getVanuatuDayStart(date: string): Date {
  return addMilliseconds(`${date}T00:00:00Z`, -VANUATU_UTC_OFFSET_MS);
}
