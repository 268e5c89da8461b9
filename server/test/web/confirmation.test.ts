import { describe, expect, it } from 'vitest';
import { createShop, guest } from '../support/testServer';
import { loadOrderForm } from './orderForm';

/** Returns the path of the confirmation. */
async function placeOrder(menu) {
  const submitForm = await loadOrderForm(menu);
  return (await submitForm({ qty: '2', phone: '01012345678' })).headers.location;
}

async function getPageText(path) {
  return (await guest.get(path)).replace(/(\s*<.*?>\s*)+/g, ' ');
}

describe('GET /confirmation/:id', () => {
  it('shows the order, the bank account and the phone number of the shop', async () => {
    const shop = await createShop();
    await shop.updateStore({ phone: '0321234567', bankAccount: '농협 000-11-2222' });

    const pageText = await getPageText(await placeOrder(await shop.openMenuDay()));

    expect(pageText).toMatch(/#1 .*Japchae × 2 12,000 won Total 12,000 won .*농협 000-11-2222 .*032-123-4567/);
  });

  it('shows the current status', async () => {
    const shop = await createShop();
    const path = await placeOrder(await shop.openMenuDay());
    const [order] = await shop.listOrders();

    await shop.owner.patch(`/orders/${order.id}/status`, { status: 'cancelled' });

    expect(await getPageText(path)).toContain('This order was cancelled');
  });

  it('is the same for a customer with a prepaid balance and for an unknown phone number', async () => {
    const [shop, otherShop] = await Promise.all([createShop(), createShop()]);
    await shop.createCustomer({ phone: '01012345678', prepaidBalance: 5000 });

    const knownPhoneText = await getPageText(await placeOrder(await shop.openMenuDay()));
    const unknownPhoneText = await getPageText(await placeOrder(await otherShop.openMenuDay()));

    expect(knownPhoneText).toContain('If you have a prepaid balance with the shop, it is deducted first.');
    expect(knownPhoneText).toBe(unknownPhoneText);
  });

  it('returns 404 for a staff order', async () => {
    const shop = await createShop();
    const order = await shop.createOrder(await shop.openMenuDay(), { source: 'instore' });

    expect((await guest.send('GET', `/confirmation/${order.id}`)).statusCode).toBe(404);
  });

  it('outlives a replaced link without revealing the new token', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    const path = await placeOrder(menuDay);

    const { linkToken } = await shop.owner.post(`/menu-days/${menuDay.id}/replace-link`, {});

    expect(await guest.get(path)).not.toContain(linkToken);
  });
});
