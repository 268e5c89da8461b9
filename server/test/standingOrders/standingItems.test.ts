import { randomUUID } from 'node:crypto';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { describe, expect, it } from 'vitest';
import { database, SAVED_OFFLINE } from '../support/testServer';
import { createStandingShop, THURSDAY, TODAY } from './standingShop';

describe('a dish that is not on the menu', () => {
  it('is added once for all standing orders', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();
    await shop.createStandingOrder();

    const { items } = await shop.openMenuDay();

    expect(items).toMatchObject([{ name: 'Japchae' }, { name: 'Lunchbox', price: 8000, orderedQty: 20 }]);
  });

  it('is not on the link', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();
    const { linkToken } = await shop.openMenuDay();

    const response = await shop.guest.get(`/link/${linkToken}`);

    expect(JSON.stringify(response)).not.toContain('Lunchbox');
  });

  it('is added in the ordered size when the menu has another', async () => {
    const shop = await createStandingShop();
    const sizes = [
      { label: '소', price: 6000 },
      { label: '대', price: 9000 },
    ];
    await shop.owner.patch(`/dishes/${shop.dish.id}`, { sizes });
    await shop.createStandingOrder({ line: { sizeLabel: '大' } });

    await shop.openMenuDay({ items: [{ name: 'Lunchbox(소)', price: 6000 }] });

    expect(await shop.listOrders()).toMatchObject([{ lines: [{ nameSnapshot: 'Lunchbox(대)', unitPrice: 9000 }] }]);
  });

  it('is not copied to another day', async () => {
    const shop = await createStandingShop();
    await shop.createStandingOrder();
    const { id } = await shop.openMenuDay();

    const { items } = await shop.owner.post(`/menu-days/${id}/copy`, { date: THURSDAY });

    expect(items).toMatchObject([{ name: 'Japchae' }]);
  });
});

describe('a day whose orders were created before its menu', () => {
  async function createFilledDraft() {
    const shop = await createStandingShop();
    await shop.createStandingOrder({ startsOn: THURSDAY });
    await shop.owner.post(`/menu-days/${THURSDAY}/due-orders`, {});
    return shop;
  }

  it('shares the stock of the dish when the owner adds it', async () => {
    const shop = await createFilledDraft();

    const { items } = await shop.openLunchboxDay(THURSDAY, { closingQty: 30 });

    expect(items).toMatchObject([{ closingQty: 30, orderedQty: 10, hiddenReason: null }]);
    expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
  });

  it('takes a copy of another day, also when the copy is repeated', async () => {
    const shop = await createFilledDraft();
    const { id } = await shop.openMenuDay({ date: TODAY, items: [{}, { name: 'Lunchbox', closingQty: 30 }] });

    await shop.owner.post(`/menu-days/${id}/copy`, { date: THURSDAY });
    const { items } = await shop.owner.post(`/menu-days/${id}/copy`, { date: THURSDAY });

    expect(items).toMatchObject([{ name: 'Japchae' }, { closingQty: 30, orderedQty: 10, hiddenReason: null }]);
  });

  it('accepts an offline order for the item that an offline phone added for the dish', async () => {
    const shop = await createFilledDraft();
    const menuItemId = randomUUID();
    const items = [{ id: menuItemId, name: 'Lunchbox', price: 8000 }];
    const menuDay = await shop.owner.put(`/menu-days/${THURSDAY}`, { items }, SAVED_OFFLINE);

    const order = await shop.createOrder(menuDay, { lines: [{ menuItemId, qty: 1 }] }, SAVED_OFFLINE);

    expect(order.total).toBe(8000);
  });
});
