import { setTimeout as sleep } from 'node:timers/promises';
import { DomainError, type ChangeEvent, type Store } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { createRevisionPlugin } from '../../database/revisionPlugin';
import type { Dependencies } from '../../dependencies';
import { QUEUE_TIMEOUT_MS } from '../../limitByKey';
import { notifyChanges } from '../events/notifyChanges';
import { getStore, tryLockStore } from './queries';

const LOCK_RETRY_DELAY_MS = 25;

export type StoreContext = {
  transaction: Executor;
  store: Store;
  /** Increases in commit order. */
  revision: number;
  /** Read after the lock was acquired. */
  now: Date;
  /** Sends `event` to the devices of the store when the transaction commits. */
  publishChange: (event: ChangeEvent) => void;
};

type StoreDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Returns null, without calling `write`, if another process has the lock. */
function tryStoreTransaction<Result>(
  { database, clock }: StoreDependencies,
  storeId: string,
  write: (context: StoreContext) => Promise<Result>,
): Promise<{ result: Result } | null> {
  return database.transaction().execute(async (transaction) => {
    const lockedStore = await tryLockStore(transaction, storeId);
    if (!lockedStore) {
      // Throws 'not_found' if the store has been deleted.
      await getStore(transaction, storeId);
      return null;
    }

    const { revision, ...store } = lockedStore;
    const events: ChangeEvent[] = [];
    const result = await write({
      transaction: transaction.withPlugin(createRevisionPlugin(revision)),
      store,
      revision,
      now: clock.now(),
      publishChange: (event) => events.push(event),
    });
    await notifyChanges(transaction, storeId, events);
    return { result };
  });
}

/**
 * Runs `write` in a transaction that first locks the store row. Every write to the data of a store goes through here,
 * so the writes of one store are serial: what `write` reads cannot change before it commits, and it cannot deadlock.
 * A write holds no connection while it waits for the lock, and rejects with 'service_unavailable' on a timeout.
 */
export function runStoreTransaction<Result>(
  dependencies: StoreDependencies,
  storeId: string,
  write: (context: StoreContext) => Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + QUEUE_TIMEOUT_MS;
  return dependencies.database.queueStoreWrite(storeId, async () => {
    while (performance.now() < deadline) {
      const attempt = await tryStoreTransaction(dependencies, storeId, write);
      if (attempt) return attempt.result;
      await sleep(LOCK_RETRY_DELAY_MS);
    }
    throw new DomainError('service_unavailable');
  });
}
