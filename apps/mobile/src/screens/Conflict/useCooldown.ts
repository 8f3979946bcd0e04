import { useEffect, useState } from 'react';

interface Cooldown {
  /** True for `durationMs` after `startCooldown`. */
  isCoolingDown: boolean;
  startCooldown: () => void;
}

export function useCooldown(durationMs: number): Cooldown {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  useEffect(() => {
    if (!isCoolingDown) {
      return;
    }
    const timer = setTimeout(() => setIsCoolingDown(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isCoolingDown]);
  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
