import { randomUUID } from 'node:crypto';
import { buildRouteExamples, sendExample } from '@chanjang/dev/test/routeExamples';
import { expect, it } from 'vitest';
import { ASSET_TYPES } from '../../src/web/assets';
import { createPopulatedShop } from '../support/populatedShop';
import { listRegisteredRoutes } from '../support/routes';
import { guest } from '../support/testServer';

const PUBLIC_API_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /auth/methods',
  'POST /auth/passkey-options',
  'POST /auth/request-code',
  'POST /auth/verify',
  'GET /link/:token',
  'POST /link/:token',
];

const PUBLIC_PAGE_ROUTES = [
  'GET /order/:token',
  'POST /order/:token',
  'GET /order/*',
  'GET /confirmation/:id',
  'GET /confirmation/:id/change',
  'POST /confirmation/:id/change',
  'GET /confirmation/:id/cancel',
  'POST /confirmation/:id/cancel',
  'GET /policies/:id',
  'GET /photos/:id/large.jpg',
  'GET /photos/:id/thumbnail.webp',
  ...Object.keys(ASSET_TYPES).map((name) => `GET /assets/:version/${name}`),
];

const OWNER_ROUTES = [
  'PATCH /stores/:id',
  'DELETE /stores/:id',
  'POST /stores/:id/replace-link',
  'PUT /stores/:id/logo',
  'DELETE /stores/:id/logo',
  'GET /members',
  'DELETE /members/:id',
  'GET /invites',
  'POST /invites',
  'DELETE /invites/:code',
  'POST /notifications/test',
  'GET /notification-alerts',
  'POST /notification-alerts/:id/resend',
  'DELETE /notification-alerts/:id',
  'PUT /menu-days/:date',
  'POST /menu-days/:id/copy',
  'POST /menu-days/:id/replace-link',
  'POST /dishes',
  'PATCH /dishes/:id',
  'POST /dishes/:id/merge',
  'PUT /dishes/:id/photo',
  'DELETE /dishes/:id/photo',
  'PATCH /dish-categories',
  'POST /sales',
  'PATCH /sales/:id',
  'DELETE /sales/:id',
  'POST /sales/:id/replace-link',
  'DELETE /customers/:id',
  'POST /customers/:id/merge',
  'POST /customers/import',
  'DELETE /deposits/:id/ignored',
];

/** Staff have neither an authenticator nor the owner's passkey, and already belong to a store. No example has a file. */
const STAFF_ERROR_STATUSES = {
  'POST /passkeys': 400,
  'DELETE /passkeys/:id': 404,
  'POST /stores': 409,
  'POST /invites/redeem': 409,
  'POST /deposits/import': 400,
};

const apiRoutes = (await listRegisteredRoutes()).filter((route) => !PUBLIC_PAGE_ROUTES.includes(route));
const sessionRoutes = apiRoutes.filter((route) => !PUBLIC_API_ROUTES.includes(route));
const isNotStream = (route) => route !== 'GET /events';

async function sendAsStaff(route) {
  const { staff, today, ids } = await createPopulatedShop();
  return sendExample(
    staff,
    buildRouteExamples(today, ids).find((example) => example.route === route),
  );
}

it('has an example request for every API route', () => {
  const exampleRoutes = buildRouteExamples('2027-03-10', {}).map((example) => example.route);

  expect(exampleRoutes.sort()).toEqual(apiRoutes.filter(isNotStream).sort());
});

it.each(sessionRoutes)('%s answers 401 without a session', async (route) => {
  expect((await sendExample(guest, { route, parameter: randomUUID() })).body.code).toBe('unauthorized');
});

it.each(OWNER_ROUTES)('%s answers 403 to staff', async (route) => {
  expect((await sendAsStaff(route)).statusCode).toBe(403);
});

it.each(sessionRoutes.filter((route) => isNotStream(route) && !OWNER_ROUTES.includes(route)))(
  '%s admits staff',
  async (route) => {
    expect((await sendAsStaff(route)).statusCode).toBe(STAFF_ERROR_STATUSES[route] ?? 200);
  },
);
