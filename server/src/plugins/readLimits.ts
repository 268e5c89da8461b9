import type { App } from '../app';
import { limitByKey } from '../limitByKey';
import { getSession } from './authentication';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route aggregates the history of a store. Such reads have their own queue, so they delay no other read. */
    isHeavyRead?: boolean;
  }
}

const READS_PER_STORE = 3;
const HEAVY_READS_PER_STORE = 1;

/** Limits the concurrent GET requests of each store in the scope of `app`, so that no store can exhaust the pool. */
export function limitStoreReads(app: App): void {
  const limitRead = limitByKey(READS_PER_STORE);
  const limitHeavyRead = limitByKey(HEAVY_READS_PER_STORE);

  app.addHook('onRoute', (route) => {
    if (route.sse || (route.method !== 'GET' && route.method !== 'HEAD')) return;
    const { handler } = route;
    const limit = route.config?.isHeavyRead ? limitHeavyRead : limitRead;
    route.handler = function runLimitedHandler(request, reply) {
      const { member, user } = getSession(request);
      return limit(member?.storeId ?? user.id, async () => handler.call(this, request, reply));
    };
  });
}
