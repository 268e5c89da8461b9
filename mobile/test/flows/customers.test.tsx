import { screen, waitFor } from '@testing-library/react-native';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton } from '../interactions';
import { selectOption } from '../pickers';

async function openCustomer(shop, fields?, user = shop.owner) {
  const { id } = await shop.createCustomer(fields);
  const app = await renderApp({ user, url: `/customers/${id}` });
  await screen.findByText('Prepaid balance');
  return { app, id, getCustomer: () => shop.owner.get(`/customers/${id}`) };
}

function listVisibleNames() {
  return screen.queryAllByText(/^(Kim|Lee)$/).map((element) => element.props.children);
}

it('searches the list by nickname', async () => {
  const shop = await createShop();
  await shop.createCustomer({ name: 'Kim' });
  await shop.createCustomer({ name: 'Lee', aliases: ['도담맘'] });
  await renderApp({ user: shop.owner, url: '/customers' });

  await fillField('Search by name or phone', '도담');

  await waitFor(() => expect(listVisibleNames()).toEqual(['Lee']));
});

it('sorts the list by last order or total spent', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ date: '2020-01-02' });
  await shop.createOrder(menuDay, { customerId: (await shop.createCustomer({ name: 'Lee' })).id, qty: 5 });
  await shop.createOrder(menuDay, { customerId: (await shop.createCustomer({ name: 'Kim' })).id });
  await renderApp({ user: shop.owner, url: '/customers' });
  await waitFor(() => expect(listVisibleNames()).toEqual(['Kim', 'Lee']));

  await selectOption('Sort', 'Total spent');

  await waitFor(() => expect(listVisibleNames()).toEqual(['Lee', 'Kim']));
});

it.each([
  ['history', 'Jan 2, 2020'],
  ['ledger', 'Balance 8,000 won'],
  ['most-ordered items', '×2'],
])('shows a new order in the %s', async (_section, expectedText) => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay({ date: '2020-01-02' });
  const { id } = await openCustomer(shop, { prepaidBalance: 20_000 });

  await shop.createOrder(menuDay, { customerId: id, qty: 2 });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('starts a new order with the customer selected', async () => {
  const shop = await createShop();
  await shop.openMenuDay();
  await openCustomer(shop, { phone: '01000001001', address: '중동 1' });

  await pressButton('New order');

  expect(await screen.findByText('010-0000-1001 · 중동')).toBeOnTheScreen();
});

it('creates a customer offline and syncs it later', async () => {
  const shop = await createShop();
  const app = await renderApp({ user: shop.owner, url: '/customers' });
  await screen.findByText('No customers yet');
  await app.goOffline();

  await pressButton('Add customer');
  await fillField('Name', '도담맘');
  await fillField('Address', '상동 7');
  await pressButton('Save');
  await screen.findByText('Prepaid balance');
  await app.goOnline();

  await waitFor(async () =>
    expect((await shop.owner.get('/customers')).customers).toMatchObject([{ name: '도담맘', region: '상동' }]),
  );
});

it("saves an edit without undoing another phone's edit", async () => {
  const shop = await createShop();
  const { id, getCustomer } = await openCustomer(shop);
  await pressButton('Edit customer');
  await fillField('Nicknames', '도담맘, 902호');
  await shop.owner.patch(`/customers/${id}`, { note: 'Mild' });

  await pressButton('Save');
  await screen.findByText('Prepaid balance');

  await waitFor(async () => expect(await getCustomer()).toMatchObject({ aliases: ['도담맘', '902호'], note: 'Mild' }));
});

it.each([
  ['Phone', '010-0000-1001', 'Lee already has this phone number'],
  ['Nicknames', '가'.repeat(41), 'Use at most 40 characters'],
])('explains an invalid value of %s', async (label, text, expectedMessage) => {
  const shop = await createShop();
  await shop.createCustomer({ name: 'Lee', phone: '01000001001' });
  await openCustomer(shop);
  await pressButton('Edit customer');

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('subtracts an adjustment from the balance', async () => {
  const { getCustomer } = await openCustomer(await createShop(), { prepaidBalance: 10_000 });

  await pressButton('Adjust');
  await fillField('Amount', '3000');
  await pressButton('Save');

  await waitFor(async () => expect((await getCustomer()).prepaidBalance).toBe(7000));
});

it('merges a nickname into the customer', async () => {
  const shop = await createShop();
  await shop.createCustomer({ name: '도담맘', phone: null, prepaidBalance: 3000 });
  const { getCustomer } = await openCustomer(shop);

  await pressButton('Manage customer');
  await pressButton('Merge customers');
  await fillField('Search customers', '도담');
  await pressButton('도담맘');
  await pressButton('Merge');

  await screen.findByText('Merged');
  expect(await getCustomer()).toMatchObject({ aliases: ['도담맘'], prepaidBalance: 3000 });
});

it('deletes a customer', async () => {
  const shop = await createShop();
  await openCustomer(shop);

  await pressButton('Manage customer');
  await pressButton('Delete customer');

  await screen.findByText('Deleted');
  expect((await shop.owner.get('/customers')).customers).toEqual([]);
});

it('names the open orders and the debt of a customer before the deletion', async () => {
  const shop = await createShop();
  const { id } = await shop.createCustomer({ address: '중동 1' });
  await shop.createOrder(await shop.openMenuDay(), { customerId: id, fulfilment: 'delivery' });
  const { services } = await renderApp({ user: shop.owner, url: `/customers/${id}` });

  await pressButton('Manage customer');
  await pressButton('Delete customer');

  expect(services.showConfirmation.mock.lastCall[0].message).toMatch(/#1 Delivery.*Unpaid: 6,000 won/s);
});

it('warns of an unissued cash receipt before the deletion', async () => {
  const shop = await createShop();
  const { id } = await shop.createCustomer();
  const order = await shop.createOrder(await shop.openMenuDay(), { customerId: id, cashReceiptNumber: '01011112222' });
  await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'cash' });
  const { services } = await renderApp({ user: shop.owner, url: `/customers/${id}` });

  await pressButton('Manage customer');
  await pressButton('Delete customer');

  expect(services.showConfirmation.mock.lastCall[0].message).toContain('A cash receipt is still to issue');
});

it('saves the region that the form shows after the address is edited', async () => {
  const shop = await createShop();
  const { id } = await shop.createCustomer({ address: '길주로 1', region: '중동' });
  await renderApp({ user: shop.owner, url: `/customers/${id}/edit` });

  await fillField('Address', '상동 2');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await shop.owner.get(`/customers/${id}`)).toMatchObject({ address: '상동 2', region: '중동' });
});

it('adds a second phone number', async () => {
  const shop = await createShop();
  const { id } = await shop.createCustomer();
  await renderApp({ user: shop.owner, url: `/customers/${id}/edit` });

  await pressButton('Add another number');
  await fillField('Other numbers', '032-123-0001');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect((await shop.owner.get(`/customers/${id}`)).otherPhones).toEqual(['0321230001']);
});

it('shows the unpaid orders of a record that was merged into another', async () => {
  const shop = await createShop();
  const [target, source] = [await shop.createCustomer(), await shop.createCustomer()];
  await shop.createOrder(await shop.openMenuDay(), { customerId: source.id });
  await shop.owner.post(`/customers/${target.id}/merge`, { sourceId: source.id });

  await renderApp({ user: shop.owner, url: `/unpaid/orders?customerId=${source.id}` });

  expect(await screen.findByText(/Japchae/)).toBeOnTheScreen();
});

it('shows the error for deleting a customer with a balance', async () => {
  await openCustomer(await createShop(), { prepaidBalance: 3000 });

  await pressButton('Manage customer');
  await pressButton('Delete customer');

  expect(await screen.findByText(/still has a prepaid balance of 3,000 won/)).toBeOnTheScreen();
});

it('shows a notice for a balance that a cancellation returned to a deleted customer', async () => {
  const shop = await createShop();
  const { id } = await shop.createCustomer({ prepaidBalance: 6000 });
  const order = await shop.createOrder(await shop.openMenuDay(), { customerId: id });
  await shop.owner.delete(`/customers/${id}`);
  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
  await renderApp({ user: shop.owner, url: '/customers' });

  await pressButton('See balance');

  expect(await screen.findByRole('button', { name: 'Adjust' })).toBeEnabled();
});

it('disables deletion offline and shows the reason', async () => {
  const { app } = await openCustomer(await createShop());
  await app.goOffline();

  await pressButton('Manage customer');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete customer' })).toBeDisabled();
});

it("offers staff a top-up but none of the owner's actions", async () => {
  const shop = await createShop();

  await openCustomer(shop, {}, await shop.addStaff());

  expect(screen.getByRole('button', { name: 'Top up' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Adjust|Manage customer)$/ })).toBeNull();
});
