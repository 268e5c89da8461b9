import { useCallback, useRef } from 'react';

export const DOUBLE_TAP_MS = 400;

/**
 * Returns a stable function that runs `action`, unless the previous action has not settled or started less than
 * DOUBLE_TAP_MS ago. A `disabled` prop is not enough: it takes effect only after the next render.
 */
export function useDoubleTapGuard(): (action: () => unknown) => Promise<void> {
  const blockedUntilRef = useRef(0);

  return useCallback(async (action) => {
    const startedAt = performance.now();
    if (startedAt < blockedUntilRef.current) return;
    blockedUntilRef.current = Infinity;
    try {
      await action();
    } finally {
      blockedUntilRef.current = startedAt + DOUBLE_TAP_MS;
    }
  }, []);
}
