import {
  buildMissingOrderConflict,
  hasNewCustomerAction,
  isDateInWindow,
  type ChangePage,
  type Mutation,
  type Order,
} from '@chanjang/core';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServerClock } from '@/lib/clock/serverClock';
import { logStorageError } from '@/lib/storage/keyValueStorage';

import type { ChangeQuery } from './api';
import type { MutationQueue } from './createMutationQueue';
import { dismissReturnedOrders, listMissingOrders } from './missingOrders';
import type { Replica } from './replica/createReplica';
import { compareOrders } from './replica/entityTables';
import type { ReplicaStorage } from './replica/openReplicaStorage';
import { listPageRows, type ServerRow } from './replica/serverRows';

const SLOW_PULL_MS = 500;

type PullerOptions = {
  fetchChanges: (query: ChangeQuery) => Promise<ChangePage>;
  clock: ServerClock;
  queue: MutationQueue;
  replica: Replica;
  storage: ReplicaStorage;
};

type PullState = {
  /** True while a pull has taken longer than SLOW_PULL_MS, so that a quick one renders nothing. */
  isSlow: boolean;
  /** The first failure since the last successful pull. */
  error: Error | null;
  /** The orders of any date that the last pull added, except this device's. The first pull after a start has none. */
  newOrders: Order[];
  /** The orders on this device that the last pull found changed or cancelled by their customers. */
  customerUpdatedOrders: Order[];
};

export type Puller = {
  store: StoreApi<PullState>;
  /**
   * Resolves when a pull that started after the call has ended, also with an error. Calls during a pull share the next
   * one. `date` adds a date before the offline window.
   */
  pullChanges: (date?: string) => Promise<void>;
  close: () => void;
};

/** The earlier versions of such a row must leave the device's storage. */
function isRemoval(row: ServerRow): boolean {
  return row.type === 'customers' ? row.fields.status !== 'active' : 'isDeleted' in row.fields && row.fields.isDeleted;
}

/** Returns the only writer of the replica's server rows. */
export function createPuller({ fetchChanges, clock, queue, replica, storage }: PullerOptions): Puller {
  const store = createStore<PullState>(() => ({
    isSlow: false,
    error: null,
    newOrders: [],
    customerUpdatedOrders: [],
  }));
  const runSerially = pLimit(1);
  const requestedDates = new Set<string>();
  let nextPull: Promise<void> | null = null;
  /** The pages that are not displayed yet. After a failure, the next pull continues from the last of them. */
  let pages: ChangePage[] = [];
  let previousPullTime: string | null = null;
  let isClosed = false;

  /** Resolves to the last page. */
  async function downloadPages(): Promise<ChangePage> {
    const previousPage = pages.at(-1);
    const [date] = previousPage?.hasMore ? [] : requestedDates;
    if (date) requestedDates.delete(date);
    const page = await fetchChanges({ cursor: (previousPage ?? replica.store.getState().checkpoint)?.cursor, date });
    if (isClosed) throw new Error('The puller was closed during a pull.');

    clock.setServerTime(page.serverTime);
    pages = page.isReset ? [page] : [...pages, page];
    return page.hasMore || requestedDates.size > 0 ? downloadPages() : page;
  }

  function isSnapshot(): boolean {
    return pages.some((page) => page.isReset) || !replica.store.getState().checkpoint?.cursor;
  }

  /** An order before the window is missing only if its own date lacks it, so such dates are downloaded too. */
  async function downloadPull(appliedMutations: Mutation[]): Promise<{ lastPage: ChangePage; missingOrders: Order[] }> {
    const findMissingOrders = (): Order[] =>
      listMissingOrders({ replica, queue, pages, isSnapshot: isSnapshot(), appliedMutations });
    let lastPage = await downloadPages();
    for (const { businessDate } of findMissingOrders()) {
      if (!isDateInWindow(businessDate, lastPage.window)) requestedDates.add(businessDate);
    }
    if (requestedDates.size > 0) lastPage = await downloadPages();
    return { lastPage, missingOrders: findMissingOrders() };
  }

  /** An older order also arrives when it changes or its date is added. */
  function isNewOrder({ id, businessDate, createdAt }: Order): boolean {
    if (previousPullTime === null || replica.orders.find(id)) return false;
    return replica.hasDate(businessDate) || createdAt > previousPullTime;
  }

  function isCustomerUpdate(order: Order): boolean {
    const displayedOrder = replica.orders.find(order.id);
    return displayedOrder !== undefined && hasNewCustomerAction(displayedOrder, order);
  }

  function listPulledOrders(isIncluded: (order: Order) => boolean): Order[] {
    const orders = pages.flatMap((page) => page.orders).filter(isIncluded);
    return [...new Map(orders.map((order) => [order.id, order])).values()].sort(compareOrders);
  }

  async function runPull(): Promise<void> {
    // The server acknowledged these before the pull began, so the pull includes them unless a restore has undone them.
    const appliedMutations = queue.listAppliedMutations();
    const { lastPage, missingOrders } = await downloadPull(appliedMutations);
    // The replica holds the only copy of these orders, so their conflicts are stored first.
    await queue.addConflicts(missingOrders.map(buildMissingOrderConflict));
    dismissReturnedOrders(queue, pages);

    const { cursor, window, lastAppliedSequence, serverTime } = lastPage;
    const pull = { checkpoint: { cursor, window, lastAppliedSequence }, rows: listPageRows(pages) };
    const newOrders = listPulledOrders(isNewOrder);
    const customerUpdatedOrders = listPulledOrders(isCustomerUpdate);
    const { removedRowCount } = replica.applyPull({ ...pull, isSnapshot: isSnapshot() });
    pages = [];
    previousPullTime = serverTime;
    store.setState({ isSlow: false, error: null, newOrders, customerUpdatedOrders });

    const saveOptions = {
      serverRows: replica.serverRows,
      isCompacting: removedRowCount > 0 || pull.rows.some(isRemoval),
    };
    await storage
      .savePull({ ...pull, clockCorrection: clock.store.getState() }, saveOptions)
      .then(() => queue.settleAppliedMutations(appliedMutations, lastAppliedSequence), logStorageError);
  }

  async function startNextPull(): Promise<void> {
    nextPull = null;
    if (isClosed) return;
    const cancelSlowTimer = clock.startTimer(() => store.setState({ isSlow: true }), SLOW_PULL_MS);
    await runPull().catch((error: Error) => store.setState((state) => ({ error: state.error ?? error })));
    cancelSlowTimer();
    store.setState({ isSlow: false });
  }

  function pullChanges(date?: string): Promise<void> {
    if (date !== undefined && !replica.hasDate(date)) requestedDates.add(date);
    nextPull ??= runSerially(startNextPull);
    return nextPull;
  }

  function closePuller(): void {
    isClosed = true;
    storage.close();
  }

  return { store, pullChanges, close: closePuller };
}
