import { describe, expect, it } from 'vitest';
import { createShop, guest } from '../support/testServer';
import { getPageText, loadOrderForm } from './orderForm';

/** Returns the path of the confirmation. */
async function placeOrder(menu) {
  const submitForm = await loadOrderForm(menu);
  return (await submitForm({ qty: '2', phone: '01012345678' })).headers.location;
}

/** Returns a shop with a bank account and Kim's link order for 12,000 won. */
async function createShopWithOrder({ prepaidBalance = 0, ...orderFields } = {}) {
  const shop = await createShop();
  await shop.updateStore({ bankAccount: '농협 000-11-2222' });
  const { phone } = await shop.createCustomer({ prepaidBalance });
  const receipt = (await shop.submitLinkOrder(await shop.openMenuDay(), { qty: 2, phone, ...orderFields })).body;
  const [{ id }] = await shop.listOrders();
  return {
    readPage: () => getPageText(receipt.confirmationPath),
    payOrder: (amount) => shop.owner.post(`/orders/${id}/payments`, { amount, method: 'transfer' }),
    editOrder: (fields) => shop.owner.patch(`/orders/${id}`, fields),
    createCustomer: shop.createCustomer,
    setStatus: (status) => shop.owner.patch(`/orders/${id}/status`, { status }),
  };
}

describe('GET /confirmation/:id', () => {
  it('shows the amount to send and the bank account before the order and the phone number of the shop', async () => {
    const shop = await createShop();
    await shop.updateStore({ phone: '0321234567', bankAccount: '농협 000-11-2222' });

    const pageText = await getPageText(await placeOrder(await shop.openMenuDay()));

    expect(pageText).toMatch(
      /#1 .*Amount to send 12,000 won .*농협 000-11-2222 .*Japchae × 2 12,000 won .*032-123-4567/,
    );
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

    expect(knownPhoneText).toContain('it will be deducted when the shop confirms your order');
    expect(knownPhoneText).toBe(unknownPhoneText);
  });

  it('returns 404 for a staff order', async () => {
    const shop = await createShop();
    const order = await shop.createOrder(await shop.openMenuDay(), { source: 'instore' });

    expect((await guest.send('GET', `/confirmation/${order.id}`)).statusCode).toBe(404);
  });

  it.each([
    ['its own link', ({ menuDay }) => menuDay, false],
    ['the store link', ({ store }) => store, true],
  ])(
    'decides on "Order more" for a closed menu that was reached through %s',
    async (_link, getLinkOwner, isOffered) => {
      const shop = await createShop();
      const menuDay = await shop.openMenuDay();
      const path = await placeOrder(getLinkOwner({ menuDay, store: shop.store }));

      await shop.openMenuDay({ status: 'closed', items: menuDay.items });

      expect((await getPageText(path)).includes('Order more')).toBe(isOffered);
    },
  );

  it('outlives a replaced link without revealing the new token', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();
    const path = await placeOrder(menuDay);

    const { linkToken } = await shop.owner.post(`/menu-days/${menuDay.id}/replace-link`, {});

    expect(await guest.get(path)).not.toContain(linkToken);
  });
});

describe('the payment section', () => {
  it('asks for the rest of a partly paid order', async () => {
    const { payOrder, readPage } = await createShopWithOrder();

    await payOrder(5000);

    expect(await readPage()).toContain('Amount to send 7,000 won');
  });

  it('replaces the bank account once the order is paid', async () => {
    const { payOrder, readPage } = await createShopWithOrder();

    await payOrder(12_000);

    expect(await readPage()).toContain('Payment received');
    expect(await readPage()).not.toContain('000-11-2222');
  });

  it('deducts prepaid once the shop has confirmed', async () => {
    const { setStatus, readPage } = await createShopWithOrder({ prepaidBalance: 5000 });

    await setStatus('confirmed');

    expect(await readPage()).toContain('Amount to send 7,000 won');
  });

  it('shows no prepaid amount for an order that was cancelled before it was confirmed', async () => {
    const { setStatus, readPage } = await createShopWithOrder({ prepaidBalance: 5000 });

    await setStatus('cancelled');

    expect(await readPage()).not.toMatch(/[57],000/);
  });

  it('tells the customer of a cancelled order what to do about a transfer that is not recorded', async () => {
    const { setStatus, readPage } = await createShopWithOrder();

    await setStatus('cancelled');

    expect(await readPage()).toContain('If you have sent money');
  });

  it('shows the refund that is due for a paid order that was cancelled', async () => {
    const { payOrder, setStatus, readPage } = await createShopWithOrder();
    await payOrder(12_000);

    await setStatus('cancelled');

    expect(await readPage()).toContain('Refund due 12,000 won');
  });

  it.each([
    [{ name: '김민지' }, 'Use the name on the order (김*지)'],
    [{ name: '(주)한빛상사' }, 'Use the name on the order (한*사)'],
    [{ name: '김민지', payerName: '박준호' }, '박준호'],
  ])('names the depositor of %j', async (orderFields, expectedName) => {
    const { readPage } = await createShopWithOrder(orderFields);

    expect(await readPage()).toContain(`Depositor name ${expectedName}`);
  });

  it('names no stored customer as the depositor after staff have changed the customer', async () => {
    const { createCustomer, editOrder, readPage } = await createShopWithOrder();

    await editOrder({ customerId: (await createCustomer({ name: 'Park' })).id });

    expect(await readPage()).toContain('Depositor name Use the name on the order Copy account');
  });
});
