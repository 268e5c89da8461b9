import { screen } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { waitForOrders } from '../serverState';

const OVERWRITE_TITLE = 'Order #1: your edit replaced another change';

/** The user types a quantity and a memo. Another device saves both fields, and then the user saves. */
async function saveOverOtherForm() {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ items: [{}, { name: 'Kimchi' }] });
  const order = await shop.createOrder(menuDay);
  await renderApp({ user: shop.owner, url: `/orders/${order.id}/edit?date=${shop.today}` });
  await pressButton('Increase Japchae');
  await fillField('Memo', 'Mild');
  const lines = menuDay.items.map(({ id }) => ({ menuItemId: id, qty: 5 }));
  await shop.owner.patch(`/orders/${order.id}`, { lines, memo: '땅콩 알레르기' });
  await screen.findByLabelText('Kimchi: 5');
  await pressButton('Save');
  await screen.findByText(OVERWRITE_TITLE);
  return shop;
}

it("shows only the appended lines of a message in the order's history", async () => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay(), { rawMessage: '잡채 1' });
  await shop.owner.patch(`/orders/${order.id}`, { rawMessage: '잡채 1\n하나 추가요' });

  await renderApp({ user: shop.owner, url: `/orders/${order.id}?date=${shop.today}` });

  expect(await screen.findByText(/: \+ 하나 추가요$/)).toBeOnTheScreen();
});

describe('an edit that replaces what another open form saved', () => {
  it("is in the order's history, after the other edit", async () => {
    await saveOverOtherForm();

    expect(await screen.findByText(/Memo: None → 땅콩 알레르기/)).toBeOnTheScreen();
    expect(screen.getAllByText('Edited')).toHaveLength(2);
  });

  it('is undone by Restore in the selected fields', async () => {
    const shop = await saveOverOtherForm();
    await screen.findByText('History');
    await pressButton('1 change needs attention');
    await screen.findByText('Other phone: 땅콩 알레르기');

    await pressControl('checkbox', 'Restore: Japchae · Quantity');
    await pressButton(`Restore: ${OVERWRITE_TITLE}`);

    await screen.findByText('Everything is synced');
    await waitForOrders(shop, [{ memo: '땅콩 알레르기', lines: [{ qty: 2 }, { qty: 5 }] }]);
  });

  it('leaves a field that was edited again out of Restore', async () => {
    const shop = await saveOverOtherForm();
    const [order] = await shop.listOrders();
    await shop.owner.patch(`/orders/${order.id}`, { memo: '땅콩, 새우 알레르기' });
    await screen.findByText('History');
    await pressButton('1 change needs attention');
    await screen.findByText('Changed since to: 땅콩, 새우 알레르기');

    await pressButton(`Restore: ${OVERWRITE_TITLE}`);

    await waitForOrders(shop, [{ memo: '땅콩, 새우 알레르기', lines: [{ qty: 5 }, { qty: 5 }] }]);
  });
});

it('shows the toast of an overwrite, and not the "Saved" of the form that caused it', async () => {
  const shop = await createShop();
  const customer = await shop.createCustomer();
  await renderApp({ user: shop.owner, url: `/customers/${customer.id}/edit` });
  await fillField('Note', 'Mild');
  await shop.owner.patch(`/customers/${customer.id}`, { note: '땅콩 알레르기' });

  await pressButton('Save');

  expect(await screen.findByText('Kim: your edit replaced another change')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
