import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Counts by the clock, so the time that the user spends in the mail app is included. */
export function useCountdown(durationSeconds: number): { remainingSeconds: number; restartCountdown: () => void } {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / millisecondsInSecond)),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds), restartCountdown };
}
