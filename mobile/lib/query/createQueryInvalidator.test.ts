import { QueryObserver } from '@tanstack/react-query';

import { systemClock } from '@/lib/clock/clock';

import { createQueryClient } from './createQueryClient';
import { createQueryInvalidator } from './createQueryInvalidator';

const RESPONSE_TIME_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Observes one query with the topic 'orders'. */
async function startLiveQuery() {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RESPONSE_TIME_MS, null)));
  const observer = new QueryObserver(queryClient, { queryKey: ['orders'], queryFn, meta: { topics: ['orders'] } });
  observer.subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(1000);
  queryFn.mockClear();

  const invalidator = createQueryInvalidator(queryClient, systemClock);
  async function sendEvent(topic) {
    invalidator.invalidateChanged([{ topic }]);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { queryFn, observer, sendEvent };
}

it('refetches without delay on the first event', async () => {
  const { queryFn, sendEvent } = await startLiveQuery();

  await sendEvent('orders');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('ignores other topics', async () => {
  const { queryFn, sendEvent } = await startLiveQuery();

  await sendEvent('customers');

  expect(queryFn).toHaveBeenCalledTimes(0);
});

it('refetches once more for all events that arrive during a refetch', async () => {
  const { queryFn, sendEvent } = await startLiveQuery();

  for (let index = 0; index < 20; index++) await sendEvent('orders');
  await jest.advanceTimersByTimeAsync(2000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('keeps receiving data under a constant stream of events', async () => {
  const { observer, sendEvent } = await startLiveQuery();

  for (let index = 0; index < 100; index++) {
    await sendEvent('orders');
    await jest.advanceTimersByTimeAsync(20);
  }

  expect(Date.now() - observer.getCurrentResult().dataUpdatedAt).toBeLessThan(300);
});
