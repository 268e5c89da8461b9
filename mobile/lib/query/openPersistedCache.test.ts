import { systemClock } from '@/lib/sync/clock';
import { createMemoryStorage } from '@/test/createMemoryStorage';

import { createQueryClient } from './createQueryClient';
import { openPersistedCache } from './openPersistedCache';

const THROTTLE_MS = 2000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T03:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function openCache(storage = createMemoryStorage(), deviceId = 'device') {
  const queryClient = createQueryClient();
  const close = await openPersistedCache(
    { storage, clock: systemClock },
    { queryClient, deviceId, onStored: jest.fn() },
  );
  async function storeDay(date, queryFn = async () => 'day') {
    await queryClient.prefetchQuery({ queryKey: [date], queryFn, staleTime: 0, meta: { topics: ['orders'], date } });
    await jest.advanceTimersByTimeAsync(THROTTLE_MS);
  }
  const listDates = () => queryClient.getQueriesData({}).map(([[date]]) => date);
  return { storage, queryClient, close, storeDay, listDates };
}

it('restores a day after five days', async () => {
  const { storage, storeDay } = await openCache();
  await storeDay('2027-01-13');

  jest.setSystemTime(new Date('2027-01-13T03:00:00Z'));

  expect((await openCache(storage)).listDates()).toEqual(['2027-01-13']);
});

it('restores a day whose last refetch failed', async () => {
  const { storage, storeDay } = await openCache();
  await storeDay('2027-01-08');

  await storeDay('2027-01-08', () => Promise.reject(new Error('offline')));

  expect((await openCache(storage)).listDates()).toEqual(['2027-01-08']);
});

it('keeps today when the budget holds only one day', async () => {
  const { storage, storeDay } = await openCache();
  const fetchLargeDay = async () => '가'.repeat(300_000);

  await storeDay('2027-01-08', fetchLargeDay);
  await storeDay('2027-01-07', fetchLargeDay);

  expect((await openCache(storage)).listDates()).toEqual(['2027-01-08']);
});

it('restores nothing for another deviceId', async () => {
  const { storage, storeDay } = await openCache();
  await storeDay('2027-01-08');

  expect((await openCache(storage, 'other')).listDates()).toEqual([]);
});

it('drops a throttled write when it is closed', async () => {
  const { storage, queryClient, close } = await openCache();
  queryClient.setQueryData(['2027-01-08'], 'day');

  close();
  await jest.advanceTimersByTimeAsync(THROTTLE_MS);

  expect(storage.rows.size).toBe(0);
});
