import { hash } from 'node:crypto';
import { importOptionsSchema, importResultSchema } from '@chanjang/core';
import fastifyMultipart from '@fastify/multipart';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { negotiateLocale } from '../../plugins/locale';
import { jsonFieldSchema, TABLE_SIZE_LIMIT } from '../files/uploads';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { importCustomers } from './importCustomers';

/** Strict, so that a request with a misspelled dryRun is rejected instead of saved. */
const importQuerySchema = z.strictObject({
  dryRun: z.stringbool({ truthy: ['', 'true', '1'], falsy: ['false', '0'] }).default(false),
});

const importFieldsSchema = z.object({
  password: z.string().optional(),
  options: jsonFieldSchema.pipe(importOptionsSchema).optional(),
});

function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}

/** Register as a plugin, so that only this route accepts multipart bodies. */
export async function registerCustomerImportRoutes(app: App): Promise<void> {
  await app.register(fastifyMultipart);

  app.post('/customers/import', {
    config: { access: 'owner' },
    schema: {
      summary: 'Import customers from a spreadsheet',
      description:
        'Takes an .xlsx, .xls or CSV file in the multipart field "file". The optional fields are "password", and "options", a JSON object with "columns", "hasHeader" and "answers".',
      consumes: ['multipart/form-data'],
      querystring: importQuerySchema,
      response: { 200: importResultSchema },
    },
    async handler(request, reply) {
      const reportJson = await app.receiveUpload(request, TABLE_SIZE_LIMIT, ({ content, fields }) => {
        const { password, options } = importFieldsSchema.parse(fields, { reportInput: true });
        const contentHash = hash('sha256', content);
        return app.fileWorker.processFile(content, (runTask) =>
          importCustomers(app.dependencies, runTask, {
            member: getMember(request),
            file: { content, password },
            options: options ?? {},
            isDryRun: request.query.dryRun,
            locale: negotiateLocale(request, 'en'),
            idempotencyKey: readIdempotencyKey(request, options ? [contentHash, options] : contentHash),
          }),
        );
      });
      return sendJsonText(reply, reportJson);
    },
  });
}
