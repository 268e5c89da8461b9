import type { App } from '@chanjang/server/src/app';
import { buildServer } from '@chanjang/server/src/buildServer';
import type { ServerConfig } from '@chanjang/server/src/config';
import type { Database } from '@chanjang/server/src/database/connection';
import { systemClock, type Clock } from '@chanjang/server/src/dependencies';
import { startJobWorker } from '@chanjang/server/src/modules/jobs/jobWorker';
import type { WebAssets } from '@chanjang/server/src/web/assets';
import fastifyCors from '@fastify/cors';
import { createFakeMailer, type FakeMailer } from '../fakeMailer';
import { createFakeNotifier, type FakeNotifier } from '../fakeNotifier';
import { registerDevRoutes } from './devRoutes';

export const DEV_CONFIG: ServerConfig = {
  hostingProvider: 'Example Hosting',
  publicUrl: 'https://orders.chanjang.test',
  authSecret: 'development-secret-of-at-least-32-characters',
  trustProxy: ['loopback'],
  logLevel: 'error',
  notificationRetryDelaysMs: [0, 0, 0],
};

/** Real passkeys need an HTTPS domain, so only tests, with a software authenticator, enable them. */
export const TEST_PASSKEY_CONFIG: Partial<ServerConfig> = {
  iosAppId: 'ABCDE12345.app.chanjang.desk',
  androidApp: { packageName: 'app.chanjang.desk', certificateFingerprints: [Array(32).fill('00').join(':')] },
};

export type DevServerOptions = {
  database: Database;
  mailer?: FakeMailer;
  notifier?: FakeNotifier | null;
  clock?: Clock;
  /** Servers that share a database take each other's jobs, so only one of them may run jobs. */
  runsJobs?: boolean;
  config?: Partial<ServerConfig>;
};

/** Imports the compilers on demand, so that a server that serves no page starts without them. */
async function loadWebAssets(): Promise<WebAssets> {
  const { compileWebAssets } = await import('@chanjang/server/scripts/compileWebAssets');
  return compileWebAssets();
}

/** Returns the real server with fake adapters, the routes that inspect them, and CORS for the browser preview. */
export function buildDevServer(options: DevServerOptions): App {
  const {
    database,
    mailer = createFakeMailer(),
    notifier = createFakeNotifier(),
    clock = systemClock,
    config,
  } = options;
  const app = buildServer({
    database,
    mailer,
    notifier,
    clock,
    config: { ...DEV_CONFIG, ...config },
    loadWebAssets,
    fileTasksUrl: new URL('fileTasks.mjs', import.meta.url),
  });
  app.register(fastifyCors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 600 });
  // Authentication precedes the CORS hook, and a browser hides a 401 that lacks this header.
  app.addHook('onError', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
  });
  app.register(async (scope: App) => registerDevRoutes(scope, { mailer, notifier }));
  if (options.runsJobs) app.addHook('onClose', startJobWorker(app.dependencies, app.log));
  return app;
}
