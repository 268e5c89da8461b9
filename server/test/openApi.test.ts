import { expect, it } from 'vitest';
import { guest } from './support/testServer';

it('documents the limits of a request body', async () => {
  const { paths } = await guest.get('/openapi.json');

  expect(paths['/orders'].post.requestBody.content['application/json'].schema.properties.lines.maxItems).toBe(100);
});

it.each([
  ['/invites', [{ session: ['owner'] }]],
  ['/orders', [{ session: ['member'] }]],
  ['/link/{token}', undefined],
])('documents who may call POST %s', async (path, expectedSecurity) => {
  const { paths } = await guest.get('/openapi.json');

  expect(paths[path].post.security).toEqual(expectedSecurity);
});

it('gives every route a summary', async () => {
  const { paths } = await guest.get('/openapi.json');

  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { summary }]) => ({ method, path, summary })),
  );

  expect(routes.filter(({ summary }) => !summary)).toEqual([]);
});
