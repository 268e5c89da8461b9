/** @jsxRuntime automatic */
import { DomainError, idSchema, linkTokenSchema } from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../app';
import { getLinkOrder } from '../modules/links/queries';
import { getStore } from '../modules/stores/queries';
import { negotiateLocale } from '../plugins/locale';
import { ConfirmationPage } from './pages/ConfirmationPage';
import { toPublicOrder } from './publicOrder';
import { sendPage } from './sendPage';

export function registerConfirmationRoute(app: App): void {
  const { database } = app.dependencies;

  app.get('/confirmation/:id', {
    schema: {
      params: z.object({ id: z.string() }),
      querystring: z.object({ link: linkTokenSchema.optional().catch(undefined) }),
    },
    async handler(request, reply) {
      const orderId = idSchema.safeParse(request.params.id).data;
      if (!orderId) throw new DomainError('not_found');
      const order = await getLinkOrder(database, orderId);
      const store = await getStore(database, order.storeId);
      const page = <ConfirmationPage store={store} order={toPublicOrder(order)} token={request.query.link} />;
      return sendPage(reply, negotiateLocale(request, store.locale), page);
    },
  });
}
