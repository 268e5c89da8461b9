export type CancelTimer = () => void;

export type Clock = {
  now: () => Date;
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
};

export const systemClock: Clock = {
  now: () => new Date(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Returns the delay before the next attempt after failureCount consecutive failures. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}
