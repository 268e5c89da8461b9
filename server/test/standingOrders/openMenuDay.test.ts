import { randomUUID } from 'node:crypto';
import { deriveDueOrderId } from '@chanjang/core';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { describe, expect, it } from 'vitest';
import { database, SAVED_OFFLINE } from '../support/testServer';
import { createStandingShop, THURSDAY, TODAY } from './standingShop';

describe('opening a menu day', () => {
  it('creates the order with the agreed values', async () => {
    const shop = await createStandingShop({ store: { defaultDeliveryFee: 3000 } });
    const { id } = await shop.createStandingOrder({
      fulfilment: 'delivery',
      requestedTime: '11:30',
      line: { customUnitPrice: 7000 },
    });

    await shop.openLunchboxDay();

    expect(await shop.listOrders()).toMatchObject([
      { number: 1, status: 'new', standingOrderId: id, address: '중동 1', requestedTime: '11:30', total: 73_000 },
    ]);
  });

  it('gives the order the cash receipt number of its standing order', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder({ cashReceiptNumber: '123-45-67890' });

    await shop.openLunchboxDay();

    expect(await shop.listOrders()).toMatchObject([{ cashReceiptNumber: '1234567890' }]);
  });

  it("charges that day's price without an agreed one", async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();

    await shop.openLunchboxDay(TODAY, { price: 9000 });

    expect(await shop.listOrders()).toMatchObject([{ total: 90_000 }]);
  });

  it('creates no order while the day is a draft', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();

    await shop.openMenuDay({ status: 'draft' });

    expect(await shop.listOrders()).toEqual([]);
  });

  it('creates no order when a past day is reopened', async () => {
    const shop = await createStandingShop();
    await shop.openLunchboxDay('2027-03-09');
    await shop.setMenuStatus('closed', '2027-03-09');
    await shop.createStandingOrder({ startsOn: '2027-03-01' });

    await shop.setMenuStatus('open', '2027-03-09');

    expect(await shop.listOrders('2027-03-09')).toEqual([]);
  });

  it('takes the stock before the link can', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();
    const menuDay = await shop.openLunchboxDay(TODAY, { closingQty: 12 });

    const response = await shop.submitLinkOrder(menuDay, { qty: 3 });

    expect(response.body.message).toBe('Only 2 left');
  });

  it('gives the order with the later time a stock conflict when the stock is short', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder({ requestedTime: '12:00' });
    await shop.createStandingOrder({ requestedTime: '11:00' });

    await shop.openLunchboxDay(TODAY, { closingQty: 16 });

    expect(await shop.listOrders()).toMatchObject([
      { requestedTime: '11:00', hasStockConflict: false },
      { requestedTime: '12:00', hasStockConflict: true, stockShortfalls: [{ name: 'Lunchbox', qty: 4 }] },
    ]);
  });

  it('spends a balance once across two orders of a customer', async () => {
    const shop = await createStandingShop({ customer: { prepaidBalance: 100_000 } });
    await shop.createStandingOrder();
    await shop.createStandingOrder();

    await shop.openMenuDay();

    expect(await shop.listOrders()).toMatchObject([{ prepaidApplied: 80_000 }, { prepaidApplied: 20_000 }]);
    expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
  });

  it('creates the other orders when one has lost its delivery address', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder({ fulfilment: 'delivery' });
    await shop.createStandingOrder();
    await shop.owner.patch(`/customers/${shop.office.id}`, { address: null });

    await shop.openMenuDay();

    expect(await shop.listOrders()).toMatchObject([{ fulfilment: 'pickup' }]);
  });
});

describe('an order exists once', () => {
  it('after the day is closed and opened again', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();
    await shop.openMenuDay();

    await shop.setMenuStatus('closed');
    await shop.setMenuStatus('open');

    expect(await shop.listOrders()).toHaveLength(1);
  });

  it('after it is cancelled and the day is opened again', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();
    await shop.openMenuDay();
    const [order] = await shop.listOrders();

    await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });
    await shop.setMenuStatus('draft');
    await shop.setMenuStatus('open');

    expect(await shop.listOrders()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('when two phones open the day while a third creates its due orders', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();

    await Promise.all([
      shop.openMenuDay(),
      shop.owner.put(`/menu-days/${TODAY}`, { status: 'open' }, SAVED_OFFLINE),
      shop.owner.post(`/menu-days/${TODAY}/due-orders`, {}),
    ]);

    expect(await shop.listOrders()).toHaveLength(1);
  });

  it('when the request that creates its standing order is repeated', async () => {
    const shop = await createStandingShop();
    const id = randomUUID();
    await shop.openMenuDay();

    await shop.createStandingOrder({ id });
    await shop.createStandingOrder({ id });

    expect(await shop.listOrders()).toHaveLength(1);
  });
});

describe('a day that was opened offline while another phone paused the standing order', () => {
  async function openPausedDay() {
    const shop = await createStandingShop();
    const standingOrder = await shop.createStandingOrder();
    await shop.updateStandingOrder(standingOrder, { status: 'paused' });
    await shop.owner.put(`/menu-days/${TODAY}`, { status: 'open' }, SAVED_OFFLINE);
    return { shop, orderId: deriveDueOrderId(standingOrder.id, TODAY) };
  }

  it('has no order that nobody worked on', async () => {
    const { shop } = await openPausedDay();

    expect(await shop.listOrders()).toEqual([]);
  });

  it('has the order for which the offline phone took a payment', async () => {
    const { shop, orderId } = await openPausedDay();

    await shop.owner.post(`/orders/${orderId}/payments`, { amount: 80_000, method: 'cash' }, SAVED_OFFLINE);

    expect(await shop.listOrders()).toMatchObject([{ id: orderId, total: 80_000, amountPaid: 80_000 }]);
  });
});

describe('POST /menu-days/:date/due-orders', () => {
  it('lets staff create the orders of a date without opening its link', async () => {
    const shop = await createStandingShop();
    const staff = await shop.addStaff();
    await shop.createStandingOrder();

    const menuDay = await staff.post(`/menu-days/${THURSDAY}/due-orders`, {});

    expect(menuDay).toMatchObject({ status: 'draft', items: [{ name: 'Lunchbox', orderedQty: 10 }] });
  });

  it('gives the reason when no due order can be created', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder({ fulfilment: 'delivery' });
    await shop.owner.patch(`/customers/${shop.office.id}`, { address: null });

    const response = await shop.owner.send('POST', `/menu-days/${TODAY}/due-orders`, {});

    expect(response.body.code).toBe('address_required');
  });
});
