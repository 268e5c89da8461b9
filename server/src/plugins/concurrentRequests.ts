import { finished } from 'node:stream';
import { DomainError } from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getSession } from './authentication';

/** Returns an onRequest hook that rejects with 429 while a user has maxCount of its requests open in this process. */
export function limitConcurrentRequests(
  maxCount: number,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const countsByUserId = new Map<string, number>();

  function addToCount(userId: string, difference: number): number {
    const count = (countsByUserId.get(userId) ?? 0) + difference;
    if (count === 0) countsByUserId.delete(userId);
    else countsByUserId.set(userId, count);
    return count;
  }

  return async function countRequest(request, reply) {
    const userId = getSession(request).user.id;
    // Unlike a 'close' listener, this also runs if the client has disconnected during authentication.
    finished(reply.raw, () => addToCount(userId, -1));
    if (addToCount(userId, 1) > maxCount) throw new DomainError('rate_limited');
  };
}
