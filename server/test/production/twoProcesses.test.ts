import { createApiClient } from '@chanjang/dev/test/apiClient';
import { buildLinkOrderRequest } from '@chanjang/dev/test/shopFixture';
import { expect, it } from 'vitest';
import { openEventStream } from '../support/eventStream';
import { startShop } from './startShop';

it('neither oversells nor repeats a number when two processes take orders at once', async () => {
  const { deployment, instance, menuDay } = await startShop({ closingQty: 60 });
  const guests = [instance, await deployment.startInstance()].map(({ transport }) => createApiClient(transport));

  const responses = await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      guests[index % 2].send('POST', `/link/${menuDay.linkToken}`, buildLinkOrderRequest(menuDay)),
    ),
  );

  const numbers = responses.flatMap((response) => response.body.number ?? []).sort((left, right) => left - right);
  expect(numbers).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
});

it('sends an event to a stream on another process', async () => {
  const { deployment, shop, menuDay } = await startShop();
  const stream = await openEventStream((await deployment.startInstance()).url, shop.owner);

  await shop.submitLinkOrder(menuDay);

  await expect.poll(() => stream.events).toContainEqual(expect.objectContaining({ topic: 'orders' }));
});
