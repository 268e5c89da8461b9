import { DomainError, LIMITS, SYNC_HEADERS, type ImportOptions, type ImportResult } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

import type { PickedFile } from '@/lib/services/types';

/** Covers 5 MB on a slow mobile connection, and saving 50,000 rows. */
export const UPLOAD_TIMEOUT_MS = 180_000;

/** A retry after a lost response repeats idempotencyKey, and so receives the counts of the first attempt. */
export type CustomerUpload = { file: PickedFile; options: ImportOptions; idempotencyKey: string };

export async function uploadCustomerFile(
  apiClient: AxiosInstance,
  { file: { byteCount = 0, formValue }, options, idempotencyKey }: CustomerUpload,
  params: { dryRun: boolean },
): Promise<ImportResult> {
  if (byteCount > LIMITS.importFileBytes) throw new DomainError('import_file_too_large');
  const form = { options: JSON.stringify(options), file: formValue };
  const config = { params, headers: { [SYNC_HEADERS.idempotencyKey]: idempotencyKey }, timeout: UPLOAD_TIMEOUT_MS };
  return (await apiClient.postForm<ImportResult>('/customers/import', form, config)).data;
}
