import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { limitByKey } from '../src/limitByKey';

/** Starts a task on the key 'a' that runs until finishTask is called. */
async function startBlockingTask(limit) {
  let finishTask;
  const result = limit('a', () => new Promise((resolve) => (finishTask = resolve)));
  await setImmediate();
  return { result, finishTask };
}

it('runs the tasks of one key one at a time, in call order', async () => {
  const limit = limitByKey(1);
  const events = [];
  const runTask = (name) =>
    limit('a', async () => {
      events.push(`start ${name}`);
      await setImmediate();
      events.push(`end ${name}`);
    });

  await Promise.all([runTask(1), runTask(2)]);

  expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

it('does not delay the task of another key', async () => {
  const limit = limitByKey(1);
  await startBlockingTask(limit);

  expect(await limit('b', async () => 'done')).toBe('done');
});

it('runs the next task after one has failed', async () => {
  const limit = limitByKey(1);

  const results = await Promise.allSettled([limit('a', () => Promise.reject(new Error())), limit('a', async () => 2)]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});

it('never runs a task that was rejected for the timeout', async () => {
  const limit = limitByKey(1, 10);
  const { finishTask } = await startBlockingTask(limit);
  const lateTask = vi.fn();

  await expect(limit('a', lateTask)).rejects.toMatchObject({ code: 'service_unavailable' });
  finishTask();
  await setImmediate();

  expect(lateTask).not.toHaveBeenCalled();
});

it('does not time out a task that has started', async () => {
  const limit = limitByKey(1, 10);
  const { result, finishTask } = await startBlockingTask(limit);
  await limit('a', vi.fn()).catch(() => finishTask('done'));

  expect(await result).toBe('done');
});
