import { describe, expect, it } from 'vitest';
import { createShop } from '../support/testServer';
import { getPage } from '../web/orderForm';

describe.each([
  ["yesterday's menu day without a cutoff", (shop) => shop.openMenuDay({ date: '2027-03-09' })],
  [
    "yesterday's menu day with a cutoff tonight",
    (shop) => shop.openMenuDay({ date: '2027-03-09', cutoffAt: '2027-03-10T20:00:00+09:00' }),
  ],
  ['a running sale whose fulfilmentDate has passed', (shop) => shop.openSale({ fulfilmentDate: '2027-03-09' })],
])('%s', (_description, createMenu) => {
  it('rejects a link order with "Ordering closed"', async () => {
    const shop = await createShop();

    const response = await shop.submitLinkOrder(await createMenu(shop));

    expect(response).toMatchObject({ statusCode: 409, body: { message: 'Ordering closed' } });
  });

  it('is not offered by the store link', async () => {
    const shop = await createShop();
    await createMenu(shop);

    expect((await getPage(shop.store)).body).toContain('Nothing to order right now');
  });
});

it('shows the end of the fulfilmentDate as the deadline of a sale that ends later', async () => {
  const shop = await createShop();

  const { body } = await getPage(await shop.openSale({ fulfilmentDate: '2027-03-10' }));

  expect(body).toContain('Order by Wed, Mar 10 11:59 PM');
});
