import { createStandingShop, THURSDAY } from '@chanjang/server/test/standingOrders/standingShop';
import { expect, it } from 'vitest';
import { buildNewMenuItem, buildPayment } from './support/mutationInputs';
import { startPhone } from './support/startPhone';

it('stores one order, with the payment of each, when two offline phones open the same day', async () => {
  const shop = await createStandingShop();
  await shop.createStandingOrder();
  const phones = [await startPhone(shop.owner), await startPhone(shop.owner)];

  for (const [index, phone] of phones.entries()) {
    phone.goOffline();
    await phone.saveMutation(buildNewMenuItem(THURSDAY, `Namul ${index}`));
    await phone.saveMutation(buildPayment(phone.getDay(THURSDAY).orders[0], [30_000, 50_000][index]));
  }
  for (const phone of phones) {
    await phone.syncChanges();
  }

  expect(await shop.listOrders(THURSDAY)).toMatchObject([{ total: 80_000, amountPaid: 80_000 }]);
});
