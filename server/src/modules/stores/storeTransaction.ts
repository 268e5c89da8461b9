import type { ChangeEvent, Store } from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { createRevisionPlugin } from '../../database/revisionPlugin';
import type { Dependencies } from '../../dependencies';
import { notifyChanges } from '../events/notifyChanges';
import { lockStore } from './queries';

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

/**
 * Runs `write` in a transaction that first locks the store row. Every write to the data of a store goes through here,
 * so the writes of one store are serial: what `write` reads cannot change before it commits, and it cannot deadlock.
 */
export function runStoreTransaction<Result>(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  storeId: string,
  write: (context: StoreContext) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const { revision, ...store } = await lockStore(transaction, storeId);
    const events: ChangeEvent[] = [];
    const result = await write({
      transaction: transaction.withPlugin(createRevisionPlugin(revision)),
      store,
      revision,
      now: clock.now(),
      publishChange: (event) => events.push(event),
    });
    await notifyChanges(transaction, storeId, events);
    return result;
  });
}
