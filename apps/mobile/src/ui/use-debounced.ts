import { useEffect, useState } from 'react';

/** The value once it has stopped changing, for searching while someone types. */
export function useDebounced<Value>(value: Value, delayMs = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
