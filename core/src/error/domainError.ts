import type { Locale } from '../locale/locale';
import { ERROR_DEFINITIONS, type ErrorCode, type ErrorDetails } from './errorDefinitions';

export type ErrorResponse = { code: ErrorCode; message: string; details: ErrorDetails };

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && code in ERROR_DEFINITIONS;
}

export function describeError(error: Pick<ErrorResponse, 'code' | 'details'>, locale: Locale): string {
  return ERROR_DEFINITIONS[error.code].getText(error.details)[locale];
}

/** An expected rejection. The server sends it as an ErrorResponse; the phone shows it with describeError. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(describeError({ code, details }, 'en'));
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}

export function createRateLimitError(retryAfterMs: number): DomainError {
  return new DomainError('rate_limited', { retryAfterSeconds: Math.ceil(retryAfterMs / 1000) });
}
