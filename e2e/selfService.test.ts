import { expect, test } from './support/fixtures';

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'without JavaScript', () => {
    test.use({ javaScriptEnabled });

    test('a customer replaces one dish with another', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay({ items: [{}, { name: 'Kimchi', price: 4500 }] }));
      await orderPage.submitOrder();

      await page.getByRole('link', { name: 'Change order' }).tap();
      await orderPage.getQtyField().fill('');
      await orderPage.getQtyField('Kimchi').fill('2');
      await orderPage.submitOrder('Save changes');

      expect(await shop.listOrders()).toMatchObject([{ lines: [{ nameSnapshot: 'Kimchi', qty: 2 }], total: 9000 }]);
    });

    test('a customer cancels an order', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay());
      await orderPage.submitOrder();

      await page.getByText('Cancel order').tap();
      await orderPage.submitOrder('Yes, cancel it');

      await expect(orderPage.title).toHaveText('This order was cancelled');
    });

    test('a customer chooses a region and a delivery time', async ({ page, shop, orderPage }) => {
      await shop.updateStore({ isDeliveryRestricted: true, pickupTimes: ['12:00'], deliveryTimes: ['17:00'] });
      await orderPage.fillOrder(await shop.openMenuDay());

      await orderPage.chooseDelivery('은하마을 512호');
      await page.getByLabel('Delivery region').selectOption('상동');
      await page.getByLabel('Delivery time').selectOption('5:00 PM');
      await orderPage.submitOrder();

      expect(await shop.listOrders()).toMatchObject([{ region: '상동', requestedTime: '17:00' }]);
    });

    test('a customer adds a depositor name and a cash receipt number', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay());

      await page.getByText('Depositor or cash receipt').tap();
      await orderPage.getField('Depositor name').fill('Park');
      await orderPage.getField('Cash receipt number').fill('123-45-67890');
      await orderPage.submitOrder();

      expect(await shop.listOrders()).toMatchObject([{ payerName: 'Park', cashReceiptNumber: '1234567890' }]);
    });
  });
}

test('the confirmation shows a payment without a reload', async ({ page, shop, orderPage }) => {
  await page.clock.install();
  await orderPage.fillOrder(await shop.openMenuDay());
  await orderPage.submitOrder();
  const [order] = await shop.listOrders();

  await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'transfer' });
  await page.clock.fastForward(10_000);

  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible();
});

test('the link leads back to the confirmation after ordering has closed', async ({ page, shop, orderPage }) => {
  const menuDay = await shop.openMenuDay();
  await orderPage.fillOrder(menuDay);
  await orderPage.submitOrder();
  await shop.openMenuDay({ status: 'closed', items: menuDay.items });
  await orderPage.openLink(menuDay);

  await page.getByRole('link', { name: 'Your order #1' }).tap();

  await expect(orderPage.title).toHaveText('Order received');
});

test('a change keeps the remembered details', async ({ page, shop, orderPage }) => {
  const menuDay = await shop.openMenuDay();
  await orderPage.fillOrder(menuDay);
  await orderPage.submitOrder();
  await page.getByRole('link', { name: 'Change order' }).tap();
  await orderPage.addItem();
  await orderPage.submitOrder('Save changes');

  await orderPage.openLink(menuDay);

  await expect(orderPage.getField('Name')).toHaveValue('Kim');
});

test("a forwarded confirmation does not join the reader's own orders", async ({ page, shop, orderPage }) => {
  const menuDay = await shop.openMenuDay();
  await orderPage.fillOrder(menuDay);
  await orderPage.submitOrder();

  await page.goto((await shop.submitLinkOrder(menuDay)).body.confirmationPath);
  await orderPage.openLink(menuDay);

  await expect(page.getByRole('link', { name: 'Your order' })).toHaveText([/#1/]);
});
