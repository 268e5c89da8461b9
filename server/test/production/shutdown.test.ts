import { expect, it } from 'vitest';
import { openEventStream } from '../support/eventStream';
import { sendBlockedWrite, startShop } from './startShop';

it('on SIGTERM, closes event streams, finishes the request in flight and exits with code 0', async () => {
  const { instance, database, shop, menuDay } = await startShop();
  const stream = await openEventStream(instance.url, shop.owner);
  const { response, releaseLock } = await sendBlockedWrite(database, () => shop.submitLinkOrder(menuDay));

  instance.child.kill('SIGTERM');
  await expect.poll(() => stream.isOpen).toBe(false);
  await releaseLock();

  expect(await response).toMatchObject({ body: { number: 1 }, headers: { connection: 'close' } });
  expect(await instance.exit).toEqual([0, null]);
});
