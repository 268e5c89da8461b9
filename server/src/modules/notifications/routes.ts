import { idParamsSchema, integerCursorSchema, notificationAlertSchema, pageLimitSchema } from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { toPage } from '../../database/rows';
import { getMember } from '../../plugins/authentication';
import { getStore } from '../stores/queries';
import { executeMutation, ID_RESPONSE, readId } from '../sync/executeMutation';
import { dismissAlert, listAlerts, resendAlert } from './alerts';
import { saveMigratedChatId } from './saveMigratedChatId';
import { sendTestNotification } from './sendTestNotification';

export function registerNotificationRoutes(app: App): void {
  const { database, notifier } = app.dependencies;

  app.post('/notifications/test', {
    config: { access: 'owner' },
    schema: { summary: 'Send a test message to the connected chat', response: { 200: z.object({}) } },
    async handler(request) {
      const store = await getStore(database, getMember(request).storeId);
      const chatId = await sendTestNotification(notifier, store);
      await saveMigratedChatId(app.dependencies, store.id, { from: store.notifyChatId, to: chatId });
      return {};
    },
  });

  app.get('/notification-alerts', {
    config: { access: 'owner' },
    schema: {
      summary: 'List the orders whose notification could not be sent',
      querystring: z.object({ limit: pageLimitSchema, cursor: integerCursorSchema }),
      response: { 200: z.object({ alerts: z.array(notificationAlertSchema), nextCursor: z.string().nullable() }) },
    },
    async handler(request) {
      const { limit, cursor: offset } = request.query;
      const alerts = await listAlerts(app.dependencies, getMember(request).storeId, offset, limit + 1);
      const { rows, nextCursor } = toPage(alerts, limit, () => String(offset + limit));
      return { alerts: rows, nextCursor };
    },
  });

  app.post('/notification-alerts/:id/resend', {
    config: { access: 'owner' },
    schema: { summary: 'Queue the notification of an alert again', params: idParamsSchema, response: ID_RESPONSE },
    handler: (request) => executeMutation(request, (context) => resendAlert(context, request.params.id), readId),
  });

  app.delete('/notification-alerts/:id', {
    config: { access: 'owner' },
    schema: { summary: 'Dismiss an alert', params: idParamsSchema, response: ID_RESPONSE },
    handler: (request) => executeMutation(request, (context) => dismissAlert(context, request.params.id), readId),
  });
}
