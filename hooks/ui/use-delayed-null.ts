import { useEffect, useState } from 'react';

/** Returns `value`, but keeps the last one for `delayMs` after it turns null, for an exit animation. */
export function useDelayedNull<Value>(value: Value | null, delayMs: number): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);

  useEffect(() => {
    if (value !== null) return;
    const timer = setTimeout(() => setLastValue(null), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return value ?? lastValue;
}
