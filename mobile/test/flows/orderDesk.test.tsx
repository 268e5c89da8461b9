import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OrderRowSummary } from '@/components/orders/OrderRowSummary';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { selectOption } from '../pickers';
import { waitForOrders } from '../serverState';

// Records each render of a row.
jest.mock('@/components/orders/OrderRowSummary', () => ({
  OrderRowSummary: jest.fn(jest.requireActual('@/components/orders/OrderRowSummary').OrderRowSummary),
}));

/** Each order is for 6,000 won unless its fields say otherwise. */
async function renderOrders(orderFields, appOptions = {}) {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  const orders = [];
  for (const fields of orderFields) orders.push(await shop.createOrder(menuDay, fields));
  const app = await renderApp({ user: shop.owner, url: '/orders', ...appOptions });
  await screen.findByLabelText(`All ${orders.length}`);
  return { shop, app, orders };
}

function listShownNumbers() {
  return screen.queryAllByText(/^#\d+$/).map((text) => text.props.children);
}

it('completes all 30 selected orders with one payment method', async () => {
  const { shop, orders } = await renderOrders(Array(30).fill({}));

  await pressButton('Select orders');
  await pressControl('checkbox', 'Select all');
  await pressButton('Complete');
  await screen.findByLabelText('To collect: 180,000 won');
  await pressButton('Cash');

  // The latest order is the last in the queue.
  await waitFor(async () => expect((await shop.owner.get(`/orders/${orders.at(-1).id}`)).status).toBe('completed'), {
    interval: 500,
  });
  expect(await shop.listOrders()).toMatchObject(
    Array(30).fill({ status: 'completed', payments: [{ amount: 6000, method: 'cash' }] }),
  );
});

it('completes the other orders when the server rejects one', async () => {
  const { shop, orders } = await renderOrders([{}, {}], { isEventStreamBlocked: true });
  await pressButton('Select orders');
  await pressControl('checkbox', 'Select all');
  await pressButton('Complete');
  const cashButton = await screen.findByRole('button', { name: 'Cash' });
  await shop.owner.patch(`/orders/${orders[1].id}/status`, { status: 'cancelled' });

  fireEvent.press(cashButton);

  await waitForOrders(shop, [{ status: 'completed', amountPaid: 6000 }, { status: 'cancelled' }]);
});

it('keeps a payment taken offline for an order that another device has cancelled', async () => {
  const { shop, app, orders } = await renderOrders([{}]);
  await app.goOffline();
  await shop.owner.patch(`/orders/${orders[0].id}/status`, { status: 'cancelled' });

  fireEvent(await screen.findByText('#1'), 'longPress');
  await pressButton('Complete');
  await pressButton('Cash');
  await app.goOnline();

  await waitForOrders(shop, [{ status: 'cancelled', amountPaid: 6000 }]);
});

it('asks before a bulk Complete with nothing outstanding', async () => {
  const { shop, orders } = await renderOrders([{}, {}]);
  for (const { id } of orders) await shop.owner.post(`/orders/${id}/payments`, { amount: 6000, method: 'card' });
  await pressButton('Select orders');
  await pressControl('checkbox', 'Select all');

  await pressButton('Complete');

  expect(await screen.findByRole('button', { name: 'Complete 2 orders' })).toBeOnTheScreen();
});

it.each([
  { action: 'Confirm', expected: 'confirmed' },
  { action: 'Mark ready', expected: 'ready' },
])('applies $action only to the order selected by a long press', async ({ action, expected }) => {
  const { shop } = await renderOrders([{}, {}]);

  fireEvent(await screen.findByText('#2'), 'longPress');
  await pressButton(action);

  await waitForOrders(shop, [{ status: 'new' }, { status: expected }]);
});

it('acts on a selection that was made over several searches', async () => {
  const { shop } = await renderOrders([{}, {}, {}]);
  await pressButton('Select orders');
  await pressButton('Search');
  await fillField('Search orders', '1');
  await pressControl('checkbox', 'Select all');
  await fillField('Search orders', '3');
  await pressControl('checkbox', 'Select all');

  await pressButton('Confirm');

  await waitForOrders(shop, [{ status: 'confirmed' }, { status: 'new' }, { status: 'confirmed' }]);
});

it("undoes a row's action", async () => {
  await renderOrders([{}]);
  await pressButton('Confirm #1');

  await pressButton('Undo');

  expect(await screen.findByLabelText('New 1')).toBeOnTheScreen();
});

it('keeps a confirmed order in its row of the New tab while it can be undone', async () => {
  await renderOrders([{}, {}], { url: '/orders?status=new' });

  await pressButton('Confirm #2');

  await screen.findByLabelText('New 1');
  expect(listShownNumbers()).toEqual(['#2', '#1']);
});

it('ignores a second tap that lands on the next row', async () => {
  await renderOrders([{}, {}]);
  const buttons = await screen.findAllByRole('button', { name: /^Confirm #/ });

  act(() => buttons.forEach((button) => fireEvent.press(button)));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Mark ready #2' })).toBeEnabled());
  expect(screen.getByLabelText('New 1')).toBeOnTheScreen();
});

it.each([
  { filter: 'Fulfilment', option: 'Delivery' },
  { filter: 'Region', option: '상동' },
  { filter: 'Source', option: 'Comment' },
])('lists and counts only the orders whose $filter is $option', async ({ filter, option }) => {
  await renderOrders([{}, { fulfilment: 'delivery', address: '상동 12', source: 'comment' }]);
  await pressButton('Filter and sort');

  await selectOption(filter, option);

  await screen.findByLabelText('All 1');
  expect(listShownNumbers()).toEqual(['#2']);
});

it('hides paid orders under the Unpaid filter', async () => {
  const { shop, orders } = await renderOrders([{}, {}]);
  await shop.owner.post(`/orders/${orders[0].id}/payments`, { amount: 6000, method: 'card' });
  await pressButton('Filter and sort');

  await pressControl('checkbox', 'Unpaid');

  await waitFor(() => expect(listShownNumbers()).toEqual(['#2']));
});

it('finds a synced order by its temporary number', async () => {
  await renderOrders([{ temporaryNumber: 'P-7KQ2M' }, {}]);
  await pressButton('Search');

  await fillField('Search orders', 'p-7kq');

  await waitFor(() => expect(listShownNumbers()).toEqual(['#1']));
});

it('lists every order again when the search field is closed', async () => {
  await renderOrders([{}, {}]);
  await pressButton('Search');
  await fillField('Search orders', '1');
  await screen.findByLabelText('All 1');

  await pressButton('Close search');

  expect(await screen.findByLabelText('All 2')).toBeOnTheScreen();
});

it('sorts by requested time', async () => {
  await renderOrders([{ requestedTime: '17:30' }, { requestedTime: '11:00' }, {}]);
  await pressButton('Filter and sort');

  await selectOption('Sort', 'By requested time');

  await waitFor(() => expect(listShownNumbers()).toEqual(['#2', '#1', '#3']));
});

describe('with 1,500 orders', () => {
  // The tests share one shop because it takes seconds to fill. Neither depends on an order's status.
  let shop;
  let latestOrder;

  beforeAll(async () => {
    shop = await createShop();
    const menuDay = await shop.openMenuDay();
    for (let index = 0; index < 1500; index += 1) latestOrder = await shop.createOrder(menuDay);
  });

  it('counts every order and scrolls to the first', async () => {
    await renderApp({ user: shop.owner, url: '/orders' });
    await screen.findByLabelText('All 1500');
    await screen.findByText('#1500');

    const { data, ref } = screen.UNSAFE_getByType(FlashList.type).props;
    const contentOffset = { x: 0, y: ref.current.getLayout(1499).y };
    fireEvent.scroll(screen.getByText('#1500'), { nativeEvent: { contentOffset } });

    expect(data).toHaveLength(1500);
    expect(await screen.findByText('#1')).toBeOnTheScreen();
  });

  it('renders only the row of a changed order', async () => {
    await renderApp({ user: shop.owner, url: '/orders' });
    await screen.findByText('#1490');
    const shownNumbers = listShownNumbers();
    jest.mocked(OrderRowSummary).mockClear();

    await shop.owner.patch(`/orders/${latestOrder.id}/status`, { status: 'confirmed' });

    await screen.findByLabelText('Mark ready #1500');
    const renderedNumbers = jest.mocked(OrderRowSummary).mock.calls.map(([{ order }]) => `#${order.number}`);
    expect(renderedNumbers.filter((number) => shownNumbers.includes(number))).toEqual(['#1500']);
  });
});
