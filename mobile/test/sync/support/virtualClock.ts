import { setImmediate } from 'node:timers/promises';
import { timeoutManager } from '@tanstack/react-query';
import { beforeEach, vi } from 'vitest';

/** The initial time of the test server. */
const START_TIME = '2027-03-10T01:00:00.000Z';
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
    vi.setSystemTime(Math.max(task.dueTime, Date.now()));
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

beforeEach(() => {
  tasks = [];
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(START_TIME);
});
