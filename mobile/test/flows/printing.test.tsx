import { isOrderPrinted } from '@chanjang/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { readPrinter, writeJobs, writePrinter } from '@/lib/printer/printerStorage';

import { createFakePrinterTransport, FAKE_PRINTER } from '../../../dev/fakePrinterTransport';
import { decodeRasterSlip, decodeTextSlip } from '../decodeEscPos';
import { createShop, renderApp } from '../flow';
import { pressButton, pressControl } from '../interactions';

/** Opens the app of a shop with a pickup order, #1, and a delivery order, #2. */
async function renderShop({ url = '/orders', isPaired = true } = {}) {
  const shop = await createShop({ defaultDeliveryFee: 3000 });
  const menuDay = await shop.openMenuDay({ items: [{ name: '똠얌꿍' }] });
  await shop.submitLinkOrder(menuDay, { name: '김민지', phone: '01011112222' });
  await shop.submitLinkOrder(menuDay, {
    name: '박서준',
    phone: '01033334444',
    qty: 2,
    fulfilment: 'delivery',
    address: '중동 101동 1001호',
  });
  if (isPaired) await writePrinter(AsyncStorage, { ...FAKE_PRINTER, paperWidth: 58, outputMode: 'text' });
  const printer = createFakePrinterTransport();
  const app = await renderApp({ user: shop.owner, url, services: { printerTransport: printer } });
  return { shop, menuDay, app, printer };
}

async function printUnprintedOrders() {
  await pressButton('Select orders');
  await pressButton('Select unprinted');
  await pressButton('Print');
}

async function waitForSlips(printer, slipCount) {
  await waitFor(() => expect(printer.getSlips()).toHaveLength(slipCount));
  return printer.getSlips().map(decodeTextSlip);
}

describe('Orders', () => {
  it('acceptance check 8: two selected orders print as two slips on a paired 58 mm printer', async () => {
    const { app, printer } = await renderShop({ url: '/printer', isPaired: false });
    await pressButton('Scan for printers');
    await pressButton('Pair Fake printer');
    await pressButton('Yes, it looks the same');
    await screen.findByText('The printer is ready');
    await app.restart('/orders');

    await pressButton('Select orders');
    await pressControl('checkbox', /박서준/);
    await pressControl('checkbox', /김민지/);
    await pressButton('Print');

    const [, pickupSlip, deliverySlip] = await waitForSlips(printer, 3);
    expect(pickupSlip.slice(2)).toEqual([
      '#1        Pickup',
      '김민지             010-1111-2222',
      '--------------------------------',
      '똠얌꿍                 x1  6,000',
      '--------------------------------',
      'Total                      6,000',
      'Amount due             6,000 won',
    ]);
    expect(deliverySlip.slice(2)).toEqual([
      '#2      Delivery',
      '박서준             010-3333-4444',
      '중동 101동 1001호',
      '--------------------------------',
      '똠얌꿍                x2  12,000',
      '--------------------------------',
      'Delivery fee               3,000',
      'Total                     15,000',
      'Amount due            15,000 won',
    ]);
  });

  it('acceptance check 9: with permission denied, Print shows the explanation and Open settings', async () => {
    const { printer } = await renderShop({ isPaired: false });
    printer.faults.accessErrorCode = 'permissionDenied';

    await printUnprintedOrders();

    expect(await screen.findByText(/Chanjang uses Bluetooth to send slips to your printer/)).toBeOnTheScreen();
    await pressButton('Open settings');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  });

  it('keeps the rest of a failed batch for Retry across a restart', async () => {
    const { app, printer } = await renderShop();
    printer.faults.maxSlipCount = 1;
    await printUnprintedOrders();
    await screen.findByText('Printer not connected');
    await app.restart('/printer');
    printer.faults.maxSlipCount = Infinity;

    await pressButton('Retry');

    expect((await waitForSlips(printer, 2)).map((lines) => lines[2])).toEqual(['#1        Pickup', '#2      Delivery']);
  });

  it('keeps a waiting slip whose order is newer than the stored day', async () => {
    const { shop, app } = await renderShop();
    await waitFor(async () => expect(await AsyncStorage.getItem('replica')).not.toBeNull());
    await app.goOffline();
    await writeJobs(AsyncStorage, shop.store.id, [{ type: 'order', date: shop.today, orderId: 'newer-order' }]);
    await app.restart('/printer');

    await pressButton('Retry');

    expect(await screen.findByText('Could not load the orders')).toBeOnTheScreen();
    expect(screen.getByText('1 slip waiting')).toBeOnTheScreen();
  });

  it('discards the slips that wait while Bluetooth is off', async () => {
    const { printer } = await renderShop();
    printer.faults.accessErrorCode = 'bluetoothOff';
    await printUnprintedOrders();
    await screen.findByText('Bluetooth is off');

    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('2 slips waiting')).not.toBeOnTheScreen());
  });

  it('selects an order as unprinted after another phone has edited it', async () => {
    const { shop, printer } = await renderShop();
    await printUnprintedOrders();
    await waitFor(() => expect(screen.getAllByText('Printed')).toHaveLength(2));
    const [order] = await shop.listOrders();
    await shop.owner.patch(`/orders/${order.id}`, { memo: '덜 맵게' });
    await screen.findByText('Needs reprint');

    await printUnprintedOrders();

    await screen.findByText('1 slip printed');
    expect((await waitForSlips(printer, 3))[2].slice(2, 4)).toEqual([
      '    ** REPRINT - CHANGED **',
      '#1        Pickup',
    ]);
  });

  it('prints an order entered offline, which still counts as printed after it syncs', async () => {
    const { shop, app, printer } = await renderShop({ url: '/orders/new' });
    await pressControl('radio', 'In-store');
    await pressButton('Increase 똠얌꿍');
    await app.goOffline();
    await pressButton('Save');

    await pressButton('Print');

    expect((await waitForSlips(printer, 1))[0][2]).toMatch(/^P-\w+ +Pickup$/);
    await app.goOnline();
    await waitFor(async () => expect((await shop.listOrders()).map(isOrderPrinted)).toEqual([false, false, true]));
  });

  it('removes the queue at sign-out and keeps the printer', async () => {
    const { printer } = await renderShop();
    printer.faults.isPaperOut = true;
    await printUnprintedOrders();
    await screen.findByText('Out of paper');

    await pressControl('tab', 'More');
    await pressButton('Sign out');

    await waitFor(async () => expect(await AsyncStorage.getItem('print-queue')).toBeNull());
    expect(await readPrinter(AsyncStorage)).toMatchObject({ name: 'Fake printer' });
  });
});

describe('Printer', () => {
  it('prints an image at the selected width when the Korean line is unreadable', async () => {
    const { printer } = await renderShop({ url: '/printer' });
    await pressControl('radio', '80 mm');
    await screen.findByRole('radio', { name: '80 mm', checked: true });
    await pressButton('Print test slip');

    await pressButton('No, it is garbled or missing');

    await screen.findByRole('radio', { name: 'Image', checked: true });
    await waitFor(() => expect(printer.getSlips()).toHaveLength(2));
    expect(Math.max(...decodeRasterSlip(printer.getSlips()[1]).map((row) => row.length))).toBe(504);
  });

  it('rejects pairing with a device that is not a printer', async () => {
    await renderShop({ url: '/printer', isPaired: false });
    await pressButton('Scan for printers');

    await pressButton('Pair Fake speaker');

    expect(await screen.findByText('This device cannot print')).toBeOnTheScreen();
  });
});

describe('lists', () => {
  it('prints the packing list', async () => {
    const { printer } = await renderShop();
    await pressButton('Packing and delivery');
    await pressButton('Packing list');
    await screen.findByText('Pickup 1 · Delivery 2');

    await pressButton('Print');

    expect((await waitForSlips(printer, 1))[0]).toContain('똠얌꿍                         3');
  });

  it('marks every order of a ticked bag ready', async () => {
    const { shop, menuDay } = await renderShop({ url: '/packing-list' });
    const fields = { name: 'Lee', phone: '01055556666' };
    await shop.submitLinkOrder(menuDay, { ...fields, qty: 1 });
    await shop.submitLinkOrder(menuDay, { ...fields, qty: 2 });
    await pressControl('radio', 'Bags');
    await screen.findByText('#4');

    await pressControl('checkbox', 'Bag of Lee is ready');

    expect(await screen.findByText('Marked #3, #4 ready')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Bag of Lee is ready' })).toBeChecked();
  });

  it('shares the delivery list as text, in address order', async () => {
    const { shop, menuDay, app } = await renderShop({ url: '/delivery-list' });
    await shop.submitLinkOrder(menuDay, { phone: '01055556666', fulfilment: 'delivery', address: '중동 101동 902호' });
    await screen.findByText('중동 101동 902호');

    await pressButton('Share');

    expect(app.services.shareText.mock.lastCall[0].split('\n\n').slice(1)).toEqual([
      '[중동]\n중동 101동 902호\nKim 010-5555-6666\n#3 똠얌꿍×1\nTo collect 9,000 won',
      '중동 101동 1001호\n박서준 010-3333-4444\n#2 똠얌꿍×2\nTo collect 15,000 won',
      'Stops left 2\nTotal to collect 24,000 won',
    ]);
  });

  it('completes a stop with its payment', async () => {
    const { shop } = await renderShop({ url: '/delivery-list' });

    await pressButton('Complete 중동 101동 1001호');
    await pressButton('Cash');

    expect(await screen.findByText('All delivered')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await shop.listOrders())[1]).toMatchObject({ status: 'completed', amountPaid: 15_000 }),
    );
  });
});
