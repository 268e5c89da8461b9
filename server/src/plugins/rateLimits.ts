import { DomainError, LIMITS } from '@chanjang/core';
import fastifyRateLimit from '@fastify/rate-limit';
import type { App } from '../app';

/** Limits per client IP address and server process. A route opts in with `config: { rateLimit }`. */
export const RATE_LIMITS = {
  signInCodeRequest: { max: 30, timeWindow: '15 minutes' },
  signInAttempt: { max: 100, timeWindow: '15 minutes' },
  linkOrder: { max: LIMITS.linkOrdersPerMinute, timeWindow: '1 minute' },
};

export function registerRateLimits(app: App): void {
  app.register(fastifyRateLimit, { global: false, errorResponseBuilder: () => new DomainError('rate_limited') });
}
