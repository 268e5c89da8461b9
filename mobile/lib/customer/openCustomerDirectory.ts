import type { Customer, CustomerChanges } from '@chanjang/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logStorageError, type KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { readDirectory, writeDirectory, type DirectoryScope, type DirectorySnapshot } from './directoryStorage';

export const EMPTY_DIRECTORY: DirectorySnapshot = { customersById: new Map(), lastAppliedSequence: 0 };

type CustomerDirectoryOptions = {
  storage: KeyValueStorage;
  scope: DirectoryScope;
  fetchChanges: (cursor?: string) => Promise<CustomerChanges>;
};

export type CustomerDirectory = {
  /** Server data only. `snapshot` is null until the first download. */
  store: StoreApi<{ snapshot: DirectorySnapshot | null }>;
  /** Downloads and stores what changed. Resolves to the sequence of the stored copy. Calls must not overlap. */
  refreshCustomers: () => Promise<{ lastAppliedSequence: number }>;
  close: () => void;
};

/** Restores the device's copy of all customers of a store. */
export async function openCustomerDirectory({
  storage,
  scope,
  fetchChanges,
}: CustomerDirectoryOptions): Promise<CustomerDirectory> {
  let storedSnapshot = (await readDirectory(storage, scope).catch(logStorageError)) ?? null;
  let isClosed = false;
  const store = createStore(() => ({ snapshot: storedSnapshot }));

  /** Pages are applied together, since lastAppliedSequence describes the customers only after the last page. */
  async function downloadChanges(previous: DirectorySnapshot): Promise<DirectorySnapshot> {
    let page = await fetchChanges(previous.cursor);
    const changedCustomers: Customer[] = [...page.customers];
    while (page.hasMore && !isClosed) {
      page = await fetchChanges(page.cursor);
      changedCustomers.push(...page.customers);
    }

    const { cursor, lastAppliedSequence } = page;
    if (changedCustomers.length === 0) {
      return lastAppliedSequence === previous.lastAppliedSequence ? previous : { ...previous, lastAppliedSequence };
    }
    const customersById = new Map(previous.customersById);
    for (const customer of changedCustomers) customersById.set(customer.id, customer);
    return { customersById, cursor, lastAppliedSequence };
  }

  async function storeSnapshot(snapshot: DirectorySnapshot): Promise<void> {
    await writeDirectory(storage, scope, snapshot, storedSnapshot);
    storedSnapshot = snapshot;
  }

  async function refreshCustomers(): Promise<{ lastAppliedSequence: number }> {
    const snapshot = await downloadChanges(store.getState().snapshot ?? EMPTY_DIRECTORY);
    if (!isClosed && snapshot !== storedSnapshot) {
      store.setState({ snapshot });
      await storeSnapshot(snapshot).catch(logStorageError);
    }
    return { lastAppliedSequence: (storedSnapshot ?? snapshot).lastAppliedSequence };
  }

  function closeDirectory(): void {
    isClosed = true;
  }

  return { store, refreshCustomers, close: closeDirectory };
}
