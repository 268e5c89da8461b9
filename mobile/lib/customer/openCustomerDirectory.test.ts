import { buildCustomer } from '@chanjang/core';

import { createMemoryStorage } from '@/test/createMemoryStorage';

import { openCustomerDirectory } from './openCustomerDirectory';

function buildCustomers(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    ...buildCustomer(
      { id: `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`, name: '김민지' },
      { id: 'store', regions: [] },
    ),
    phone: '01012345678',
    region: '중동',
    address: '부천시 중동 은하마을 아파트 512동 1203호',
    prepaidBalance: 25_000,
    orderCount: 37,
    totalSpent: 842_000,
    lastOrderAt: '2027-01-06T01:09:00.000Z',
    ...fields,
  }));
}

/** `changes` is the server's change log, and a cursor is an index into it. */
async function openDirectory(changes, { storage = createMemoryStorage(), deviceId = 'device' } = {}) {
  const fetchChanges = jest.fn(async (cursor = '0') => {
    const customers = changes.slice(Number(cursor), Number(cursor) + 500);
    return {
      customers,
      cursor: String(Number(cursor) + customers.length),
      hasMore: customers.length === 500,
      lastAppliedSequence: 0,
    };
  });
  const directory = await openCustomerDirectory({ storage, scope: { storeId: 'store', deviceId }, fetchChanges });
  const listCustomers = () => [...(directory.store.getState().snapshot?.customersById.values() ?? [])];
  return { ...directory, storage, fetchChanges, listCustomers };
}

async function createStorageWithCustomers(customers) {
  const directory = await openDirectory(customers);
  await directory.refreshCustomers();
  return directory.storage;
}

it('restores every field without a request', async () => {
  const customers = buildCustomers(1, { aliases: ['민지맘'], note: '덜 맵게' });
  const storage = await createStorageWithCustomers(customers);

  expect((await openDirectory([], { storage })).listCustomers()).toEqual(customers);
});

it('restores all of 15,000 customers', async () => {
  const storage = await createStorageWithCustomers(buildCustomers(15_000));

  expect((await openDirectory([], { storage })).listCustomers()).toHaveLength(15_000);
});

it('requests only the changes after the stored cursor', async () => {
  const customers = buildCustomers(3);
  const directory = await openDirectory(customers, { storage: await createStorageWithCustomers(customers) });

  await directory.refreshCustomers();

  expect(directory.fetchChanges.mock.calls).toEqual([['3']]);
});

it('rewrites only the chunk of a changed customer', async () => {
  const customers = buildCustomers(100);
  const storage = await createStorageWithCustomers(customers);
  const directory = await openDirectory([...customers, { ...customers[5], name: 'Lee' }], { storage });

  await directory.refreshCustomers();

  expect(storage.multiSet.mock.lastCall[0].map(([key]) => key)).toEqual(['customers/5', 'customers']);
});

it('stays within its byte budget when notes are long', async () => {
  const storage = await createStorageWithCustomers(buildCustomers(3000, { note: '가'.repeat(500) }));

  expect(Buffer.byteLength([...storage.rows.values()].join(''))).toBeLessThan(3_202_000);
});

it('downloads the customers that did not fit after a restart', async () => {
  const customers = buildCustomers(3000, { note: '가'.repeat(500) });
  const directory = await openDirectory(customers, { storage: await createStorageWithCustomers(customers) });

  await directory.refreshCustomers();

  expect(directory.listCustomers()).toHaveLength(3000);
});

it('ignores a directory that was stored for another deviceId', async () => {
  const storage = await createStorageWithCustomers(buildCustomers(1));

  expect((await openDirectory([], { storage, deviceId: 'other' })).listCustomers()).toEqual([]);
});
