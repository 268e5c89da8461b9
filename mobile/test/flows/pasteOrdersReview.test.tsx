import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../interactions';
import { createShopWithMenu, openReview, pasteThread } from '../pasteFlow';
import { listCustomers, waitForOrders } from '../serverState';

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

  it('applies a change to the saved order in one tap', async () => {
    const shop = await createShopWithMenu();
    await shop.createOrder(shop.menu, { customerId: (await shop.createCustomer({ name: '가은' })).id });
    await openReview(shop, '가은: 잡채 말고 된장찌개 2개로 주세요');

    await pressButton('Apply');

    await waitForOrders(shop, [{ lines: [{ nameSnapshot: '된장찌개', qty: 2 }] }]);
  });

  it('accepts a reading with several marked words in one tap', async () => {
    await openReview(await createShopWithMenu(), '가은: 엄마가 잡채 2개 사오래요');

    await pressButton('Looks right');

    expect(await screen.findByLabelText('Ready 1')).toBeOnTheScreen();
  });

  it("saves a message's phone number to a customer who has none", async () => {
    const shop = await createShopWithMenu();
    await shop.createCustomer({ name: '가은', phone: null });
    await openReview(shop, '가은: 잡채 1 010-5555-6666');

    await pressButton('Save number 010-5555-6666');

    await waitFor(async () => expect(await listCustomers(shop)).toMatchObject([{ phone: '01055556666' }]));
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
  async function openCorrectedReview() {
    const app = await openReview(await createShopWithMenu(), '가은: 찌개 2개');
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
