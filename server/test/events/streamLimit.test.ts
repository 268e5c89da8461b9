import { once } from 'node:events';
import { get } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { buildServerForTest } from '../support/isolatedServer';
import { createShop, database } from '../support/testServer';

async function createShopAtLimit() {
  const apiUrl = await buildServerForTest({ database }).app.listen({ host: '127.0.0.1', port: 0 });
  async function openStream({ token }) {
    const request = get(`${apiUrl}/events`, { agent: false, headers: { authorization: `Bearer ${token}` } });
    const [response] = await once(request, 'response');
    onTestFinished(() => response.destroy());
    return response;
  }
  const shop = await createShop();
  const streams = await Promise.all(Array.from({ length: 20 }, () => openStream(shop.owner)));
  expect(streams.map((stream) => stream.statusCode)).toEqual(Array(20).fill(200));
  return { ...shop, streams, openStream };
}

it('rejects the 21st stream of a user', async () => {
  const { owner, openStream } = await createShopAtLimit();

  expect((await openStream(owner)).statusCode).toBe(429);
});

it('accepts a stream of another member', async () => {
  const { addStaff, openStream } = await createShopAtLimit();

  expect((await openStream(await addStaff())).statusCode).toBe(200);
});

it('accepts a stream after another has closed', async () => {
  const { owner, streams, openStream } = await createShopAtLimit();

  streams[0].destroy();

  await expect.poll(async () => (await openStream(owner)).statusCode).toBe(200);
});
