import { idParamsSchema, integerCursorSchema, notificationAlertSchema, pageLimitSchema } from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { toPage } from '../../database/rows';
import { getMember } from '../../plugins/authentication';
import { getStore } from '../stores/queries';
import { executeMutation, ID_RESPONSE, readId } from '../sync/executeMutation';
import { dismissAlert, listAlerts, resendAlert } from './alerts';
import { sendTestNotification } from './sendTestNotification';

export function registerNotificationRoutes(app: App): void {
  const { database, notifier } = app.dependencies;

  app.post('/notifications/test', {
    config: { access: 'owner' },
    schema: { response: { 200: z.object({}) } },
    async handler(request) {
      await sendTestNotification(notifier, await getStore(database, getMember(request).storeId));
      return {};
    },
  });

  app.get('/notification-alerts', {
    config: { access: 'owner' },
    schema: {
      querystring: z.object({ limit: pageLimitSchema, cursor: integerCursorSchema }),
      response: { 200: z.object({ alerts: z.array(notificationAlertSchema), nextCursor: z.string().nullable() }) },
    },
    async handler(request) {
      const { limit, cursor: offset } = request.query;
      const alerts = await listAlerts(database, getMember(request).storeId, offset, limit + 1);
      const { rows, nextCursor } = toPage(alerts, limit, () => String(offset + limit));
      return { alerts: rows, nextCursor };
    },
  });

  app.post('/notification-alerts/:id/resend', {
    config: { access: 'owner' },
    schema: { params: idParamsSchema, response: ID_RESPONSE },
    handler: (request) => executeMutation(request, (context) => resendAlert(context, request.params.id), readId),
  });

  app.delete('/notification-alerts/:id', {
    config: { access: 'owner' },
    schema: { params: idParamsSchema, response: ID_RESPONSE },
    handler: (request) => executeMutation(request, (context) => dismissAlert(context, request.params.id), readId),
  });
}
