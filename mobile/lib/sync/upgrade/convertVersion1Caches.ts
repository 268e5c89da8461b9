import {
  applyQueuedMutation,
  createEntityReader,
  mergeEntities,
  type Customer,
  type EntityLists,
  type Mutation,
  type Store,
} from '@chanjang/core';

import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import type { ReplicaContent } from '../replica/createReplica';
import { listPageRows } from '../replica/serverRows';
import { readCachedDays, readCachedDirectory, type CachedDay, type CachedDirectory } from './readVersion1Caches';

/** Release 1.0.0 cached single dates, so the window has no open range. */
const LAST_DATE = '2999-12-31';

/** An order's mutation of release 1.0.0 records how it changes prepaid balances. */
type MutationV1 = Mutation & { balanceChanges?: { customerId: string; amount: number }[] };

type ConversionOptions = { deviceId: string; store: Store; mutations: MutationV1[] };

/** Returns the customers after those of `mutations` that `directory` does not include. */
function advanceDirectory(directory: CachedDirectory, { store, mutations }: ConversionOptions): Customer[] {
  let { customers } = directory;
  for (const mutation of mutations.filter(({ sequence }) => sequence > directory.lastAppliedSequence)) {
    const reader = createEntityReader(store, { customers });
    const changedCustomers = mutation.balanceChanges?.flatMap(({ customerId, amount }) => {
      const customer = reader.findCustomer(customerId);
      return customer ? { ...customer, prepaidBalance: Math.max(0, customer.prepaidBalance + amount) } : [];
    });
    const changes = changedCustomers ? { customers: changedCustomers } : applyQueuedMutation(mutation, reader);
    ({ customers } = mergeEntities({ customers }, changes));
  }
  return customers;
}

/** Returns the menus and orders of `day` after those of `mutations` that it does not include. */
function advanceDay(day: CachedDay, customers: Customer[], { store, mutations }: ConversionOptions): EntityLists {
  let { menus, orders } = day;
  for (const mutation of mutations.filter(({ sequence }) => sequence > day.lastAppliedSequence)) {
    const changes = applyQueuedMutation(mutation, createEntityReader(store, { menus, orders, customers }));
    // The balances in `customers` already include the order, so its prepaid amount cannot be calculated again.
    const changedOrders = mutation.type === 'createOrder' ? [mutation.expectedOrder] : changes.orders;
    ({ menus, orders } = mergeEntities({ menus, orders }, { menus: changes.menus, orders: changedOrders }));
  }
  return {
    menus: menus.filter((menu) => menu.kind === 'sale' || menu.date === day.date),
    orders: orders.filter((order) => order.businessDate === day.date),
  };
}

/**
 * Returns the days and customers that release 1.0.0 cached as one replica, so that a phone that is upgraded while
 * offline still has them. Each cache has its own lastAppliedSequence, so all are first brought to the highest one.
 */
export async function convertVersion1Caches(
  storage: KeyValueStorage,
  { deviceId, store, mutations }: ConversionOptions,
): Promise<ReplicaContent | null> {
  const days = await readCachedDays(storage, deviceId);
  const directory = await readCachedDirectory(storage, deviceId, store.id);
  if (days.length === 0 && directory.customers.length === 0) return null;

  const lastAppliedSequence = Math.max(...[directory, ...days].map((cache) => cache.lastAppliedSequence));
  const options = { deviceId, store, mutations: mutations.filter(({ sequence }) => sequence <= lastAppliedSequence) };
  const customers = advanceDirectory(directory, options);
  // A sale can be in several days. The most recent copy is merged last.
  const { menus = [], orders } = days
    .sort((first, second) => first.fetchedAt - second.fetchedAt)
    .map((day) => advanceDay(day, customers, options))
    .reduce(mergeEntities, {});

  const rows = listPageRows([
    {
      menus: menus.map(({ items, ...menu }) => ({ ...menu, isDeleted: false })),
      menuItems: menus.flatMap((menu) => menu.items).map((item) => ({ ...item, isDeleted: false })),
      orders,
      customers,
    },
  ]);
  const olderDates = days.filter((day) => !day.isPartial).map((day) => day.date);
  return { rows, checkpoint: { cursor: null, window: { fromDate: LAST_DATE, olderDates }, lastAppliedSequence } };
}
