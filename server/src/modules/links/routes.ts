import { linkMenuSchema, linkOrderReceiptSchema, linkOrderRequestSchema, toLinkMenu } from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../app';
import { prepareErrorResponse } from '../../plugins/errorHandling';
import { RATE_LIMITS } from '../../plugins/rateLimits';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { linkParamsSchema, negotiateLinkLocale, readLinkToken } from './linkRequest';
import type { LinkService } from './linkService';

async function sendLinkError(error: Error, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  return reply.send(prepareErrorResponse(error, reply, await negotiateLinkLocale(request)));
}

export function registerLinkRoutes(app: App, linkService: LinkService): void {
  app.get('/link/:token', {
    schema: { params: linkParamsSchema, response: { 200: linkMenuSchema } },
    errorHandler: sendLinkError,
    async handler(request) {
      const { store, menu } = await linkService.getTarget(readLinkToken(request));
      return toLinkMenu(store, menu, app.dependencies.clock.now());
    },
  });

  app.post('/link/:token', {
    config: { rateLimit: RATE_LIMITS.linkOrder },
    schema: { params: linkParamsSchema, body: linkOrderRequestSchema, response: { 200: linkOrderReceiptSchema } },
    errorHandler: sendLinkError,
    async handler(request) {
      const submission = { request: request.body, idempotencyKey: readIdempotencyKey(request) };
      const order = await linkService.placeOrder(readLinkToken(request), submission);
      // Parsing removes every field that the receipt does not list.
      return linkOrderReceiptSchema.parse(order);
    },
  });
}
