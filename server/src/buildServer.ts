import { LIMITS } from '@chanjang/core';
import fastifyAccepts from '@fastify/accepts';
import fastifyCompress from '@fastify/compress';
import fastifyHelmet from '@fastify/helmet';
import fastifySse from '@fastify/sse';
import Fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { App } from './app';
import type { Dependencies } from './dependencies';
import { registerAccountRoutes, registerSignInRoutes } from './modules/account/routes';
import { registerChangeRoutes } from './modules/changes/routes';
import { registerCustomerImportRoutes } from './modules/customerImport/routes';
import { registerCustomerRoutes } from './modules/customerDirectory/routes';
import { registerDayRoutes } from './modules/days/routes';
import { registerDepositImportRoutes } from './modules/depositImport/routes';
import { registerDepositRoutes } from './modules/deposits/routes';
import { registerDishRoutes } from './modules/catalog/routes';
import { registerEventRoutes } from './modules/events/routes';
import { registerFileHandling } from './modules/files/registerFileHandling';
import { registerHealthRoutes } from './modules/health/routes';
import { registerLinkRoutes } from './modules/links/routes';
import { createLinkService } from './modules/links/linkService';
import { registerLinkReplacementRoutes } from './modules/links/replacementRoutes';
import { registerMemberRoutes } from './modules/members/routes';
import { registerMenuRoutes } from './modules/days/menuRoutes';
import { registerNotificationRoutes } from './modules/notifications/routes';
import { registerCashReceiptRoutes } from './modules/orderDesk/cashReceiptRoutes';
import { registerOrderMoneyRoutes } from './modules/orderDesk/moneyRoutes';
import { registerOrderRoutes } from './modules/orderDesk/routes';
import { registerPasskeyRoutes, registerPublicPasskeyRoutes } from './modules/passkeys/routes';
import { registerPhotoRoutes } from './modules/photos/routes';
import { registerSaleRoutes } from './modules/sales/routes';
import { registerSettlementRoutes } from './modules/settlement/routes';
import { registerStandingOrderRoutes } from './modules/standingOrders/routes';
import { registerStoreRoutes } from './modules/storeSettings/routes';
import { requireSession } from './plugins/authentication';
import { registerErrorHandlers, sendUrlError } from './plugins/errorHandling';
import { createLoggerOptions, registerRequestLog } from './plugins/logging';
import { registerOpenApi, registerOpenApiRoute } from './plugins/openApi';
import { RATE_LIMITS, registerRateLimits } from './plugins/rateLimits';
import { limitStoreReads } from './plugins/readLimits';
import { closeConnectionsOnShutdown } from './plugins/shutdown';
import { registerValidation } from './plugins/validation';
import { registerWebRoutes } from './web/routes';

/** Fastify's default is unlimited, which lets an authenticated request wait for its body long after its session ended. */
const REQUEST_RECEIVE_TIMEOUT_MS = 120_000;

/** Only the routes in this scope answer without a session. */
async function registerPublicScope(app: App): Promise<void> {
  const linkOptions = {
    linkService: createLinkService(app.dependencies),
    limitOrderRate: app.rateLimit(RATE_LIMITS.linkOrder),
  };
  registerHealthRoutes(app);
  registerOpenApiRoute(app);
  registerSignInRoutes(app);
  registerPublicPasskeyRoutes(app);
  registerPhotoRoutes(app);
  registerLinkRoutes(app, linkOptions);
  registerWebRoutes(app, linkOptions);
}

async function registerSessionScope(app: App): Promise<void> {
  requireSession(app);
  limitStoreReads(app);
  registerAccountRoutes(app);
  registerPasskeyRoutes(app);
  registerStoreRoutes(app);
  registerMemberRoutes(app);
  registerNotificationRoutes(app);
  registerDishRoutes(app);
  registerStandingOrderRoutes(app);
  registerMenuRoutes(app);
  registerSaleRoutes(app);
  registerLinkReplacementRoutes(app);
  registerOrderRoutes(app);
  registerOrderMoneyRoutes(app);
  registerCashReceiptRoutes(app);
  registerCustomerRoutes(app);
  app.register(registerCustomerImportRoutes);
  registerDepositRoutes(app);
  app.register(registerDepositImportRoutes);
  registerDayRoutes(app);
  registerSettlementRoutes(app);
  registerChangeRoutes(app);
  registerEventRoutes(app);
}

/** Returns the server without starting it. Plugins and routes load on app.ready() or app.listen(). */
export function buildServer(dependencies: Dependencies): App {
  const { config } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(config.logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendUrlError,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('dependencies', dependencies);
  registerValidation(app);
  registerErrorHandlers(app);
  registerRequestLog(app);
  registerRateLimits(app);
  registerOpenApi(app);
  closeConnectionsOnShutdown(app);
  registerFileHandling(app);
  app.register(fastifyAccepts);
  app.register(fastifyHelmet);
  app.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  app.register(fastifySse, { heartbeatInterval: 0 });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.register(registerPublicScope);
  app.register(registerSessionScope);
  return app;
}
