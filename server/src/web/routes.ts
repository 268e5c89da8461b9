import fastifyFormbody from '@fastify/formbody';
import type { App } from '../app';
import type { LinkRouteOptions } from '../modules/links/routes';
import { registerAssetRoutes } from './assetRoutes';
import { registerConfirmationRoutes } from './confirmationRoutes';
import { registerOrderPageRoutes } from './orderRoutes';
import { registerPolicyRoute } from './policyRoute';
import { sendErrorPage } from './sendErrorPage';

/** The customer's pages have their own scope, because only they accept form bodies and report errors as HTML. */
export function registerWebRoutes(app: App, options: LinkRouteOptions): void {
  app.register(async (scope: App) => {
    await scope.register(fastifyFormbody);
    scope.setErrorHandler(sendErrorPage);
    registerAssetRoutes(scope);
    registerOrderPageRoutes(scope, options);
    registerConfirmationRoutes(scope, options);
    registerPolicyRoute(scope);
  });
}
