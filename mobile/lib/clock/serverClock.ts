import { createStore, type StoreApi } from 'zustand/vanilla';

import { systemClock, type Clock } from './clock';

/** The last time that the server reported, and how far that was ahead of the device's clock. */
export type ClockCorrection = { serverTimeMs: number; offsetMs: number };

/** `now` is the device's estimate of the server's time. */
export type ServerClock = Clock & { store: StoreApi<ClockCorrection>; setServerTime: (serverTime: string) => void };

export function createServerClock(deviceClock: Clock): ServerClock {
  const store = createStore<ClockCorrection>(() => ({ serverTimeMs: 0, offsetMs: 0 }));

  function estimateServerTime(): Date {
    const { serverTimeMs, offsetMs } = store.getState();
    // An estimate before serverTimeMs means that the device's clock has been set back since.
    return new Date(Math.max(deviceClock.now().getTime() + offsetMs, serverTimeMs));
  }

  function setServerTime(serverTime: string): void {
    const serverTimeMs = Date.parse(serverTime);
    store.setState({ serverTimeMs, offsetMs: serverTimeMs - deviceClock.now().getTime() });
  }

  return { now: estimateServerTime, startTimer: deviceClock.startTimer, store, setServerTime };
}

/** The clock of the app. The sync engine corrects it. */
export const serverClock = createServerClock(systemClock);

/** Use it in place of `new Date()`: the phone's own clock may be wrong. */
export function getCurrentTime(): Date {
  return serverClock.now();
}
