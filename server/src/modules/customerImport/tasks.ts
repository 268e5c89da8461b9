import type { Customer, ImportAnswer, ImportCounts, ImportOptions, Locale } from '@chanjang/core';
import { toJsonBatches, type JsonBatches } from '../files/jsonBatches';
import { readTable, type TableFile } from '../files/readTable';
import { assignColumns } from './assignColumns';
import { buildReport, countChanges, type ParsedFile } from './buildReport';
import { findHeader } from './findHeader';
import { parseRows } from './parseRows';
import { planImport, type ImportPlan } from './planImport';
import { rejectDuplicateRows } from './rejectDuplicateRows';
import { resolveRows } from './resolveRows';
import { listStoredCustomers, type Snapshot } from './snapshot';

type ParseInput = { file: TableFile; options: ImportOptions; storeLocale: Locale };

/** Returns a ParsedFile as JSON. */
export async function parseCustomerFile({ file, options, storeLocale }: ParseInput): Promise<string> {
  const table = await readTable(file, (previews) => findHeader(previews, options.hasHeader));
  const columns = assignColumns(table, options.columns);
  const parsedRows = rejectDuplicateRows(parseRows(table, columns, storeLocale));
  return JSON.stringify({ ...parsedRows, columns, ignoredSheets: table.ignoredSheets } satisfies ParsedFile);
}

/** recordedCounts are those of an earlier request with the same idempotency key. */
type PlanInput = {
  parsedFileJson: string;
  snapshot: Snapshot;
  answers?: ImportAnswer[];
  locale: Locale;
  recordedCounts?: ImportCounts;
};

export type ImportWrites = { customers: JsonBatches; records: JsonBatches };
export type SerializedPlan = { counts: ImportCounts; writes: ImportWrites; reportJson: string };

/** Several rows can change one customer. The last has its final values, and any of them its opening balance. */
function serializeWrites({ changes, records }: ImportPlan): ImportWrites {
  const rowsById = new Map<string, Partial<Customer> & { openingBalance: number }>();
  for (const change of changes) {
    const { id, name, phone, otherPhones, aliases, region, address, note } = change.customer;
    const openingBalance = (rowsById.get(id)?.openingBalance ?? 0) + change.openingBalance;
    rowsById.set(id, { id, name, phone, otherPhones, aliases, region, address, note, openingBalance });
  }
  return { customers: toJsonBatches([...rowsById.values()]), records: toJsonBatches(records) };
}

export async function planCustomerImport(input: PlanInput): Promise<SerializedPlan> {
  const { snapshot, answers = [], locale, recordedCounts } = input;
  const file: ParsedFile = JSON.parse(input.parsedFileJson);
  const customers = listStoredCustomers(snapshot);
  const rows = resolveRows(snapshot.store.id, file.rows, customers, answers);
  const plan = planImport(rows, snapshot.store, customers);
  const reportedPlan = recordedCounts ? { ...plan, changes: [], skippedBalances: [] } : plan;
  return {
    counts: countChanges(plan),
    writes: serializeWrites(plan),
    reportJson: JSON.stringify({ ...buildReport(file, rows, reportedPlan, locale), ...recordedCounts }),
  };
}
