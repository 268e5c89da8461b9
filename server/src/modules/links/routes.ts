import {
  buildConfirmationPath,
  linkMenuSchema,
  linkOrderReceiptSchema,
  linkOrderRequestSchema,
  toLinkMenu,
  type Menu,
} from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../app';
import { getClientAddress } from '../../plugins/clientAddress';
import { prepareErrorResponse } from '../../plugins/errorHandling';
import { negotiateLocale } from '../../plugins/locale';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { addStorePhone } from './addStorePhone';
import { findRequestedStore, linkParamsSchema, readLinkToken } from './linkRequest';
import { requireSingleMenu, type LinkService } from './linkService';

/** The JSON route and the order form share both, so they count against one rate limit. */
export type LinkRouteOptions = { linkService: LinkService; limitOrderRate: ReturnType<App['rateLimit']> };

/** LinkMenu has no paused state, so it reports an open menu of a paused store as closed. */
function toPausedMenu(menu: Menu): Menu {
  return menu.status === 'open' ? { ...menu, status: 'closed' } : menu;
}

async function sendLinkError(error: Error, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const store = await findRequestedStore(request);
  const locale = negotiateLocale(request, store?.locale ?? 'en');
  return reply.send(prepareErrorResponse(addStorePhone(error, store?.phone), reply, locale));
}

export function registerLinkRoutes(app: App, { linkService, limitOrderRate }: LinkRouteOptions): void {
  app.get('/link/:token', {
    schema: { summary: 'Get the public menu of a link', params: linkParamsSchema, response: { 200: linkMenuSchema } },
    errorHandler: sendLinkError,
    async handler(request) {
      const { store, menus } = await linkService.getTarget({ token: readLinkToken(request) });
      const menu = requireSingleMenu(menus);
      return toLinkMenu(store, store.areLinksPaused ? toPausedMenu(menu) : menu, app.dependencies.clock.now());
    },
  });

  app.post('/link/:token', {
    onRequest: limitOrderRate,
    schema: {
      summary: 'Place an order as a customer',
      params: linkParamsSchema,
      body: linkOrderRequestSchema,
      response: { 200: linkOrderReceiptSchema },
    },
    errorHandler: sendLinkError,
    async handler(request) {
      const submission = {
        request: request.body,
        idempotencyKey: readIdempotencyKey(request),
        clientAddress: getClientAddress(request),
      };
      const order = await linkService.placeOrder({ token: readLinkToken(request) }, submission);
      // Parsing removes every field that the receipt does not list.
      return linkOrderReceiptSchema.parse({ ...order, confirmationPath: buildConfirmationPath(order.id) });
    },
  });
}
