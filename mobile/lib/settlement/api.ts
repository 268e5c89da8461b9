import { XLSX_MIME_TYPE, type DateRange, type Settlement } from '@chanjang/core';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { Buffer } from 'buffer';

const EXPORT_TIMEOUT_MS = 180_000;

export async function fetchSettlement(apiClient: AxiosInstance, range: DateRange): Promise<Settlement> {
  return (await apiClient.get<Settlement>('/settlement', { params: range })).data;
}

/** Returns the bytes of an .xlsx file. */
export async function fetchSettlementExport(
  apiClient: AxiosInstance,
  range: DateRange,
  options: Pick<AxiosRequestConfig, 'signal' | 'onDownloadProgress'>,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await apiClient.get<ArrayBuffer>('/settlement/export', {
    ...options,
    params: range,
    timeout: EXPORT_TIMEOUT_MS,
    responseType: 'arraybuffer',
    // An error response is JSON.
    transformResponse: (body: ArrayBuffer, headers) =>
      headers['content-type'] === XLSX_MIME_TYPE ? body : JSON.parse(Buffer.from(body).toString()),
  });
  return new Uint8Array(data);
}
