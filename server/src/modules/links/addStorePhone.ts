import { DomainError, type ErrorCode } from '@chanjang/core';

const LIMIT_ERROR_CODES: ErrorCode[] = ['rate_limited', 'link_order_limit', 'link_total_limit', 'ordering_paused'];

/** Adds the phone number to the error of a link limit, whose customer can still order by phone. */
export function addStorePhone(error: Error, storePhone: string | null | undefined): Error {
  if (!storePhone || !(error instanceof DomainError) || !LIMIT_ERROR_CODES.includes(error.code)) return error;
  return new DomainError(error.code, { ...error.details, storePhone });
}
