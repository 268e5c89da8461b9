import { hash } from 'node:crypto';
import { DomainError, importResultSchema, LIMITS } from '@chanjang/core';
import fastifyMultipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { negotiateLocale } from '../../plugins/locale';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { importCustomers } from './importCustomers';

/** Strict, so that a misspelled dryRun is refused instead of saving the file. */
const importQuerySchema = z.strictObject({
  dryRun: z.stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] }).default(false),
});

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > LIMITS.importFileBytes + LIMITS.bodyBytes) throw new DomainError('import_file_too_large');

  const upload = request.isMultipart() ? await request.file().catch(() => undefined) : undefined;
  const content = await upload?.toBuffer().catch(() => undefined);
  if (upload?.file.truncated) throw new DomainError('import_file_too_large');
  if (!content) throw new DomainError('import_file_missing');
  return content;
}

/** Register as a plugin, so that only this route accepts multipart bodies. */
export async function registerCustomerImportRoutes(app: App): Promise<void> {
  await app.register(fastifyMultipart, { limits: { fileSize: LIMITS.importFileBytes, files: 1, fields: 5 } });

  app.post('/customers/import', {
    config: { access: 'owner' },
    schema: {
      description: 'Takes an .xlsx or CSV file in the multipart field "file".',
      consumes: ['multipart/form-data'],
      querystring: importQuerySchema,
      response: { 200: importResultSchema },
    },
    async handler(request) {
      const content = await readUpload(request);
      return importCustomers(app.dependencies, getMember(request), {
        content,
        isDryRun: request.query.dryRun,
        locale: negotiateLocale(request, 'en'),
        idempotencyKey: readIdempotencyKey(request, hash('sha256', content)),
      });
    },
  });
}
