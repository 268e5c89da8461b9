import { useEffect, useState } from 'react';

const DELAY_MS = 700;

/** Returns true once isActive has been true for DELAY_MS, so that a fast request shows no indicator. */
export function useDelayedFlag(isActive: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isActive]);

  return isActive && hasDelayElapsed;
}
