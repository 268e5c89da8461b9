import { setImmediate } from 'node:timers/promises';
import { INITIAL_TIME, setTime } from '@chanjang/server/test/support/serverClock';
import { timeoutManager } from '@tanstack/react-query';
import { vi } from 'vitest';

const TIMEOUT_MS = 30 * 60_000;

/** In order of dueTime. */
let tasks = [];

/** Runs `run` after delayMs. Time stands still until its promise settles, so real I/O in it stays deterministic. */
export function scheduleTask(run, delayMs) {
  const task = { run, dueTime: Date.now() + delayMs };
  tasks.splice(tasks.findLastIndex(({ dueTime }) => dueTime <= task.dueTime) + 1, 0, task);
  return () => {
    tasks = tasks.filter((candidate) => candidate !== task);
  };
}

/** Sets the time of the test server and of every phone. */
export function setVirtualTime(time) {
  vi.setSystemTime(time);
  setTime(time);
}

export const virtualClock = {
  now: () => new Date(),
  startTimer: (callback, delayMs) => scheduleTask(() => void callback(), delayMs),
};

export async function advanceUntil(isDone) {
  const deadline = Date.now() + TIMEOUT_MS;
  await setImmediate();
  while (!isDone()) {
    const task = tasks.shift();
    if (!task || task.dueTime > deadline) throw new Error(`${isDone} is false after ${TIMEOUT_MS} virtual ms`);
    setVirtualTime(Math.max(task.dueTime, Date.now()));
    await task.run();
    await setImmediate();
  }
}

/** Advances the clock until `promise` settles, and returns its result. */
export async function advanceUntilSettled(promise) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(() => isSettled);
  return promise;
}

export function advanceTime(durationMs) {
  return advanceUntilSettled(new Promise((resolve) => scheduleTask(resolve, durationMs)));
}

timeoutManager.setTimeoutProvider({
  setTimeout: virtualClock.startTimer,
  clearTimeout: (cancelTimer) => cancelTimer?.(),
  setInterval,
  clearInterval,
});

export function resetVirtualClock() {
  tasks = [];
  vi.useFakeTimers({ toFake: ['Date'] });
  setVirtualTime(INITIAL_TIME);
}
