import { hash } from 'node:crypto';
import { bankColumnsSchema, depositImportResultSchema, depositTextRequestSchema } from '@chanjang/core';
import fastifyMultipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { negotiateLocale } from '../../plugins/locale';
import { jsonFieldSchema, TABLE_SIZE_LIMIT } from '../files/uploads';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { importAlerts, importBankFile, type ImportRequest } from './importDeposits';

const importFieldsSchema = z.object({
  password: z.string().optional(),
  columns: jsonFieldSchema.pipe(bankColumnsSchema).optional(),
});

/** `content` identifies the request for its Idempotency-Key. */
function toImportRequest(request: FastifyRequest, content: unknown): ImportRequest {
  return {
    dependencies: request.server.dependencies,
    member: getMember(request),
    locale: negotiateLocale(request, 'en'),
    idempotencyKey: readIdempotencyKey(request, content),
  };
}

/** Register as a plugin, so that no other route accepts multipart bodies. */
export async function registerDepositImportRoutes(app: App): Promise<void> {
  const response = { 200: depositImportResultSchema };
  await app.register(fastifyMultipart);

  app.post('/deposits/import', {
    schema: {
      summary: "Import the deposits of a bank's transaction file",
      description:
        'Takes an .xlsx, .xls or CSV file in the multipart field "file". The optional fields are "password", and "columns", a JSON object with which the owner assigns the columns of an unknown header.',
      consumes: ['multipart/form-data'],
      response,
    },
    handler: (request) =>
      app.receiveUpload(request, TABLE_SIZE_LIMIT, ({ content, fields }) => {
        const { password, columns } = importFieldsSchema.parse(fields);
        const importRequest = toImportRequest(request, [hash('sha256', content), columns]);
        return app.fileWorker.processFile(content, (runTask) =>
          importBankFile(importRequest, runTask, { content, password, columns }),
        );
      }),
  });

  app.post('/deposits/import-text', {
    schema: { summary: 'Import pasted deposit alerts', body: depositTextRequestSchema, response },
    handler: (request) => importAlerts(toImportRequest(request, request.body), request.body.text),
  });
}
