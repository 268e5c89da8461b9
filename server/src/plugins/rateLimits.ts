import { createRateLimitError, LIMITS } from '@chanjang/core';
import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { App } from '../app';
import { getSession } from './authentication';
import { getClientAddress } from './clientAddress';

/** Limits per server process and, by default, per client IP address. A route opts in with `config: { rateLimit }`. */
export const RATE_LIMITS = {
  signInAttempt: { max: 100, timeWindow: '15 minutes' },
  inviteRedemption: {
    max: 10,
    timeWindow: '15 minutes',
    keyGenerator: (request: FastifyRequest) => getSession(request).user.id,
  },
  linkOrder: { max: LIMITS.linkOrdersPerMinute, timeWindow: '1 minute' },
};

export function registerRateLimits(app: App): void {
  app.register(fastifyRateLimit, {
    global: false,
    keyGenerator: getClientAddress,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
}
