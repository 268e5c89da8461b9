import { DomainError, LIMITS } from '@chanjang/core';
import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { App } from '../app';
import { getSession } from './authentication';

/** Limits per server process and, by default, per client IP address. A route opts in with `config: { rateLimit }`. */
export const RATE_LIMITS = {
  signInCodeRequest: { max: 30, timeWindow: '15 minutes' },
  signInAttempt: { max: 100, timeWindow: '15 minutes' },
  inviteRedemption: {
    max: 10,
    timeWindow: '15 minutes',
    keyGenerator: (request: FastifyRequest) => getSession(request).user.id,
  },
  linkOrder: { max: LIMITS.linkOrdersPerMinute, timeWindow: '1 minute' },
};

export function registerRateLimits(app: App): void {
  app.register(fastifyRateLimit, { global: false, errorResponseBuilder: () => new DomainError('rate_limited') });
}
