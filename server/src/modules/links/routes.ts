import { linkMenuSchema, linkOrderReceiptSchema, linkOrderRequestSchema, toLinkMenu } from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../app';
import { prepareErrorResponse } from '../../plugins/errorHandling';
import { negotiateLocale } from '../../plugins/locale';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { findRequestedStore, linkParamsSchema, readLinkToken } from './linkRequest';
import { requireSingleMenu, type LinkService } from './linkService';

/** The JSON route and the order form share both, so they count against one rate limit. */
export type LinkRouteOptions = { linkService: LinkService; limitOrderRate: ReturnType<App['rateLimit']> };

async function sendLinkError(error: Error, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const store = await findRequestedStore(request);
  return reply.send(prepareErrorResponse(error, reply, negotiateLocale(request, store?.locale ?? 'en')));
}

export function registerLinkRoutes(app: App, { linkService, limitOrderRate }: LinkRouteOptions): void {
  app.get('/link/:token', {
    schema: { params: linkParamsSchema, response: { 200: linkMenuSchema } },
    errorHandler: sendLinkError,
    async handler(request) {
      const { store, menus } = await linkService.getTarget({ token: readLinkToken(request) });
      return toLinkMenu(store, requireSingleMenu(menus), app.dependencies.clock.now());
    },
  });

  app.post('/link/:token', {
    onRequest: limitOrderRate,
    schema: { params: linkParamsSchema, body: linkOrderRequestSchema, response: { 200: linkOrderReceiptSchema } },
    errorHandler: sendLinkError,
    async handler(request) {
      const submission = { request: request.body, idempotencyKey: readIdempotencyKey(request) };
      const order = await linkService.placeOrder({ token: readLinkToken(request) }, submission);
      // Parsing removes every field that the receipt does not list.
      return linkOrderReceiptSchema.parse(order);
    },
  });
}
