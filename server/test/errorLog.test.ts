import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { expect, it, vi } from 'vitest';
import { buildServerForTest } from './support/isolatedServer';
import { database } from './support/testServer';

/** Requests a response stream that `interruptResponse` ends before its first byte. Returns the mock of log.error. */
async function requestInterruptedStream(interruptResponse) {
  const { app } = buildServerForTest({ database });
  const logError = vi.fn();
  const onError = vi.fn(async () => {});
  app.post('/stream', { onError }, (request, reply) => {
    const stream = new PassThrough();
    reply.log.error = logError;
    void once(reply.raw, 'pipe').then(() => interruptResponse({ socket: request.socket, stream }));
    reply.send(stream);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  await Promise.allSettled([fetch(`${url}/stream`, { method: 'POST', body: 'text' })]);
  await expect.poll(() => onError).toHaveBeenCalled();
  return logError;
}

it('logs no error when the connection closes during a response', async () => {
  const logError = await requestInterruptedStream(({ socket }) => socket.destroy());

  expect(logError).not.toHaveBeenCalled();
});

it('logs an error when a response stream closes while the client is connected', async () => {
  const logError = await requestInterruptedStream(({ stream }) => stream.destroy());

  expect(logError).toHaveBeenCalledWith(expect.anything(), 'request failed');
});
