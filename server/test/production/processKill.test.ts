import { createApiClient } from '@chanjang/dev/test/apiClient';
import { buildLinkOrderRequest, buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { expect, it, vi } from 'vitest';
import { startShop } from './startShop';

const CLIENT_COUNT = 8;
const ORDERS_PER_CLIENT = 15;

it('keeps every acknowledged order exactly once when the server is killed and clients retry', async () => {
  const { deployment, instance, database, shop, menuDay } = await startShop({ closingQty: 1000 });
  const customer = await shop.createCustomer({ prepaidBalance: 1_000_000 });
  const client = createApiClient(instance.transport, shop.owner.token);
  const acknowledgedOrders = [];

  async function placeOrders(clientIndex) {
    for (let orderIndex = 0; orderIndex < ORDERS_PER_CLIENT; orderIndex++) {
      const memo = `${clientIndex}/${orderIndex}`;
      const [path, body] =
        clientIndex % 2 === 0
          ? [`/link/${menuDay.linkToken}`, buildLinkOrderRequest(menuDay, { memo })]
          : ['/orders', buildOrderRequest(menuDay, { memo, customerId: customer.id })];
      const { number } = await vi.waitFor(() => client.post(path, body, { 'idempotency-key': memo }), 60_000);
      acknowledgedOrders.push({ number, memo });
      if (acknowledgedOrders.length === 40) instance.child.kill('SIGKILL');
    }
  }

  const restart = instance.exit.then(() => deployment.startInstance({ port: instance.port }));
  await Promise.all([restart, ...Array.from({ length: CLIENT_COUNT }, (_, index) => placeOrders(index))]);

  expect(await shop.listOrders()).toMatchObject(acknowledgedOrders.sort((left, right) => left.number - right.number));
  expect((await client.get(`/customers/${customer.id}`)).prepaidBalance).toBe(640_000);
  expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
});
