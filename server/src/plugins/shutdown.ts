import type { App } from '../app';

/**
 * Closing the server waits for its connections, and ends only those that are idle at that moment. A connection with a
 * request in flight would stay open for the keep-alive timeout after its response, so that response ends it.
 */
export function closeConnectionsOnShutdown(app: App): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
