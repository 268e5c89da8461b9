import {
  DomainError,
  LIMITS,
  type AllocationRequest,
  type BankColumns,
  type DepositChoices,
  type DepositConfirmation,
  type DepositImportResult,
  type DepositList,
  type DepositStatus,
  type DepositSummary,
  type IgnoreScope,
} from '@chanjang/core';
import type { AxiosInstance } from 'axios';

import { UPLOAD_TIMEOUT_MS } from '@/lib/customerImport/api';
import type { PickedFile } from '@/lib/services/types';

/** One request can pay hundreds of orders. */
const ALLOCATION_CONFIG = { timeout: 60_000 };

export type BankUpload = { file: PickedFile; password?: string; columns?: BankColumns };

export async function fetchDeposits(
  apiClient: AxiosInstance,
  params: { status: DepositStatus; cursor?: string },
): Promise<DepositList> {
  return (await apiClient.get<DepositList>('/deposits', { params })).data;
}

export async function fetchDepositSummary(apiClient: AxiosInstance): Promise<DepositSummary> {
  return (await apiClient.get<DepositSummary>('/deposits/summary')).data;
}

export async function fetchDepositChoices(
  apiClient: AxiosInstance,
  depositId: string,
  customerId: string | undefined,
): Promise<DepositChoices> {
  return (await apiClient.get<DepositChoices>(`/deposits/${depositId}/choices`, { params: { customerId } })).data;
}

export async function uploadBankFile(
  apiClient: AxiosInstance,
  { file: { byteCount = 0, formValue }, password, columns }: BankUpload,
): Promise<DepositImportResult> {
  if (byteCount > LIMITS.importFileBytes) throw new DomainError('import_file_too_large');
  const form = { password, columns: JSON.stringify(columns), file: formValue };
  return (await apiClient.postForm<DepositImportResult>('/deposits/import', form, { timeout: UPLOAD_TIMEOUT_MS })).data;
}

export async function sendAlerts(apiClient: AxiosInstance, text: string): Promise<DepositImportResult> {
  return (await apiClient.post<DepositImportResult>('/deposits/import-text', { text })).data;
}

/** Returns the number of depositIds that are matched afterwards. */
export async function confirmDeposits(apiClient: AxiosInstance, depositIds: string[]): Promise<number> {
  let matchedCount = 0;
  for (let start = 0; start < depositIds.length; start += LIMITS.depositsPerConfirmation) {
    const body = { depositIds: depositIds.slice(start, start + LIMITS.depositsPerConfirmation) };
    const response = await apiClient.post<DepositConfirmation>('/deposits/confirm', body, ALLOCATION_CONFIG);
    matchedCount += response.data.matchedCount;
  }
  return matchedCount;
}

export async function allocateDeposit(
  apiClient: AxiosInstance,
  depositId: string,
  { orders, topUp }: AllocationRequest,
): Promise<void> {
  await apiClient.post(`/deposits/${depositId}/allocations`, { orders, topUp }, ALLOCATION_CONFIG);
}

export async function undoAllocations(apiClient: AxiosInstance, depositId: string): Promise<void> {
  await apiClient.delete(`/deposits/${depositId}/allocations`, ALLOCATION_CONFIG);
}

export async function ignoreDeposit(apiClient: AxiosInstance, depositId: string, scope: IgnoreScope): Promise<void> {
  await apiClient.put(`/deposits/${depositId}/ignored`, { scope });
}

export async function restoreDeposit(apiClient: AxiosInstance, depositId: string): Promise<void> {
  await apiClient.delete(`/deposits/${depositId}/ignored`);
}
