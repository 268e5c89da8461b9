import { expect, it } from 'vitest';
import { createShop, guest } from '../support/testServer';

async function getLinkMenu(menuDayFields) {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay(menuDayFields);
  return guest.get(`/link/${menuDay.linkToken}`);
}

it('lists the items of an open day with their remaining stock', async () => {
  const linkMenu = await getLinkMenu({ items: [{ closingQty: 10 }, { name: 'Kimchi' }] });

  expect(linkMenu).toMatchObject({
    storeName: 'Sodam',
    isOpen: true,
    items: [
      { name: 'Japchae', price: 6000, salePrice: null, remainingQty: 10, soldOut: false },
      { name: 'Kimchi', remainingQty: null, soldOut: false },
    ],
  });
});

it('hides the items of a draft', async () => {
  expect(await getLinkMenu({ status: 'draft' })).toMatchObject({ isOpen: false, items: [] });
});

it('shows negative stock as sold out', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{ closingQty: 2 }] });
  await shop.createOrder(menuDay, { qty: 5, overrideStock: true });

  expect((await guest.get(`/link/${menuDay.linkToken}`)).items).toMatchObject([{ remainingQty: 0, soldOut: true }]);
});

it.each(['aaaaaaaaaaaaaaaa', 'short', '%00'])('answers 404 for the token %s', async (token) => {
  expect((await guest.send('GET', `/link/${token}`)).statusCode).toBe(404);
});
