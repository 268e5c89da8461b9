import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createShop, renderApp } from '../flow';
import { doubleTapButton, fillField, pressButton, pressControl } from '../interactions';

const PASTE_URL = '/paste-orders';
const ITEMS = [{ name: '잡채' }, { name: '김치찌개', closingQty: 2 }, { name: '된장찌개' }];
const FIFTY_ORDERS = Array.from({ length: 50 }, (_, index) => `[이웃${index + 1}] [오후 2:30] 잡채 2개요`).join('\n');

async function createShopWithMenu() {
  const shop = await createShop();
  return { ...shop, menu: await shop.openMenuDay({ items: ITEMS }) };
}

async function pasteThread(text: string) {
  await Clipboard.setStringAsync(text);
  await pressButton('Paste');
}

async function openReview(shop, text: string, options = {}) {
  const app = await renderApp({ user: shop.owner, url: PASTE_URL, ...options });
  await pasteThread(text);
  await screen.findByLabelText('Messages');
  return app;
}

/** Closes the app and replaces the device's storage with `rows`. Returns the previous rows. */
async function swapStorage(rows = []) {
  await screen.unmountAsync();
  const previousRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(rows);
  return previousRows;
}

/** Polls the count only: the poll shares a thread with the app, and a diff of 50 orders is slow. */
async function waitForOrders(shop, expectedOrders) {
  await waitFor(async () => expect((await shop.listOrders()).length).toBe(expectedOrders.length), { interval: 500 });
  expect(await shop.listOrders()).toMatchObject(expectedOrders);
}

async function listCustomers(shop) {
  return (await shop.owner.get('/customer-changes')).customers;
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

    await waitForOrders(shop, EXPECTED_ORDERS);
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

    await waitForOrders(shop, EXPECTED_ORDERS);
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

  it('keeps a refused draft with its reason and saves the others', async () => {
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

describe('reviewing', () => {
  it('saves the values corrected in the sheet', async () => {
    const shop = await createShopWithMenu();
    await openReview(shop, '가은: 잡채 1');

    await pressButton('Edit: 가은');
    await pressButton('Increase 된장찌개');
    fireEvent.press(screen.getAllByRole('radio', { name: 'Delivery' }).at(-1));
    await fillField('Delivery address', '중동 12');
    await fillField('Memo', '문 앞');
    await screen.findByDisplayValue('문 앞');
    await pressButton('Done');
    await screen.findByText('중동 12 · 문 앞');
    await pressButton('Save 1 order');

    await waitForOrders(shop, [{ subtotal: 12_000, fulfilment: 'delivery', address: '중동 12', memo: '문 앞' }]);
  });

  it('saves a confirmed nickname as an alias', async () => {
    const shop = await createShopWithMenu();
    await shop.createCustomer({ phone: '01011112222', prepaidBalance: 10_000 });
    await openReview(shop, '도담맘 2222: 잡채 1');

    await pressButton('Kim');
    await pressButton('Save 1 order');

    await waitFor(async () => expect(await listCustomers(shop)).toMatchObject([{ aliases: ['도담맘 2222'] }]));
  });

  it('moves a draft to Needs review when a link order takes its stock', async () => {
    const shop = await createShopWithMenu();
    await openReview(shop, '가은: 김치찌개 2');

    await shop.submitLinkOrder(shop.menu, { lines: [{ menuItemId: shop.menu.items[1].id, qty: 1 }] });

    expect(await screen.findByLabelText('Needs review 1')).toBeOnTheScreen();
  });

  it('lets the owner override a shortage', async () => {
    const shop = await createShopWithMenu();
    await openReview(shop, '가은: 김치찌개 3');

    await pressButton('Override');
    await pressButton('Save 1 order');

    await waitForOrders(shop, [{ lines: [{ qty: 3 }], hasStockConflict: false }]);
  });

  it("links a cancellation to the customer's order", async () => {
    const shop = await createShopWithMenu();
    await shop.createOrder(shop.menu, { customerId: (await shop.createCustomer({ name: '가은' })).id });
    await openReview(shop, '가은: 잡채 취소할게요');

    await pressButton('Open #1');

    expect(await screen.findByText('History')).toBeOnTheScreen();
  });

  it('leaves out one draft when a double tap lands on two cards', async () => {
    await openReview(await createShopWithMenu(), '가은: 잡채 1\n나래: 잡채 2');
    const buttons = await screen.findAllByLabelText(/^Leave out/);

    await act(async () => buttons.forEach((button) => fireEvent.press(button)));

    expect(await screen.findByLabelText('Save 1 order')).toBeOnTheScreen();
  });

  it('turns a skipped message into an order', async () => {
    const shop = await createShopWithMenu();
    await openReview(shop, '가은: 감사합니다');

    await pressButton('Make an order');
    await pressButton('Increase 잡채');
    await screen.findByLabelText('잡채: 1');
    await pressButton('Done');
    await pressButton('Save 1 order');

    await waitForOrders(shop, [{ customerName: '가은', total: 6000 }]);
  });
});

describe('an unfinished review', () => {
  async function openCorrectedReview(options = {}) {
    const app = await openReview(await createShopWithMenu(), '가은: 찌개 2개', options);
    await pressButton('된장찌개 ×2');
    await screen.findByLabelText('Ready 1');
    return app;
  }

  it('survives leaving the screen', async () => {
    await openCorrectedReview();

    await pressButton('Back');
    await pressButton('Paste orders');

    expect(await screen.findByLabelText('Ready 1')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const app = await openCorrectedReview();

    await app.restart();

    expect(await screen.findByLabelText('Ready 1')).toBeOnTheScreen();
  });

  it('keeps its corrections in a longer copy of the thread', async () => {
    await openCorrectedReview();

    await pasteThread('가은: 찌개 2개\n나래: 잡채 1');

    expect(await screen.findByLabelText('Ready 2')).toBeOnTheScreen();
  });

  it('asks before another thread replaces it', async () => {
    const { services } = await openCorrectedReview();

    await pasteThread('나래: 잡채 1');

    const expectedDialog = expect.objectContaining({ title: 'Replace the thread?' });
    await waitFor(() => expect(services.showConfirmation).toHaveBeenCalledWith(expectedDialog));
  });

  it('is removed on sign-out', async () => {
    await openCorrectedReview();

    await pressButton('Back');
    await pressControl('tab', 'More');
    await pressButton('Sign out');

    await waitFor(async () => expect(await AsyncStorage.getItem('paste-reviews')).toBeNull());
  });
});
