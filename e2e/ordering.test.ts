import { expect, test } from './support/fixtures';

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'with JavaScript disabled', () => {
    test.use({ javaScriptEnabled });

    test('acceptance check 3: a link order of 3 leaves ordered 3 and remaining 7', async ({ shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay({ items: [{ closingQty: 10 }] }), { qty: '3' });

      await orderPage.submitOrder();

      await expect(orderPage.title).toHaveText('Order received');
      expect(await shop.listOrders()).toMatchObject([{ number: 1, source: 'link', total: 18_000 }]);
      expect(await shop.owner.get(`/status-board?date=${shop.today}`)).toMatchObject({
        items: [{ orderedQty: 3, remainingQty: 7 }],
      });
    });

    test('acceptance check 4: with 2 remaining, an order of 3 is rejected with "Only 2 left"', async ({
      shop,
      orderPage,
    }) => {
      await orderPage.fillOrder(await shop.openMenuDay({ items: [{ closingQty: 2 }] }), { qty: '3' });

      await orderPage.submitOrder();

      await expect(orderPage.getQtyField()).toHaveAccessibleDescription('Only 2 left');
      expect(await shop.listOrders()).toEqual([]);
    });

    test('charges the sale price for a sale order', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openSale({ items: [{ price: 6000, salePrice: 4200 }] }), { qty: '2' });
      await expect(page.getByRole('listitem').first()).toContainText('30%4,200 wonOriginal price 6,000 won');

      await orderPage.submitOrder();

      expect(await shop.listOrders()).toMatchObject([{ total: 8400 }]);
    });

    test('marks an item that sells out while the form is open', async ({ shop, orderPage }) => {
      const menuDay = await shop.openMenuDay({ items: [{ closingQty: 1 }] });
      await orderPage.fillOrder(menuDay);
      await shop.submitLinkOrder(menuDay);

      await orderPage.submitOrder();

      await expect(orderPage.getQtyField()).toHaveAccessibleDescription('Sold out');
      await expect(orderPage.getQtyField()).toHaveValue('1');
    });

    test('rejects a page loaded before the cutoff and submitted after it', async ({ shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay({ cutoffAt: '2999-01-01T00:00:00Z' }));
      await shop.openMenuDay({ items: [], cutoffAt: shop.store.createdAt });

      await orderPage.submitOrder();

      await expect(orderPage.alert).toHaveText('Ordering closed');
      await expect(orderPage.getField('Name')).toHaveValue('Kim');
      expect(await shop.listOrders()).toEqual([]);
    });

    test('shows the new total before it accepts a price that changed while the form was open', async ({
      shop,
      orderPage,
    }) => {
      const menuDay = await shop.openMenuDay();
      await orderPage.fillOrder(menuDay, { qty: '2' });
      await shop.openMenuDay({ items: [{ id: menuDay.items[0].id, price: 7000 }] });

      await orderPage.submitOrder();
      await expect(orderPage.alert).toContainText('The total is now 14,000 won');
      await expect(orderPage.getQtyField()).toHaveAccessibleDescription('The price has changed. It was 6,000 won');
      await orderPage.submitOrder();

      expect(await shop.listOrders()).toMatchObject([{ total: 14_000 }]);
    });

    test('rejects a delivery fee that changed while the form was open', async ({ shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay());
      await orderPage.chooseDelivery();
      await shop.updateStore({ defaultDeliveryFee: 3000 });

      await orderPage.submitOrder();

      await expect(orderPage.alert).toContainText('The total is now 9,000 won');
    });

    test('keeps everything typed when a field is rejected', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay(), { qty: '２', phone: '1234' });
      await orderPage.chooseDelivery('상동 5');
      await orderPage.getField('Memo (optional)').fill('Less spicy\nplease');

      await orderPage.submitOrder();

      await expect(orderPage.getQtyField()).toHaveValue('２');
      await expect(page.getByRole('radio', { name: 'Delivery' })).toBeChecked();
      await expect(orderPage.getField('Address')).toHaveValue('상동 5');
      await expect(orderPage.getField('Name')).toHaveValue('Kim');
      await expect(orderPage.getField('Phone')).toHaveValue('1234');
      await expect(orderPage.getField('Memo (optional)')).toHaveValue('Less spicy\nplease');
    });

    test('scrolls to a rejected field below a long menu', async ({ page, shop, orderPage }) => {
      const items = [{}, ...Array.from({ length: 20 }, (_, index) => ({ name: `Dish ${index}` }))];
      await orderPage.fillOrder(await shop.openMenuDay({ items }), { phone: '1234' });

      await orderPage.submitOrder();

      await expect(page.getByText('Phone must be 9–11 digits')).toBeInViewport();
    });

    test('creates one order when the confirmation is reloaded', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay());
      await orderPage.submitOrder();

      await page.reload();

      await expect(orderPage.title).toHaveText('Order received');
      expect(await shop.listOrders()).toHaveLength(1);
    });

    test('creates one order when the form is submitted again after Back', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay());
      await orderPage.submitOrder();
      await page.goBack();

      await orderPage.submitOrder();

      await expect(orderPage.alert).toContainText('You have already sent this exact order');
      expect(await shop.listOrders()).toHaveLength(1);
    });

    test('creates an identical second order once the customer confirms it', async ({ shop, orderPage }) => {
      const menuDay = await shop.openMenuDay();
      await orderPage.fillOrder(menuDay);
      await orderPage.submitOrder();
      await orderPage.fillOrder(menuDay);
      await orderPage.submitOrder();

      await orderPage.submitOrder('Order it again');

      expect(await shop.listOrders()).toHaveLength(2);
    });

    test('creates an identical second order through "Order more"', async ({ page, shop, orderPage }) => {
      await orderPage.fillOrder(await shop.openMenuDay());
      await orderPage.submitOrder();
      await page.getByRole('link', { name: 'Order more' }).tap();
      await orderPage.getQtyField().fill('1');
      await orderPage.fillDetails();

      await orderPage.submitOrder();

      expect(await shop.listOrders()).toHaveLength(2);
    });
  });
}

test('creates one order when both posts of a double submit reach the server', async ({ page, shop, orderPage }) => {
  await orderPage.fillOrder(await shop.openMenuDay());
  // The browser discards the response to the first tap when the second tap starts a navigation.
  await page.route(
    '**/order/*',
    async (route) => {
      await route.fetch({ maxRedirects: 0 });
      await route.abort('aborted');
    },
    { times: 1 },
  );
  await Promise.all([page.waitForEvent('requestfailed'), page.getByRole('button', { name: 'Place order' }).tap()]);

  await orderPage.submitOrder();

  await expect(orderPage.title).toHaveText('Order received');
  expect(await shop.listOrders()).toHaveLength(1);
});

test('orders from the sale chosen behind the store link', async ({ page, shop, orderPage }) => {
  await shop.openMenuDay();
  const sale = await shop.openSale({ title: 'Weekend special' });
  await orderPage.openLink(shop.store);

  await page.getByRole('link', { name: 'Weekend special' }).tap();
  await orderPage.addItem();
  await orderPage.fillDetails();
  await orderPage.submitOrder();

  expect(await shop.listOrders()).toMatchObject([{ saleId: sale.id }]);
});
