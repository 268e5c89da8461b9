import { isDateInWindow, listCreatedIds, type Mutation, type OfflineWindow, type Store } from '@chanjang/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MutationQueueStore } from '@/store/mutationQueueStore';

import { listBlockedMutations, listRejectedOrderCreations } from '../rejections';
import { createEntityView } from './createEntityView';
import type { EntityTables } from './entityTables';
import { listEvictedRows } from './eviction';
import { createServerRows, getEntityKey, type ServerRow, type ServerRows } from './serverRows';

/** What a set of server rows includes. `cursor` is null for rows that did not come from the change feed. */
export type Checkpoint = { cursor: string | null; window: OfflineWindow; lastAppliedSequence: number };

export type ReplicaContent = { checkpoint: Checkpoint; rows: ServerRow[] };

export type Replica = EntityTables & {
  /** Notifies after each change of the tables. `checkpoint` is null until the device has any data. */
  store: StoreApi<{ checkpoint: Checkpoint | null }>;
  serverRows: ServerRows;
  /** Whether the device has every menu and order of `date`, as of its last pull. */
  hasDate: (date: string) => boolean;
  /** Displays all pages of a pull at once. With isSnapshot, its rows replace all others. */
  applyPull: (pull: ReplicaContent & { isSnapshot: boolean }) => { removedRowCount: number };
};

/** Returns the device's copy of a store. Its tables follow queueStore. */
export function createReplica(queueStore: MutationQueueStore, initialStore: Store): Replica {
  const store: Replica['store'] = createStore<{ checkpoint: Checkpoint | null }>(() => ({ checkpoint: null }));
  const serverRows = createServerRows();
  const { tables, updateTables } = createEntityView(serverRows, initialStore);

  /** A rejected order was promised to a customer, so it stays visible, with its later changes, until it is discarded. */
  function listUnsentOrderMutations(): Mutation[] {
    const { overlay, rejected } = queueStore.getState();
    const creations = listRejectedOrderCreations(rejected);
    if (creations.length === 0) return [];
    const queuedIds = new Set(overlay.flatMap(listCreatedIds));
    return creations
      .filter(({ expectedOrder: { id } }) => !queuedIds.has(id) && !serverRows.findEntity('orders', id))
      .flatMap((creation) => [creation, ...listBlockedMutations(creation, rejected)]);
  }

  function displayChanges(changedRows: ServerRow[], checkpoint: Checkpoint | null): void {
    const lastAppliedSequence = checkpoint?.lastAppliedSequence ?? 0;
    const mutations = queueStore.getState().overlay.filter(({ sequence }) => sequence > lastAppliedSequence);
    updateTables(changedRows.map(getEntityKey), listUnsentOrderMutations(), mutations);
    store.setState({ checkpoint });
  }

  function evictRows(window: OfflineWindow): ServerRow[] {
    const { overlay, rejected } = queueStore.getState();
    const rows = listEvictedRows(serverRows, window, [...overlay, ...rejected.map(({ mutation }) => mutation)]);
    rows.forEach(serverRows.removeRow);
    return rows;
  }

  function applyPull(pull: ReplicaContent & { isSnapshot: boolean }): { removedRowCount: number } {
    const previousCheckpoint = store.getState().checkpoint;
    const checkpoint = replaceEqualDeep(previousCheckpoint, pull.checkpoint);
    const replacedRows = pull.isSnapshot ? serverRows.listRows() : [];
    replacedRows.forEach(serverRows.removeRow);
    pull.rows.forEach(serverRows.setRow);
    const hasWindowChanged = !pull.isSnapshot && checkpoint.window !== previousCheckpoint?.window;
    const removedRows = hasWindowChanged ? evictRows(checkpoint.window) : replacedRows;

    displayChanges([...pull.rows, ...removedRows], checkpoint);
    return { removedRowCount: removedRows.length };
  }

  function hasDate(date: string): boolean {
    const { checkpoint } = store.getState();
    return checkpoint !== null && isDateInWindow(date, checkpoint.window);
  }

  queueStore.subscribe(() => displayChanges([], store.getState().checkpoint));
  displayChanges([], null);
  return { ...tables, store, serverRows, hasDate, applyPull };
}
