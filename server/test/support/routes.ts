import { DEV_CONFIG } from '@chanjang/dev/api/buildDevServer';
import { buildServer } from '../../src/buildServer';
import { database } from './testServer';

/** Returns every route of the production server as "<method> <route pattern>". HEAD routes share their GET's hooks. */
export async function listRegisteredRoutes() {
  const routes = [];
  const app = buildServer({ database, config: DEV_CONFIG });
  app.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  await app.ready();
  await app.close();
  return routes.filter((route) => !route.startsWith('HEAD'));
}
