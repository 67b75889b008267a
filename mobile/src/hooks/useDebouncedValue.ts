import { useEffect, useState } from 'react';

/** `value` is compared by identity, so an object must be memoised. */
export function useDebouncedValue<Value>(value: Value, delayMs = 300): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
