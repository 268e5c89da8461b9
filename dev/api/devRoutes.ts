import { DomainError } from '@chanjang/core';
import type { App } from '@chanjang/server/src/app';
import { z } from 'zod';
import type { FakeMailer } from '../fakeMailer';
import type { FakeNotifier } from '../fakeNotifier';

type Fakes = { mailer: FakeMailer; notifier: FakeNotifier | null };

/** Lets a test in another process inspect and control the fakes. */
export function registerDevRoutes(app: App, { mailer, notifier }: Fakes): void {
  app.addHook('onRequest', async (request) => {
    // The development server also listens on the local network, for phones.
    if (request.socket.remoteAddress !== '127.0.0.1') throw new DomainError('not_found');
  });

  app.get('/dev/mails', {
    schema: { querystring: z.object({ to: z.string() }) },
    handler: async (request) => mailer.mails.filter((mail) => mail.to === request.query.to),
  });

  const chatParamsSchema = z.object({ chatId: z.string() });

  app.get('/dev/chats/:chatId/messages', {
    schema: { params: chatParamsSchema },
    handler: async ({ params }) =>
      notifier?.messages.filter(({ chatId }) => chatId === params.chatId).map(({ text }) => text),
  });

  app.put('/dev/chats/:chatId', {
    schema: { params: chatParamsSchema, body: z.object({ isFailing: z.boolean() }) },
    async handler({ params, body }) {
      if (body.isFailing) notifier?.failingChatIds.add(params.chatId);
      else notifier?.failingChatIds.delete(params.chatId);
      return body;
    },
  });
}
