import {
  importResultSchema,
  LIMITS,
  type ImportedRow,
  type ImportResult,
  type Locale,
  type Member,
  type Store,
} from '@chanjang/core';
import type { Executor } from '../../database/connection';
import { readSnapshot } from '../../database/readSnapshot';
import type { Dependencies } from '../../dependencies';
import { selectCustomers } from '../customers/queries';
import { getStore } from '../stores/queries';
import { runStoreTransaction } from '../stores/storeTransaction';
import { runIdempotentWrite, type IdempotencyKey } from '../sync/idempotency';
import { parseRows, type ImportRow, type ParsedRows } from './parseRows';
import { planImport, type ImportPlan, type PlannedChange } from './planImport';
import { listCustomerIdsWithLedger, saveChanges } from './queries';
import { readTable } from './readTable';
import type { Table } from './table';

type ImportOptions = { content: Buffer; isDryRun: boolean; locale: Locale; idempotencyKey: IdempotencyKey | null };

/** The fields that the idempotency record of an import keeps. */
const countsSchema = importResultSchema.pick({
  createdCount: true,
  updatedCount: true,
  unchangedCount: true,
  openingBalanceTotal: true,
});

async function loadPlan(executor: Executor, store: Store, rows: ImportRow[]): Promise<ImportPlan> {
  const customers = await selectCustomers(executor, store.id).where('status', '=', 'active').execute();
  const customerIdsWithLedger = await listCustomerIdsWithLedger(executor, store.id);
  return planImport(rows, { store, customers, customerIdsWithLedger });
}

function listPreviewRows(changes: PlannedChange[]): ImportedRow[] {
  return changes.slice(0, LIMITS.pageSize).map(({ rowNumber, customer, openingBalance }) => {
    const { name, phone, address } = customer;
    return { rowNumber, name, phone, address, openingBalance };
  });
}

function sortByRowNumber<Row extends { rowNumber: number }>(rows: Row[]): Row[] {
  return [...rows].sort((left, right) => left.rowNumber - right.rowNumber);
}

function buildResult(table: Table, { rows, refusedRows }: ParsedRows, plan: ImportPlan, locale: Locale): ImportResult {
  const creations = sortByRowNumber(plan.changes.filter((change) => change.isNew));
  const updates = sortByRowNumber(plan.changes.filter((change) => !change.isNew));
  return {
    createdCount: creations.length,
    updatedCount: updates.length,
    unchangedCount: rows.length - plan.changes.length - plan.refusedRows.length,
    openingBalanceTotal: plan.changes.reduce((sum, change) => sum + change.openingBalance, 0),
    createdRows: listPreviewRows(creations),
    updatedRows: listPreviewRows(updates),
    errors: sortByRowNumber([...refusedRows, ...plan.refusedRows]).map(({ rowNumber, name, refusal }) => ({
      rowNumber,
      name,
      code: refusal.code,
      message: refusal.text[locale],
    })),
    skippedBalances: sortByRowNumber(plan.skippedBalances),
    recognizedColumns: table.header.columns.map(({ header, field }) => ({ header, field })),
    ignoredColumns: table.header.ignoredColumns,
    ignoredSheets: table.ignoredSheets,
  };
}

/** The file is parsed before the store is locked. A repeated idempotencyKey returns the counts of the first import. */
export async function importCustomers(
  dependencies: Dependencies,
  { storeId, userId }: Member,
  { content, isDryRun, locale, idempotencyKey }: ImportOptions,
): Promise<ImportResult> {
  const table = await readTable(content);
  const parsedRows = await parseRows(table);

  if (isDryRun) {
    const plan = await readSnapshot(dependencies.database, async (executor) =>
      loadPlan(executor, await getStore(executor, storeId), parsedRows.rows),
    );
    return buildResult(table, parsedRows, plan, locale);
  }

  return runStoreTransaction(dependencies, storeId, async (context) => {
    const plan = await loadPlan(context.transaction, context.store, parsedRows.rows);
    const { counts, isRepeat } = await runIdempotentWrite(context, idempotencyKey, async () => {
      await saveChanges(context, plan.changes, { by: userId, at: context.now.toISOString() });
      return { entityId: storeId, counts: countsSchema.parse(buildResult(table, parsedRows, plan, locale)) };
    });
    const savedPlan = isRepeat ? { ...plan, changes: [], skippedBalances: [] } : plan;
    return { ...buildResult(table, parsedRows, savedPlan, locale), ...counts };
  });
}
