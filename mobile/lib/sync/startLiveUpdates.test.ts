import { systemClock } from '@/lib/clock/clock';
import { createConnectionStore } from '@/store/connectionStore';

import { startLiveUpdates } from './startLiveUpdates';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectStream({ hasPullFailed = false } = {}) {
  let resolveRead;
  const read = () => new Promise((resolve) => (resolveRead = resolve));
  const fetch = jest.fn(async () => ({ status: 200, body: { getReader: () => ({ read }) } }));
  async function sendEvents(events) {
    resolveRead({ done: false, value: new TextEncoder().encode(`event: change\ndata: ${JSON.stringify(events)}\n\n`) });
    await jest.advanceTimersByTimeAsync(0);
  }

  const callbacks = { refreshAll: jest.fn(), onChanges: jest.fn(), onHeartbeat: jest.fn() };
  startLiveUpdates(
    { apiUrl: '', fetch, clock: systemClock },
    { token: 'token', connectionStore: createConnectionStore(), hasPullFailed: () => hasPullFailed, ...callbacks },
  );
  await jest.advanceTimersByTimeAsync(0);
  await sendEvents([]);
  callbacks.refreshAll.mockClear();
  return { ...callbacks, sendEvents };
}

it('passes on the events of a message', async () => {
  const { onChanges, sendEvents } = await connectStream();

  await sendEvents([{ topic: 'orders' }]);

  expect(onChanges.mock.calls).toEqual([[[{ topic: 'orders' }]]]);
});

it('does not poll while the stream is connected', async () => {
  const { refreshAll } = await connectStream();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(refreshAll).toHaveBeenCalledTimes(0);
});

it('polls every 5 s after a missed heartbeat', async () => {
  const { refreshAll } = await connectStream();
  await jest.advanceTimersByTimeAsync(21_000);
  refreshAll.mockClear();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(refreshAll).toHaveBeenCalledTimes(3);
});

it('polls every 5 s after a failed pull', async () => {
  const { refreshAll } = await connectStream({ hasPullFailed: true });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(refreshAll).toHaveBeenCalledTimes(3);
});

it("refreshes once after the device's clock has been changed", async () => {
  const { refreshAll } = await connectStream();

  jest.setSystemTime(new Date('2030-01-01'));
  await jest.advanceTimersByTimeAsync(15_000);

  expect(refreshAll).toHaveBeenCalledTimes(1);
});

it('refreshes on reconnection', async () => {
  const { refreshAll, sendEvents } = await connectStream();
  await jest.advanceTimersByTimeAsync(22_000);
  refreshAll.mockClear();

  await sendEvents([]);

  expect(refreshAll).toHaveBeenCalledTimes(1);
});
