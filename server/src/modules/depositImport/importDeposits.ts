import { createHmac, hash } from 'node:crypto';
import {
  assertOwner,
  DEPOSIT_ERROR_TEXTS,
  depositImportCountsSchema,
  type BankColumns,
  type DepositImportResult,
  type Locale,
  type Member,
} from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import type { RunFileTask } from '../files/fileWorker';
import { runStoreTransaction } from '../stores/storeTransaction';
import { runIdempotentWrite, type IdempotencyKey } from '../sync/idempotency';
import { listAssignedLayouts, saveAssignedLayout } from './assignedLayouts';
import { parseAlerts } from './parseAlerts';
import { serializeRecords } from './planImport';
import { loadStoredJson, saveRecords, type PlanWrites, type RecordBatch } from './saveRecords';
import type { ParsedBankFile } from './tasks';

const KEY_ID_LENGTH = 8;

export type ImportRequest = {
  dependencies: Dependencies;
  member: Member;
  locale: Locale;
  idempotencyKey: IdempotencyKey | null;
};

/** The key is not in the database, so a copy of the database does not reveal balances by trial. */
function deriveFingerprintKey({ dependencies, member }: ImportRequest): string {
  return createHmac('sha256', dependencies.config.authSecret).update(`deposits/${member.storeId}`).digest('hex');
}

function toBatch(request: ImportRequest, parsed: ParsedBankFile): RecordBatch {
  const fingerprintKeyId = hash('sha256', deriveFingerprintKey(request)).slice(0, KEY_ID_LENGTH);
  return { ...parsed, fingerprintKeyId, headerHash: parsed.assignment?.headerHash };
}

async function saveImport(
  request: ImportRequest,
  parsed: ParsedBankFile,
  planWrites?: PlanWrites,
): Promise<DepositImportResult> {
  const { dependencies, member, locale, idempotencyKey } = request;
  const { unreadTexts, unreadCount, assignment } = parsed;

  const { counts } = await runStoreTransaction(dependencies, member.storeId, (context) =>
    runIdempotentWrite(context, idempotencyKey, async () => {
      if (assignment) await saveAssignedLayout(context, assignment);
      return { entityId: member.storeId, counts: await saveRecords(context, toBatch(request, parsed), planWrites) };
    }),
  );
  return {
    ...depositImportCountsSchema.parse(counts),
    errors: unreadTexts.map((unreadText) => ({ ...unreadText, message: DEPOSIT_ERROR_TEXTS[unreadText.code][locale] })),
    errorCount: unreadCount,
    assignedTable: assignment && { headers: assignment.headers, columns: assignment.columns },
  };
}

/** A paste is short, so it is planned on the event loop and never waits for another store's file. */
export function importAlerts(request: ImportRequest, text: string): Promise<DepositImportResult> {
  const now = request.dependencies.clock.now().toISOString();
  return saveImport(request, serializeRecords(parseAlerts(text, now, deriveFingerprintKey(request)), 'alerts'));
}

/** The import is planned before the store is locked, and again under the lock only if a deposit changed meanwhile. */
export async function importBankFile(
  request: ImportRequest,
  runTask: RunFileTask,
  { columns, ...file }: { content: Buffer; password?: string; columns?: BankColumns },
): Promise<DepositImportResult> {
  const { dependencies, member } = request;
  if (columns) assertOwner(member);
  const storedLayouts = await listAssignedLayouts(dependencies.database, member.storeId);
  const input = { file, columns, storedLayouts, fingerprintKey: deriveFingerprintKey(request) };
  const parsed = await runTask({ name: 'parseBankFile', input });

  const { source, recordsJson } = parsed;
  const planInWorker: PlanWrites = (storedJson) =>
    runTask({ name: 'planDepositImport', input: { source, recordsJson, storedJson } });
  const plannedJson = await loadStoredJson(dependencies.database, member.storeId, toBatch(request, parsed));
  const writes = await planInWorker(plannedJson);
  return saveImport(request, parsed, async (storedJson) =>
    storedJson === plannedJson ? writes : planInWorker(storedJson),
  );
}
