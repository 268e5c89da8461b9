import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { waitForSavedOrders } from '../serverState';

async function createSideDishShop() {
  const shop = await createShop();
  const items = ['진미채볶음', '멸치볶음', '김치찌개', '된장찌개'].map((name) => ({ name }));
  const menuDay = await shop.openMenuDay({ items });
  return { shop, menuDay, customer: await shop.createCustomer({ phone: '01012345678' }) };
}

async function pasteMessage(message) {
  await Clipboard.setStringAsync(message);
  await pressButton('Paste');
  await screen.findByDisplayValue(message);
}

it('fills in the items, fulfilment, customer and address, and keeps the text', async () => {
  const { shop, customer } = await createSideDishShop();
  const rawMessage = '진미채2 멸치볶음 하나 배달이요\n푸른마을 101동 202호\n010-1234-5678';
  await renderApp({ user: shop.owner, url: '/orders/new' });

  await pasteMessage(rawMessage);
  await screen.findByText('Kim');
  await pressButton('Save');

  const lines = [
    { nameSnapshot: '진미채볶음', qty: 2 },
    { nameSnapshot: '멸치볶음', qty: 1 },
  ];
  await waitForSavedOrders(shop, [
    { customerId: customer.id, fulfilment: 'delivery', address: '푸른마을 101동 202호', rawMessage, lines },
  ]);
});

it('starts a new customer from an unknown phone number in the text box', async () => {
  const { shop } = await createSideDishShop();
  await renderApp({ user: shop.owner, url: '/orders/new' });

  await pressControl('radio', 'Comment');
  await fillField('Original message', '진미채 2개 01099990000');

  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('010-9999-0000');
});

it('adds the candidate that the user chooses for an ambiguous item', async () => {
  const { shop } = await createSideDishShop();
  await renderApp({ user: shop.owner, url: '/orders/new' });
  await pasteMessage('찌개 2개 주세요');

  await pressButton('된장찌개 ×2');

  expect(await screen.findByLabelText('된장찌개: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('김치찌개: 0')).toBeOnTheScreen();
});

it('drops a chosen candidate when the message is replaced', async () => {
  const { shop } = await createSideDishShop();
  await renderApp({ user: shop.owner, url: '/orders/new' });
  await pasteMessage('찌개 2개 주세요');
  await pressButton('된장찌개 ×2');

  await fillField('Original message', '멸치볶음 1개');

  expect(await screen.findByLabelText('된장찌개: 0')).toBeOnTheScreen();
});

it('does not save while an issue is unreviewed', async () => {
  const { shop, customer } = await createSideDishShop();
  await renderApp({ user: shop.owner, url: `/orders/new?customerId=${customer.id}` });
  await pasteMessage('진미채 1개 찌개 2개 주세요');

  await pressButton('Save');

  expect(await screen.findByText('Check the highlighted parts of the message first.')).toBeOnTheScreen();
});

it('replaces a quantity that the user chose only on request', async () => {
  const { shop } = await createSideDishShop();
  await renderApp({ user: shop.owner, url: '/orders/new' });
  await pressButton('Increase 진미채볶음');

  await pasteMessage('진미채 3개');
  expect(screen.getByLabelText('진미채볶음: 1')).toBeOnTheScreen();
  await pressButton('Use the message');

  expect(await screen.findByLabelText('진미채볶음: 3')).toBeOnTheScreen();
});

it("links a cancellation to the customer's order and applies nothing", async () => {
  const { shop, menuDay, customer } = await createSideDishShop();
  await shop.createOrder(menuDay, { customerId: customer.id });
  await renderApp({ user: shop.owner, url: '/orders/new' });

  await pasteMessage('진미채 1개 취소해 주세요 010-1234-5678');

  expect(await screen.findByRole('button', { name: 'Open #1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('진미채볶음: 0')).toBeOnTheScreen();
});
