import { importCountsSchema, type ImportCounts, type ImportOptions, type Locale, type Member } from '@chanjang/core';
import { readSnapshot } from '../../database/readSnapshot';
import type { Dependencies } from '../../dependencies';
import type { RunFileTask } from '../files/fileWorker';
import type { TableFile } from '../files/readTable';
import { getStore } from '../stores/queries';
import { runStoreTransaction } from '../stores/storeTransaction';
import { runIdempotentWrite, type IdempotencyKey } from '../sync/idempotency';
import { isSnapshotCurrent, loadSnapshot } from './loadSnapshot';
import { saveImport } from './saveImport';
import type { Snapshot } from './snapshot';
import type { SerializedPlan } from './tasks';

type ImportRequest = {
  member: Member;
  file: TableFile;
  options: ImportOptions;
  isDryRun: boolean;
  locale: Locale;
  idempotencyKey: IdempotencyKey | null;
};

/**
 * Returns the ImportResult as JSON. The import is planned before the store is locked, and again under the lock only if
 * a customer changed meanwhile. A repeated idempotencyKey returns the counts of the first import.
 */
export async function importCustomers(
  dependencies: Dependencies,
  runTask: RunFileTask,
  { member: { storeId, userId }, file, options, isDryRun, locale, idempotencyKey }: ImportRequest,
): Promise<string> {
  const { locale: storeLocale } = await getStore(dependencies.database, storeId);
  const parsedFileJson = await runTask({ name: 'parseCustomerFile', input: { file, options, storeLocale } });

  function planFrom(snapshot: Snapshot, recordedCounts?: ImportCounts): Promise<SerializedPlan> {
    const input = { parsedFileJson, snapshot, answers: options.answers, locale, recordedCounts };
    return runTask({ name: 'planCustomerImport', input });
  }

  const snapshot = await readSnapshot(dependencies.database, (executor) => loadSnapshot(executor, storeId));
  let plan = await planFrom(snapshot);
  if (isDryRun) return plan.reportJson;

  const { counts, isRepeat } = await runStoreTransaction(dependencies, storeId, (context) =>
    runIdempotentWrite(context, idempotencyKey, async () => {
      if (!(await isSnapshotCurrent(context, snapshot))) {
        plan = await planFrom(await loadSnapshot(context.transaction, storeId));
      }
      await saveImport(context, plan.writes, { by: userId, at: context.now.toISOString() });
      return { entityId: storeId, counts: plan.counts };
    }),
  );
  if (isRepeat) plan = await planFrom(snapshot, importCountsSchema.parse(counts));
  return plan.reportJson;
}
