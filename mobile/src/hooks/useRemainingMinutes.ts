import { MINUTE_MS } from '@wantaem/domain';
import { useNow } from './useNow';

/** At least 1, because only the server can tell that the deadline has taken effect. */
export function useRemainingMinutes(deadline: string): number {
  const remainingMs = Date.parse(deadline) - useNow(MINUTE_MS / 4).getTime();
  return Math.max(1, Math.round(remainingMs / MINUTE_MS));
}
