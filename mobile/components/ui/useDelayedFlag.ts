import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 700;

/** Returns true once isActive has been true for delayMs, so that a fast request shows no indicator. */
export function useDelayedFlag(isActive: boolean, delayMs = DEFAULT_DELAY_MS): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [delayMs, isActive]);

  return isActive && hasDelayElapsed;
}
