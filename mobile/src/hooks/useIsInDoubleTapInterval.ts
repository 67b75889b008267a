import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * True just after mounting and after each change of `resetKey`. A button that moves money appears
 * where the previous one was, and must not receive the second press of a double tap.
 */
export function useIsInDoubleTapInterval(resetKey = 0): boolean {
  const [settledKey, setSettledKey] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return settledKey !== resetKey;
}
