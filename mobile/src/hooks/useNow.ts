import { useEffect, useState } from 'react';
import { useClockOffsetMs } from '../api/serverClock';

/** Re-renders the caller with the server's current time every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return new Date(deviceTimeMs + useClockOffsetMs());
}
