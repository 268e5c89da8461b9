import { DomainError } from '@chanjang/core';
import type { App } from '@chanjang/server/src/app';
import { z } from 'zod';
import type { FakeMailer } from '../fakeMailer';

/** Lets a test in another process inspect and control the fakes. */
export function registerDevRoutes(app: App, { mailer }: { mailer: FakeMailer }): void {
  app.addHook('onRequest', async (request) => {
    // The development server also listens on the local network, for phones.
    if (request.socket.remoteAddress !== '127.0.0.1') throw new DomainError('not_found');
  });

  app.get('/dev/mails', {
    schema: { querystring: z.object({ to: z.string() }) },
    handler: async (request) => mailer.mails.filter((mail) => mail.to === request.query.to),
  });
}
