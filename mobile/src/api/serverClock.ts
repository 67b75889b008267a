import { create } from 'zustand';

const DATE_HEADER_RESOLUTION_MS = 1000;

/** The server's time minus the device's. Inexpensive phones are often minutes off. */
export const useClockOffsetMs = create<number>(() => 0);

/** The current time to compare with any timestamp from the server. */
export function getServerTime(): Date {
  return new Date(Date.now() + useClockOffsetMs.getState());
}

/**
 * The server wrote `dateHeader` between `sentAtMs` and now, which bounds the offset. It moves only
 * as far as those bounds require, so a slow response never disturbs a better estimate.
 */
export function synchronizeClock(dateHeader: string, sentAtMs: number): void {
  const serverTimeMs = Date.parse(dateHeader);
  if (Number.isNaN(serverTimeMs)) return;
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs + DATE_HEADER_RESOLUTION_MS - sentAtMs;
  useClockOffsetMs.setState((offsetMs) => Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs));
}
