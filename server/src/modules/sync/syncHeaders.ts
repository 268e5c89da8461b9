import { hash } from 'node:crypto';
import { idSchema, SYNC_HEADERS } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { IdempotencyKey } from './idempotency';

const idempotencyKeySchema = z
  .string()
  .max(255)
  .regex(/^[\x20-\x7E]+$/);

const syncHeadersSchema = z.object({
  [SYNC_HEADERS.idempotencyKey]: idempotencyKeySchema.optional(),
  [SYNC_HEADERS.deviceId]: idSchema.optional(),
  [SYNC_HEADERS.sequence]: z.coerce.number().int().positive().optional(),
  [SYNC_HEADERS.savedOffline]: z.stringbool().default(false),
});

type SyncHeaders = { key?: string; deviceId?: string; sequence?: number; isSavedOffline: boolean };

export function readSyncHeaders(request: FastifyRequest): SyncHeaders {
  const headers = syncHeadersSchema.parse(request.headers, { reportInput: true });
  return {
    key: headers[SYNC_HEADERS.idempotencyKey],
    deviceId: headers[SYNC_HEADERS.deviceId],
    sequence: headers[SYNC_HEADERS.sequence],
    isSavedOffline: headers[SYNC_HEADERS.savedOffline],
  };
}

/** `content` is any JSON value that identifies the request. Only its hash is stored. */
export function createIdempotencyKey(key: string, content: unknown): IdempotencyKey {
  return { key, requestHash: hash('sha256', JSON.stringify(content), 'base64url') };
}

/** Pass `body` for an upload, whose content is not in request.body. */
export function readIdempotencyKey(request: FastifyRequest, body: unknown = request.body): IdempotencyKey | null {
  const { key } = readSyncHeaders(request);
  return key === undefined ? null : createIdempotencyKey(key, [request.method, request.url, body]);
}
