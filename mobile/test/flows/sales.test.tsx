import { addCalendarDays, addDaysToTimestamp } from '@chanjang/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createShop, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';
import { pickDateOrTime } from '../pickers';
import { waitForSales } from '../serverState';

/** A save navigates after its response. Without this wait, that navigation reaches the next test's app. */
function waitUntilButtonIsRemoved(name) {
  return waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}

async function openKimchiSale() {
  await pressButton('New sale');
  await fillField('Title', 'Kimchi week');
  await pressButton('Save and add items');
  await pressButton('Add item');
  await fillField('Name', 'Kimchi');
  await fillField('Original price', '10000');
  await fillField('Sale price', '8000');
  await pressButton('Save');
  await pressButton('Open');
}

describe('sale list', () => {
  it.each([
    { segment: 'Draft 1', expected: 'Unopened sale' },
    { segment: 'Scheduled 1', expected: 'Future sale' },
    { segment: 'Running 1', expected: 'Current sale' },
    { segment: 'Ended', expected: 'Past sale' },
  ])('lists only $expected under $segment', async ({ segment, expected }) => {
    const shop = await createShop();
    await shop.openSale({ title: 'Future sale', startsAt: '2999-01-01T00:00:00Z', endsAt: '2999-01-02T00:00:00Z' });
    await shop.openSale({ title: 'Unopened sale', status: 'draft' });
    await shop.openSale({ title: 'Current sale' });
    await shop.openSale({ title: 'Past sale', startsAt: '2020-01-01T00:00:00Z', endsAt: '2020-01-02T00:00:00Z' });
    await renderApp({ user: shop.owner, url: '/sales' });

    await pressControl('radio', segment);

    expect(await screen.findByText(/^(Unopened|Future|Current|Past) sale$/)).toHaveTextContent(expected);
  });

  it('shows the largest discount on the card', async () => {
    const shop = await createShop();
    await shop.openSale({ items: [{ salePrice: 4200 }, { name: 'Kimchi', salePrice: 3000 }] });

    await renderApp({ user: shop.owner, url: '/sales' });

    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  it('loads the sales after the first page', async () => {
    const shop = await createShop();
    for (let index = 0; index < 31; index += 1) await shop.openSale();
    await renderApp({ user: shop.owner, url: '/sales' });

    await pressButton('Show earlier sales');

    expect(await screen.findByText('Running 31')).toBeOnTheScreen();
  });
});

describe('sale editor', () => {
  it('creates and opens a sale with an item at a sale price', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/sales' });

    await openKimchiSale();

    await waitForSales(shop, [{ title: 'Kimchi week', status: 'open', items: [{ price: 10_000, salePrice: 8000 }] }]);
  });

  it('syncs a sale that was created offline', async () => {
    const shop = await createShop();
    const app = await renderApp({ user: shop.owner, url: '/sales' });
    await screen.findByText('No sale is running');
    await app.goOffline();

    await openKimchiSale();
    await app.goOnline();

    await waitForSales(shop, [{ title: 'Kimchi week', status: 'open', items: [{ salePrice: 8000 }] }]);
  });

  it('previews the title as it is typed', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/sales/new' });

    await fillField('Title', 'Kimchi week');

    expect(await screen.findByText('Kimchi week')).toBeOnTheScreen();
  });

  it('rejects an end before the start', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/sales/new' });

    await fillField('Title', 'Kimchi week');
    await pickDateOrTime('End date', '2020-01-01');
    await pressButton('Save and add items');

    expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  });

  it('rejects an end after the fulfilment date', async () => {
    const shop = await createShop();
    await renderApp({ user: shop.owner, url: '/sales/new' });

    await fillField('Title', 'Kimchi week');
    await pickDateOrTime('Pickup and delivery date', '2020-01-01');
    await pressButton('Save and add items');

    expect(await screen.findByText('Ordering must end by the pickup and delivery date')).toBeOnTheScreen();
  });

  it('rejects a sale price above the original price', async () => {
    const shop = await createShop();
    const sale = await shop.openSale({ status: 'draft' });
    await renderApp({ user: shop.owner, url: `/sales/${sale.id}` });

    await pressButton(/Japchae/);
    await fillField('Sale price', '7000');
    await pressButton('Save');

    expect(await screen.findByText('The sale price cannot exceed the original price')).toBeOnTheScreen();
  });

  it('preserves an end that another device changed while the title was edited', async () => {
    const shop = await createShop();
    const sale = await shop.openSale({ status: 'draft' });
    await renderApp({ user: shop.owner, url: `/sales/${sale.id}` });

    await pressButton('Title and dates');
    await fillField('Title', 'Kimchi week');
    await shop.owner.patch(`/sales/${sale.id}`, { endsAt: '2999-01-01T00:00:00.000Z' });
    await pressButton('Save');
    await waitUntilButtonIsRemoved('Save');

    await waitForSales(shop, [{ title: 'Kimchi week', endsAt: '2999-01-01T00:00:00.000Z' }]);
  });

  it('disables the fulfilment date of a sale with orders', async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await shop.submitLinkOrder(sale);

    await renderApp({ user: shop.owner, url: `/sales/${sale.id}/edit` });

    expect(await screen.findByRole('button', { name: 'Pickup and delivery date' })).toBeDisabled();
  });

  it('deletes a sale without orders', async () => {
    const shop = await createShop();
    const sale = await shop.openSale({ status: 'draft' });
    await renderApp({ user: shop.owner, url: `/sales/${sale.id}` });

    await pressButton('Delete sale');
    await screen.findByText('No sale is running');

    await waitForSales(shop, []);
  });

  it('closes a sale', async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await renderApp({ user: shop.owner, url: `/sales/${sale.id}` });

    await pressButton('Close');

    await waitForSales(shop, [{ status: 'closed' }]);
  });
});

describe('staff', () => {
  it("see none of the owner's controls", async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await renderApp({ user: await shop.addStaff(), url: `/sales/${sale.id}` });

    await pressControl('radio', 'Items');
    await screen.findByRole('switch', { name: 'Japchae sold out' });

    expect(screen.queryAllByRole('button', { name: /Close|Add item|Title and dates|Japchae/ })).toEqual([]);
  });

  it('mark an item sold out', async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await renderApp({ user: await shop.addStaff(), url: `/sales/${sale.id}` });

    await pressControl('radio', 'Items');
    await pressControl('switch', 'Japchae sold out');

    await waitForSales(shop, [{ items: [{ soldOut: true }] }]);
  });

  it('count production', async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await renderApp({ user: await shop.addStaff(), url: `/sales/${sale.id}` });

    await pressControl('radio', 'Totals');
    await pressButton('Japchae');
    await pressButton('Increase Japchae produced');

    await waitForSales(shop, [{ items: [{ producedQty: 1 }] }]);
  });
});

describe('sale orders', () => {
  it("appear live on the sale's screen", async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await renderApp({ user: shop.owner, url: `/sales/${sale.id}` });
    await screen.findByText('No orders yet');

    await shop.submitLinkOrder(sale, { name: 'Park' });

    expect(await screen.findByText('Park')).toBeOnTheScreen();
  });

  it('appear in Orders at the sale price', async () => {
    const shop = await createShop();
    await shop.submitLinkOrder(await shop.openSale(), { qty: 2 });

    await renderApp({ user: shop.owner, url: '/orders' });

    expect(await screen.findByText('8,400 won')).toBeOnTheScreen();
  });

  it("add to the menu day's revenue on Today", async () => {
    const shop = await createShop();
    const paidOrder = await shop.createOrder(await shop.openMenuDay());
    await shop.owner.post(`/orders/${paidOrder.id}/payments`, { amount: 6000, method: 'cash' });
    await shop.submitLinkOrder(await shop.openSale());

    await renderApp({ user: shop.owner });

    expect(await screen.findByText('10,200 won')).toBeOnTheScreen();
  });

  it('count on the Status board', async () => {
    const shop = await createShop();
    await shop.submitLinkOrder(await shop.openSale(), { qty: 3 });

    await renderApp({ user: shop.owner, url: '/status' });

    expect(await screen.findByLabelText('Ordered 3')).toBeOnTheScreen();
  });

  it('are read from the cached day when the sale is first opened offline', async () => {
    const shop = await createShop();
    await shop.submitLinkOrder(await shop.openSale(), { name: 'Park' });
    const app = await renderApp({ user: shop.owner, url: '/status' });
    await screen.findByText('Japchae');
    await app.goOffline();

    await act(async () => router.navigate('/sales'));
    await pressButton(/Special/);

    expect(await screen.findByText('Park')).toBeOnTheScreen();
  });

  it.each([
    { description: 'a pre-order', getFields: (shop) => ({ fulfilmentDate: addCalendarDays(shop.today, 7) }) },
    {
      description: 'a sale that ended last week',
      getFields: ({ store }) => ({
        startsAt: addDaysToTimestamp(store.createdAt, -8),
        endsAt: addDaysToTimestamp(store.createdAt, -7),
      }),
    },
  ])('can be entered for $description', async ({ getFields }) => {
    const shop = await createShop();
    const sale = await shop.openSale(getFields(shop));
    await renderApp({ user: await shop.addStaff(), url: `/sales/${sale.id}` });

    await pressButton('New order');
    await pressControl('radio', 'In-store');
    await pressButton(/^Increase Japchae/);
    await pressButton(/^Save/);
    await waitUntilButtonIsRemoved(/^Save/);

    await waitFor(async () =>
      expect((await shop.owner.get(`/sales/${sale.id}`)).orders).toMatchObject([{ total: 4200 }]),
    );
  });
});
