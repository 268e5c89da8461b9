import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/lib/query/createQueryClient';
import { createQueryInvalidator } from '@/lib/query/createQueryInvalidator';
import { createConnectionStore } from '@/store/connectionStore';

import { systemClock } from './clock';
import { startLiveUpdates } from './startLiveUpdates';

const RESPONSE_TIME_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Observes one query of the orders of 2027-01-08 over a connected stream. */
async function startLiveQuery() {
  let resolveRead;
  const read = () => new Promise((resolve) => (resolveRead = resolve));
  const fetch = jest.fn(async () => ({ status: 200, body: { getReader: () => ({ read }) } }));
  async function sendEvents(events) {
    resolveRead({ done: false, value: new TextEncoder().encode(`event: change\ndata: ${JSON.stringify(events)}\n\n`) });
    await jest.advanceTimersByTimeAsync(0);
  }

  const queryClient = createQueryClient();
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RESPONSE_TIME_MS, null)));
  const observer = new QueryObserver(queryClient, {
    queryKey: ['orders'],
    queryFn,
    meta: { topics: ['orders'], date: '2027-01-08' },
  });
  observer.subscribe(() => undefined);
  const invalidator = createQueryInvalidator(queryClient, systemClock);
  startLiveUpdates(
    { apiUrl: '', fetch, clock: systemClock },
    {
      token: 'token',
      invalidator,
      connectionStore: createConnectionStore(),
      onChanges: invalidator.invalidateChanged,
      isPollingSuspended: () => false,
    },
  );
  await jest.advanceTimersByTimeAsync(0);
  await sendEvents([]);
  await jest.advanceTimersByTimeAsync(1000);
  queryFn.mockClear();
  return { queryFn, observer, sendEvents };
}

it('refetches without delay on the first event', async () => {
  const { queryFn, sendEvents } = await startLiveQuery();

  await sendEvents([{ topic: 'orders' }]);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('ignores other topics and dates', async () => {
  const { queryFn, sendEvents } = await startLiveQuery();

  await sendEvents([{ topic: 'customers' }, { topic: 'orders', date: '2027-01-09' }]);

  expect(queryFn).toHaveBeenCalledTimes(0);
});

it('refetches once more for all events that arrive during a refetch', async () => {
  const { queryFn, sendEvents } = await startLiveQuery();

  for (let index = 0; index < 20; index++) await sendEvents([{ topic: 'orders' }]);
  await jest.advanceTimersByTimeAsync(2000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('keeps receiving data under a constant stream of events', async () => {
  const { observer, sendEvents } = await startLiveQuery();

  for (let index = 0; index < 100; index++) {
    await sendEvents([{ topic: 'orders' }]);
    await jest.advanceTimersByTimeAsync(20);
  }

  expect(Date.now() - observer.getCurrentResult().dataUpdatedAt).toBeLessThan(300);
});

it('does not poll while the stream is connected', async () => {
  const { queryFn } = await startLiveQuery();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(queryFn).toHaveBeenCalledTimes(0);
});

it('polls every 5 s after a missed heartbeat', async () => {
  const { queryFn } = await startLiveQuery();
  await jest.advanceTimersByTimeAsync(20_000);
  queryFn.mockClear();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(queryFn).toHaveBeenCalledTimes(3);
});

it('refetches on reconnection', async () => {
  const { queryFn, sendEvents } = await startLiveQuery();
  await jest.advanceTimersByTimeAsync(21_000);
  queryFn.mockClear();

  await sendEvents([]);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
