import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { writePrinter } from '@/lib/printer/printerStorage';

import { createFakePrinterTransport, FAKE_PRINTER } from '../../../dev/fakePrinterTransport';
import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';

it('leaves a cancelled order out of the revenue and the order count', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  const paidOrder = await shop.createOrder(menuDay, { qty: 1 });
  await shop.owner.post(`/orders/${paidOrder.id}/payments`, { amount: 6000, method: 'cash' });
  await shop.submitLinkOrder(menuDay, { qty: 2 });
  const order = await shop.createOrder(menuDay, { qty: 5, source: 'instore' });
  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

  await renderApp({ user: shop.owner });

  expect(await screen.findByText('18,000 won')).toBeOnTheScreen();
  expect(screen.getByLabelText('Orders 2')).toBeOnTheScreen();
});

it('leads to an order of an earlier date that has a refund due', async () => {
  const shop = await createShop();
  const order = await shop.createOrder(await shop.openMenuDay({ date: '2025-03-04' }));
  await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'cash' });
  await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
  await renderApp({ user: shop.owner });

  await pressButton('1 order to refund');

  expect(await screen.findByRole('button', { name: 'Refund' })).toBeOnTheScreen();
});

it('copies an earlier menu as a draft', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ date: '2025-03-04', items: [{ closingQty: 10 }] });
  await renderApp({ user: shop.owner });

  await pressButton('Copy from…');
  await pressButton('Mar 4, 2025');
  await screen.findByText('Copied 1 item', { includeHiddenElements: true });

  expect(await shop.owner.get(`/menu-days/${shop.today}`)).toMatchObject({
    status: 'draft',
    items: [{ name: 'Japchae', price: 6000, closingQty: 10 }],
  });
});

it('stops link orders with the switch', async () => {
  const shop = await createShop();
  const { linkToken } = await shop.openMenuDay();
  await renderApp({ user: shop.owner });

  await pressControl('switch', 'Accept link orders');

  await waitFor(async () => expect((await shop.guest.get(`/link/${linkToken}`)).isOpen).toBe(false));
});

it('shows an open day as closed once its cutoff has passed', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ cutoffAt: '2025-03-03T11:00:00.000Z' });

  await renderApp({ user: shop.owner });

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

it('does not offer staff to create a menu', async () => {
  const shop = await createShop();

  await renderApp({ user: await shop.addStaff() });
  await screen.findByText('No menu for this day');

  expect(screen.queryByRole('button', { name: /Create|Copy from/ })).not.toBeOnTheScreen();
});

describe("tomorrow's new order", () => {
  beforeEach(async () => {
    const shop = await createShop();
    await shop.submitLinkOrder(await shop.openMenuDay({ date: '2027-01-07' }), { name: 'Minji' });
    await renderApp({ user: shop.owner });
  });

  it('opens from its task', async () => {
    await pressButton('1 order to confirm');

    expect(await screen.findByText(/Minji/)).toBeOnTheScreen();
  });

  it('counts in the tab badge', async () => {
    expect(await screen.findByRole('tab', { name: /^Orders.*1/ })).toBeOnTheScreen();
  });
});

it('counts the unpaid orders of past dates, but not of future ones', async () => {
  const shop = await createShop();
  await shop.createOrder(await shop.openMenuDay({ date: '2027-01-05' }));
  await shop.createOrder(await shop.openMenuDay({ date: '2027-01-07' }), { qty: 2 });

  await renderApp({ user: shop.owner });

  expect(await screen.findByRole('button', { name: '1 unpaid order' })).toHaveTextContent(/6,000 won/);
});

it('prints the unprinted slips, which exclude counter sales', async () => {
  const shop = await createShop();
  const menuDay = await shop.openMenuDay();
  await shop.createOrder(menuDay);
  await shop.createOrder(menuDay, { source: 'instore', isCounterSale: true });
  await writePrinter(AsyncStorage, { ...FAKE_PRINTER, paperWidth: 58, outputMode: 'text' });
  const printerTransport = createFakePrinterTransport();
  await renderApp({ user: shop.owner, services: { printerTransport } });

  await pressButton('1 unprinted slip');

  await waitFor(() => expect(printerTransport.getSlips()).toHaveLength(1));
});

describe('the setup list', () => {
  it('omits a step that is done', async () => {
    const shop = await createShop();
    await shop.updateStore({ phone: '0321234567' });

    await renderApp({ user: shop.owner });

    await screen.findByText('Add your bank account');
    expect(screen.queryByText('Add your phone number')).not.toBeOnTheScreen();
  });

  it('can be hidden', async () => {
    await renderApp({ user: (await createShop()).owner });

    await pressButton('Hide the setup list');

    await waitFor(() => expect(screen.queryByText('Set up your shop')).not.toBeOnTheScreen());
  });
});

it('asks for the missing phone number of the store when the link opens', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ status: 'draft' });
  await renderApp({ user: shop.owner });

  await pressControl('switch', 'Accept link orders');
  await fillField('Phone', '032-123-4567');
  await pressButton('Save');

  await waitFor(async () => expect((await shop.owner.get('/me')).store.phone).toBe('0321234567'));
});

it('turns the switch off once the cutoff has passed', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ cutoffAt: '2025-03-03T11:00:00.000Z' });

  await renderApp({ user: shop.owner });

  expect(await screen.findByRole('switch', { name: 'Accept link orders' })).not.toBeChecked();
});

it('reopens a day whose cutoff has passed through the cutoff sheet', async () => {
  const shop = await createShop();
  const { linkToken } = await shop.openMenuDay({ status: 'closed', cutoffAt: '2025-03-03T11:00:00.000Z' });
  await renderApp({ user: shop.owner });

  await pressControl('switch', 'Accept link orders');
  await pressButton('Remove cutoff');

  await waitFor(async () => expect((await shop.guest.get(`/link/${linkToken}`)).isOpen).toBe(true));
});

it('names a sale that takes link orders while the menu day is closed', async () => {
  const shop = await createShop();
  await shop.openMenuDay({ status: 'closed' });
  await shop.openSale({ title: 'Kimchi week', fulfilmentDate: '2999-01-01' });

  await renderApp({ user: shop.owner });

  expect(await screen.findByRole('button', { name: 'Kimchi week' })).toHaveTextContent(/Taking link orders/);
});
