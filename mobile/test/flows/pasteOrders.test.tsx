import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { renderApp } from '../flow';
import { doubleTapButton, fillField, pressButton, pressControl } from '../interactions';
import { createShopWithMenu, openReview, PASTE_URL, pasteThread } from '../pasteFlow';
import { listCustomers, waitForOrders } from '../serverState';

const FIFTY_ORDERS = Array.from({ length: 50 }, (_, index) => `[이웃${index + 1}] [오후 2:30] 잡채 2개요`).join('\n');

/** Closes the app and replaces the device's storage with `rows`. Returns the previous rows. */
async function swapStorage(rows = []) {
  await screen.unmountAsync();
  const previousRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(rows);
  return previousRows;
}

/** Polls the count only: the poll shares a thread with the app, and a diff of 50 orders is slow. */
async function waitForManyOrders(shop, expectedOrders) {
  await waitFor(async () => expect((await shop.listOrders()).length).toBe(expectedOrders.length), { interval: 500 });
  expect(await shop.listOrders()).toMatchObject(expectedOrders);
}

describe('saving', () => {
  const TAPS = ['Paste orders', 'Paste', 'Save 50 orders'];
  const EXPECTED_ORDERS = Array.from({ length: 50 }, (_, index) => ({
    number: index + 1,
    customerName: `이웃${index + 1}`,
    total: 12_000,
    rawMessage: '잡채 2개요',
  }));

  it(`saves 50 clear orders in ${TAPS.length} taps from Today`, async () => {
    const shop = await createShopWithMenu();
    await renderApp({ user: shop.owner });
    await Clipboard.setStringAsync(FIFTY_ORDERS);

    for (const name of TAPS) await pressButton(name);

    await waitForManyOrders(shop, EXPECTED_ORDERS);
  });

  it(`saves 50 clear orders in ${TAPS.length} taps from Today while offline`, async () => {
    const shop = await createShopWithMenu();
    const app = await renderApp({ user: shop.owner });
    await screen.findByLabelText('Paste orders');
    await app.goOffline();
    await Clipboard.setStringAsync(FIFTY_ORDERS);

    for (const name of TAPS) await pressButton(name);
    await screen.findByText('Nothing is left to save');
    await app.goOnline();

    await waitForManyOrders(shop, EXPECTED_ORDERS);
  });

  it('queues an order once on a double tap', async () => {
    const shop = await createShopWithMenu();
    await shop.createCustomer({ name: '가은' });
    const app = await openReview(shop, '가은: 잡채 1');
    await app.goOffline();

    await doubleTapButton('Save 1 order');

    await screen.findByText('Nothing is left to save');
    expect(await screen.findByText('Offline – 1 change pending')).toBeOnTheScreen();
  });

  it('keeps a rejected draft with its reason and saves the others', async () => {
    const shop = await createShopWithMenu();
    await openReview(shop, '가은: 김치찌개 2\n나래: 잡채 1', { isEventStreamBlocked: true });
    const saveButton = await screen.findByLabelText('Save 2 orders');

    // act() defers rendering, so the screen cannot show the other order before the tap.
    await act(async () => {
      await shop.createOrder(shop.menu, { lines: [{ menuItemId: shop.menu.items[1].id, qty: 1 }] });
      fireEvent.press(saveButton);
    });

    expect(await screen.findByText('Only 1 left')).toBeOnTheScreen();
    await waitForOrders(shop, [{ customerName: null }, { customerName: '나래' }]);
  });

  it('saves typed text to the chosen sale', async () => {
    const shop = await createShopWithMenu();
    const sale = await shop.openSale({ items: [{ name: '잡채' }] });
    await renderApp({ user: shop.owner, url: PASTE_URL });

    await pressControl('radio', 'Special');
    await fillField('Comments or chat', '가은: 잡채 1');
    await pressButton('Find orders');
    await pressButton('Save 1 order');

    await waitForOrders(shop, [{ saleId: sale.id, total: 4200, source: 'comment' }]);
  });

  it('names the limit of an oversized text', async () => {
    await renderApp({ user: (await createShopWithMenu()).owner, url: PASTE_URL });

    await pasteThread('가'.repeat(200_001));

    expect(await screen.findByText(/limit of 200,000 characters/)).toBeOnTheScreen();
  });
});

describe('two phones', () => {
  it('proposes only the new messages on another phone', async () => {
    const shop = await createShopWithMenu();
    await openReview(shop, '가은: 잡채 1\n나래: 잡채 2');
    await pressButton('Save 2 orders');
    await screen.findByText('Nothing is left to save');
    await swapStorage();

    await openReview(shop, '가은: 잡채 1\n나래: 잡채 2\n다솜: 잡채 3', { user: await shop.addStaff() });
    await pressButton('Save 1 order');

    await waitForOrders(shop, [{ customerName: '가은' }, { customerName: '나래' }, { customerName: '다솜' }]);
  });

  it('yields one order and one customer when both save the same message', async () => {
    const shop = await createShopWithMenu();
    const app = await openReview(shop, '가은: 잡채 1\n나래: 잡채 2');
    await app.goOffline();
    await pressButton('Save 2 orders');
    await screen.findByText('Nothing is left to save');
    const ownerRows = await swapStorage();
    await openReview(shop, '가은: 잡채 1', { user: await shop.addStaff() });
    await pressButton('Save 1 order');
    await screen.findByText('Nothing is left to save');

    await swapStorage(ownerRows);
    await renderApp({ user: shop.owner });

    await waitForOrders(shop, [{ customerName: '가은' }, { customerName: '나래' }]);
    expect(await listCustomers(shop)).toHaveLength(2);
  });
});
