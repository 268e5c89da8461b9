import { describeError, isErrorCode, type ErrorDetails, type Locale } from '@chanjang/core';
import { z } from 'zod';

/** `code` is any string, since a newer server can send a code that this version of the app does not know. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.custom<ErrorDetails>().default({}),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export function describeErrorBody({ code, details, message }: ErrorBody, locale: Locale): string {
  return isErrorCode(code) ? describeError({ code, details }, locale) : message;
}

/** The server answered with an error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(status: number, { code, message, details }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No response came from the server: no connection, a timeout, or a page from a proxy or captive portal. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}
