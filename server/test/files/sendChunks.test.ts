import { setImmediate } from 'node:timers/promises';
import fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { sendChunks } from '../../src/modules/files/sendChunks';

/** Returns the response of a server that sends chunks without end, and calls onChunk after each. */
async function fetchEndlessChunks({ onChunk = () => {}, onClose = () => {} } = {}) {
  async function* generateChunks() {
    try {
      for (;;) {
        yield Buffer.from('a');
        await setImmediate();
        onChunk();
      }
    } finally {
      onClose();
    }
  }
  const app = fastify({ forceCloseConnections: true });
  app.get('/', (_request, reply) => sendChunks(reply, generateChunks()));
  onTestFinished(() => app.close());
  return fetch(await app.listen({ host: '127.0.0.1', port: 0 }));
}

it('sends a chunk before the last one exists', async () => {
  const response = await fetchEndlessChunks();

  const { value } = await response.body.getReader().read();

  expect(Buffer.from(value).toString()).toMatch(/^a+$/);
});

it('stops reading chunks when the client disconnects', async () => {
  const onClose = vi.fn();
  const response = await fetchEndlessChunks({ onClose });

  await response.body.cancel();

  await vi.waitFor(() => expect(onClose).toHaveBeenCalled());
});

it('fails the download when reading a chunk fails', async () => {
  const onChunk = vi.fn();
  const response = await fetchEndlessChunks({ onChunk });

  onChunk.mockImplementation(() => {
    throw new Error('Connection terminated');
  });

  await expect(response.arrayBuffer()).rejects.toThrow('terminated');
});
