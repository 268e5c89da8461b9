import type { App } from '@chanjang/server/src/app';
import { buildServer } from '@chanjang/server/src/buildServer';
import type { ServerConfig } from '@chanjang/server/src/config';
import type { Database } from '@chanjang/server/src/database/connection';
import { systemClock, type Clock } from '@chanjang/server/src/dependencies';
import type { WebAssets } from '@chanjang/server/src/web/assets';
import fastifyCors from '@fastify/cors';
import { createFakeMailer, type FakeMailer } from '../fakeMailer';
import { registerDevRoutes } from './devRoutes';

export const DEV_CONFIG: ServerConfig = {
  publicUrl: 'https://orders.chanjang.test',
  authSecret: 'development-secret-of-at-least-32-characters',
  trustProxy: ['loopback'],
  logLevel: 'error',
};

export type DevServerOptions = {
  database: Database;
  mailer?: FakeMailer;
  clock?: Clock;
  config?: Partial<ServerConfig>;
};

/** Imports the compilers on demand, so that a server that serves no page starts without them. */
async function loadWebAssets(): Promise<WebAssets> {
  const { compileWebAssets } = await import('@chanjang/server/scripts/compileWebAssets');
  return compileWebAssets();
}

/** Returns the real server with fake adapters, the routes that inspect them, and CORS for the browser preview. */
export function buildDevServer(options: DevServerOptions): App {
  const { database, mailer = createFakeMailer(), clock = systemClock, config } = options;
  const app = buildServer({ database, mailer, clock, config: { ...DEV_CONFIG, ...config }, loadWebAssets });
  app.register(fastifyCors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 600 });
  app.register(async (scope: App) => registerDevRoutes(scope, { mailer }));
  return app;
}
