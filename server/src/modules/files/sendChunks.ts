import { PassThrough } from 'node:stream';
import type { FastifyReply } from 'fastify';

/**
 * Sends each of `chunks` as soon as it exists, and stops reading them when the client disconnects. It buffers instead of
 * waiting for a slow client, because the source of `chunks` holds a database connection.
 */
export async function sendChunks(reply: FastifyReply, chunks: AsyncIterable<Uint8Array>): Promise<void> {
  const body = new PassThrough();
  reply.send(body);
  try {
    for await (const chunk of chunks) {
      if (body.destroyed) return;
      body.write(chunk);
    }
    body.end();
  } catch (error) {
    // The status has been sent. Closing the connection keeps the client from taking the file as complete.
    body.destroy(new Error('Reading the chunks of the response failed', { cause: error }));
  }
}
