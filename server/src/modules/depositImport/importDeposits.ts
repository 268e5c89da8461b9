import { createHmac, hash } from 'node:crypto';
import {
  assertOwner,
  DEPOSIT_ERROR_TEXTS,
  depositImportCountsSchema,
  LIMITS,
  type BankColumns,
  type DepositImportResult,
  type Locale,
  type Member,
} from '@chanjang/core';
import type { Dependencies } from '../../dependencies';
import type { FileWorker } from '../files/fileWorker';
import { runStoreTransaction } from '../stores/storeTransaction';
import { runIdempotentWrite, type IdempotencyKey } from '../sync/idempotency';
import { listAssignedLayouts, saveAssignedLayout } from './assignedLayouts';
import type { RecordSource } from './pairRecords';
import { parseAlerts } from './parseAlerts';
import { saveRecords } from './saveRecords';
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

async function saveImport(
  request: ImportRequest,
  source: RecordSource,
  { records, unreadTexts, assignment }: ParsedBankFile,
): Promise<DepositImportResult> {
  const { dependencies, member, locale, idempotencyKey } = request;
  const fingerprintKeyId = hash('sha256', deriveFingerprintKey(request)).slice(0, KEY_ID_LENGTH);
  const batch = { records, source, fingerprintKeyId, headerHash: assignment?.headerHash };

  const { counts } = await runStoreTransaction(dependencies, member.storeId, (context) =>
    runIdempotentWrite(context, idempotencyKey, async () => {
      if (assignment) await saveAssignedLayout(context, assignment);
      return { entityId: member.storeId, counts: await saveRecords(context, batch) };
    }),
  );
  const errors = unreadTexts
    .slice(0, LIMITS.pageSize)
    .map((unreadText) => ({ ...unreadText, message: DEPOSIT_ERROR_TEXTS[unreadText.code][locale] }));
  return {
    ...depositImportCountsSchema.parse(counts),
    errors,
    errorCount: unreadTexts.length,
    assignedTable: assignment && { headers: assignment.headers, columns: assignment.columns },
  };
}

export function importAlerts(request: ImportRequest, text: string): Promise<DepositImportResult> {
  const now = request.dependencies.clock.now().toISOString();
  return saveImport(request, 'alerts', parseAlerts(text, now, deriveFingerprintKey(request)));
}

export async function importBankFile(
  request: ImportRequest,
  fileWorker: FileWorker,
  { columns, ...file }: { content: Buffer; password?: string; columns?: BankColumns },
): Promise<DepositImportResult> {
  const { dependencies, member } = request;
  if (columns) assertOwner(member);
  const storedLayouts = await listAssignedLayouts(dependencies.database, member.storeId);
  const input = { file, columns, storedLayouts, fingerprintKey: deriveFingerprintKey(request) };
  const parsedJson = await fileWorker.processFile(file.content, (runTask) => runTask({ name: 'parseBankFile', input }));
  return saveImport(request, 'file', JSON.parse(parsedJson));
}
