import { DomainError, LIMITS, type ErrorCode } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getSession } from '../../plugins/authentication';

/** An upload counts while its content is in memory: from its first byte until it has been processed. */
const MAX_UPLOADS_PER_ACCOUNT = 3;
const MAX_UPLOADS_PER_PROCESS = 30;

const MAX_FIELD_COUNT = 5;

export type SizeLimit = { byteCount: number; errorCode: ErrorCode };

export const TABLE_SIZE_LIMIT: SizeLimit = { byteCount: LIMITS.importFileBytes, errorCode: 'import_file_too_large' };

/** `fields` holds the multipart fields other than the file. */
export type Upload = { content: Buffer; fields: Record<string, unknown> };

/** A field that holds JSON. @fastify/multipart has already parsed it if its part has the type application/json. */
export const jsonFieldSchema = z.unknown().transform((value, context): unknown => {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    context.addIssue({ code: 'custom' });
    return z.NEVER;
  }
});

/** Reads the file of a multipart request and passes it to `process`. The route's scope registers @fastify/multipart. */
export type ReceiveUpload = <Result>(
  request: FastifyRequest,
  sizeLimit: SizeLimit,
  process: (upload: Upload) => Promise<Result>,
) => Promise<Result>;

async function readUpload(request: FastifyRequest, { byteCount, errorCode }: SizeLimit): Promise<Upload> {
  if (Number(request.headers['content-length']) > byteCount + LIMITS.bodyBytes) throw new DomainError(errorCode);

  const limits = { files: 1, fileSize: byteCount, fields: MAX_FIELD_COUNT, fieldSize: LIMITS.bodyBytes };
  const fields: Upload['fields'] = {};
  let content: Buffer | undefined;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') content = await part.toBuffer();
      else fields[part.fieldname] = part.value;
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new DomainError(isTooLarge ? errorCode : 'import_file_missing');
  }
  if (!content) throw new DomainError('import_file_missing');
  return { content, fields };
}

/** The returned function rejects an upload beyond the limits with too_many_uploads, before its body is read. */
export function createUploadReceiver(): ReceiveUpload {
  const activeUploads = new Set<{ userId: string }>();

  return async (request, sizeLimit, process) => {
    const upload = { userId: getSession(request).user.id };
    const accountUploadCount = [...activeUploads].filter(({ userId }) => userId === upload.userId).length;
    if (accountUploadCount >= MAX_UPLOADS_PER_ACCOUNT || activeUploads.size >= MAX_UPLOADS_PER_PROCESS) {
      throw new DomainError('too_many_uploads');
    }

    activeUploads.add(upload);
    try {
      return await process(await readUpload(request, sizeLimit));
    } finally {
      activeUploads.delete(upload);
    }
  };
}
