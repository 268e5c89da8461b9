import type { ChangeEvent } from '@chanjang/core';

import type { CancelTimer, Clock } from './clock';

const LOCAL_CHANGE_DEBOUNCE_MS = 300;

type ChangeSchedulerOptions = {
  deviceId: string;
  clock: Clock;
  isSending: () => boolean;
  invalidateChanged: (events: ChangeEvent[]) => void;
};

/**
 * Returns a function that passes change events to invalidateChanged. Remote events pass at once. Local events, which
 * have this deviceId and which the overlay already shows, are debounced and wait until isSending returns false.
 */
export function createChangeScheduler(options: ChangeSchedulerOptions): (events: ChangeEvent[]) => void {
  const { deviceId, clock, isSending, invalidateChanged } = options;
  const deferredEvents: ChangeEvent[] = [];
  let cancelTimer: CancelTimer | null = null;

  function restartTimer(): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(flushDeferredEvents, LOCAL_CHANGE_DEBOUNCE_MS);
  }

  function flushDeferredEvents(): void {
    if (isSending()) restartTimer();
    else invalidateChanged(deferredEvents.splice(0));
  }

  return (events) => {
    const remoteEvents = events.filter((event) => event.deviceId !== deviceId);
    const localEvents = events.filter((event) => event.deviceId === deviceId);
    if (remoteEvents.length > 0) invalidateChanged(remoteEvents);
    if (localEvents.length > 0) {
      deferredEvents.push(...localEvents);
      restartTimer();
    }
  };
}
