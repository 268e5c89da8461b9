import {
  describeError,
  describeIssue,
  DomainError,
  ERROR_DEFINITIONS,
  type ErrorResponse,
  type Locale,
} from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import type { App } from '../app';
import { isDatabaseUnavailable, isPrimaryKeyViolation } from '../database/errors';
import { negotiateLocale } from './locale';

const MAX_REPORTED_ISSUES = 10;

type RequestError = Error & { statusCode?: number; code?: string };

function toDomainError(error: RequestError, locale: Locale): DomainError {
  if (error instanceof DomainError) return error;
  if (error instanceof ZodError) {
    // The first option of a union is its usual form.
    const issues = error.issues
      .flatMap((issue) => (issue.code === 'invalid_union' ? (issue.errors[0] ?? issue) : issue))
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => ({ path: issue.path.join('.'), message: describeIssue(issue, locale) }));
    return new DomainError('invalid_input', { issues });
  }
  if (error.statusCode === 413) return new DomainError('too_large');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError('invalid_input', { issues: [{ path: '', message: error.message }] });
  }
  // Use cases treat a client-generated id of their own store as a repeat, so this id belongs to another store.
  if (isPrimaryKeyViolation(error)) return new DomainError('not_found');
  return new DomainError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error');
}

/** Fastify destroys a response stream whose client has disconnected, and reports the stream's close as an error. */
function isClientDisconnect(error: RequestError, reply: FastifyReply): boolean {
  return reply.raw.destroyed && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

/** Sets the status code of `reply`, logs an unexpected error and returns the localized response body. */
export function prepareErrorResponse(error: RequestError, reply: FastifyReply, locale: Locale): ErrorResponse {
  const { code, details } = toDomainError(error, locale);
  const { httpStatus } = ERROR_DEFINITIONS[code];
  if (httpStatus >= 500 && !isClientDisconnect(error, reply)) reply.log.error({ err: error }, 'request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(httpStatus);
  return { code, message: describeError({ code, details }, locale), details };
}

function sendError(error: RequestError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.send(prepareErrorResponse(error, reply, negotiateLocale(request, 'en')));
}

/** Reports a URL that the router cannot read. Such a request has no decorators, so no language is negotiated. */
export function sendUrlError(error: RequestError, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.send(prepareErrorResponse(error, reply, 'en'));
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new DomainError('not_found'), request, reply));
}
