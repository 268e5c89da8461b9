import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { readFileSync } from 'node:fs';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { waitForMenuDay } from '../serverState';

const LOGO_PATH = require.resolve('../../assets/images/logo.png');

function waitForDishes(shop, expectedDishes) {
  return waitFor(async () => expect((await shop.owner.get('/dishes')).dishes).toMatchObject(expectedDishes));
}

it('swaps dishes in the tick-list while offline', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ items: [{ name: 'Japchae' }] });
  await shop.owner.post('/dishes', {
    name: 'Bulgogi',
    price: 9000,
    sizes: [
      { label: 'S', price: 9000 },
      { label: 'L', price: 15_000 },
    ],
  });
  const app = await renderApp({ user: shop.owner, url: '/menu' });
  await pressButton('Choose dishes');
  await app.goOffline();

  await pressControl('checkbox', 'Japchae');
  await pressControl('checkbox', 'Bulgogi');
  await pressButton('Save · 1 added · 1 removed');
  await screen.findByText('Bulgogi(L)');
  await app.goOnline();

  await waitForMenuDay(shop, { items: [{ name: 'Bulgogi(S)' }, { name: 'Bulgogi(L)', price: 15_000 }] });
});

it('does not let a dish with orders be unticked', async () => {
  const shop = await createShop();
  await shop.createOrder(await shop.openMenuDay());

  await renderApp({ user: shop.owner, url: '/choose-dishes' });

  expect(await screen.findByRole('checkbox', { name: 'Japchae' })).toBeDisabled();
});

it('creates a dish that is sold only in a size', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/dishes' });

  await pressButton('Add dish');
  await fillField('Name', 'Kimchi');
  await pressButton('Add a size');
  await fillField('Size 1', '1kg');
  await fillField('Price', '13000');
  await pressControl('checkbox', 'Shrimp');
  await pressButton('Save');

  await waitForDishes(shop, [{ name: 'Kimchi', sizes: [{ label: '1kg', price: 13_000 }], allergens: ['shrimp'] }]);
});

it('uploads the same photo again on Retry', async () => {
  const shop = await createShop();
  const dish = await shop.owner.post('/dishes', { name: 'Japchae', price: 6000 });
  const pickPhoto = jest.fn().mockResolvedValueOnce({ name: 'photo.png', formValue: readFileSync(LOGO_PATH) });
  const app = await renderApp({ user: shop.owner, url: `/dishes/${dish.id}`, services: { pickPhoto } });
  app.loseNextWriteResponse();

  await pressButton('Choose photo');
  await pressButton('Retry');

  await waitFor(() => expect(app.countRequests(`/dishes/${dish.id}/photo`)).toBe(2));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Delete photo' })).toBeEnabled());
});

it('reads an ambiguous name with the answer that it was told to remember', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ items: [{ name: '제육볶음' }, { name: '제육덮밥' }] });
  await renderApp({ user: shop.owner, url: '/orders/new' });
  await Clipboard.setStringAsync('제육 2개');
  await pressButton('Paste');
  await pressControl('checkbox', 'Remember my answer for “제육”');
  await pressButton('제육볶음 ×2');

  await fillField('Original message', '제육 3개');

  expect(await screen.findByLabelText('제육볶음: 3')).toBeOnTheScreen();
});
