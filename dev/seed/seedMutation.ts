import type { Member } from '@chanjang/core';
import type { Database } from '@chanjang/server/src/database/connection';
import { runStoreTransaction } from '@chanjang/server/src/modules/stores/storeTransaction';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';

/** Runs use cases as `member` at the time `now`, so that seeded data obeys the same rules as real data. */
export function runSeedMutation<Result>(
  database: Database,
  member: Member,
  now: Date,
  write: (context: MutationContext) => Promise<Result>,
): Promise<Result> {
  return runStoreTransaction({ database, clock: { now: () => now } }, member.storeId, (context) =>
    write({ ...context, member, mutationId: null, isSavedOffline: false, isQueued: false }),
  );
}
