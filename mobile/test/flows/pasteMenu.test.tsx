import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { waitForMenuDay } from '../serverState';

async function pastePost(text) {
  await Clipboard.setStringAsync(text);
  await pressButton('Paste a post');
  await pressButton('Paste');
}

async function saveItems(buttonName) {
  await pressButton(buttonName);
  await screen.findByText('Order cutoff');
}

it('creates the menu from a post on a day without one', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner });

  await pastePost('오늘의 반찬입니다\n1. 잡채 6,000원 (10개 한정)\n2. 멸치볶음 4천원\n배달비 3,000원');
  await saveItems('Save 2 items');

  await waitForMenuDay(shop, {
    items: [
      { name: '잡채', price: 6000, closingQty: 10 },
      { name: '멸치볶음', price: 4000, closingQty: null },
    ],
  });
});

it("saves a post's description, bundle and notice", async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu' });

  await pastePost('멸치볶음 4,000원 (땅콩 포함)\n3팩 10,000원\n픽업은 4시부터');
  await saveItems('Save 1 item');

  await waitForMenuDay(shop, {
    items: [{ description: '땅콩 포함' }],
    bundles: [{ qty: 3, price: 10_000 }],
    notice: '픽업은 4시부터',
  });
});

it('updates an item that is already on the menu', async () => {
  const shop = await createShop();
  const { items } = await shop.openMenuDay({ items: [{ name: '멸치볶음', price: 4000 }] });
  await renderApp({ user: shop.owner, url: '/menu' });

  await pastePost('멸치 볶음 4,500원');
  await saveItems('Save 1 item');

  await waitForMenuDay(shop, { items: [{ id: items[0].id, price: 4500 }] });
});

it('saves a corrected price', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu' });
  await pastePost('잡채 6,000원');

  await pressButton(/잡채/);
  await fillField('Price', '6500');
  await pressButton('Done');
  await screen.findByText('6,500 won · Unlimited');
  await saveItems('Save 1 item');

  await waitForMenuDay(shop, { items: [{ price: 6500 }] });
});

it('omits an unchecked item', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu' });
  await pastePost('잡채 6,000원\n멸치볶음 4,000원');

  await pressControl('checkbox', '잡채');
  await saveItems('Save 1 item');

  await waitForMenuDay(shop, { items: [{ name: '멸치볶음' }] });
});

it('returns to the editor with the items while offline', async () => {
  const shop = await createShop();
  const app = await renderApp({ user: shop.owner });
  await screen.findByText('No menu for this day');
  await app.goOffline();

  await pastePost('잡채 6,000원');
  await saveItems('Save 1 item');

  expect(await screen.findByRole('switch', { name: '잡채 sold out' })).toBeOnTheScreen();
});

it('finds the items of typed text', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/paste-menu' });

  await fillField('Your menu post', '1. Japchae 6,000 won (limited to 10)');
  await pressButton('Find items');

  expect(await screen.findByText('6,000 won · Limit 10')).toBeOnTheScreen();
});

it.each([
  { description: 'an empty clipboard', text: '', expected: /There is nothing to paste/ },
  { description: 'a post without items', text: '오늘은 쉽니다', expected: /No items found/ },
  { description: 'oversized text', text: '가'.repeat(200_001), expected: /up to 200,000 characters/ },
  { description: 'more than 300 items', text: '잡채 6,000원\n'.repeat(301), expected: /at most 300 items/ },
])('explains $description', async ({ text, expected }) => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/menu' });

  await pastePost(text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
