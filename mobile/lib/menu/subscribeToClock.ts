const CLOCK_INTERVAL_MS = 1000;

/** The `subscribe` argument of useSyncExternalStore for a value that depends on the current time. */
export function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}
