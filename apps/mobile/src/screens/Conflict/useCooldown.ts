import { useEffect, useState } from 'react';

/** Returns true for `durationMs` after each change of `value`. */
export function useCooldown(value: object | undefined, durationMs: number): boolean {
  const [debouncedValue, setDebouncedValue] = useState<object>();

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, value]);

  return debouncedValue !== value;
}
