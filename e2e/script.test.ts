import { expect, test } from './support/fixtures';

test('the steppers update the running total', async ({ shop, orderPage }) => {
  await orderPage.openLink(await shop.openMenuDay({ items: [{}, { name: 'Kimchi', price: 4500 }] }));

  await orderPage.addItem();
  await orderPage.addItem();
  await orderPage.addItem('Kimchi');
  await orderPage.removeItem();

  await expect(orderPage.total).toHaveText('10,500 won');
});

test('the stepper stops at the remaining quantity', async ({ page, shop, orderPage }) => {
  await orderPage.openLink(await shop.openMenuDay({ items: [{ closingQty: 1 }] }));

  await orderPage.addItem();

  await expect(page.getByRole('button', { name: 'Add one Japchae' })).toBeDisabled();
});

test('one tap lowers an excessive quantity to the remaining quantity', async ({ shop, orderPage }) => {
  await orderPage.fillOrder(await shop.openMenuDay({ items: [{ closingQty: 2 }] }), { qty: '9' });

  await orderPage.removeItem();

  await expect(orderPage.getQtyField()).toHaveValue('2');
});

test('the total includes the delivery fee until the free-delivery threshold', async ({ shop, orderPage }) => {
  await shop.updateStore({ defaultDeliveryFee: 3000, freeDeliveryThreshold: 12_000 });
  await orderPage.fillOrder(await shop.openMenuDay());

  await orderPage.chooseDelivery();
  await expect(orderPage.total).toHaveText('9,000 won');
  await orderPage.addItem();
  await expect(orderPage.total).toHaveText('12,000 won');
});

test('names the amount that is missing from the delivery minimum', async ({ page, shop, orderPage }) => {
  await shop.updateStore({ minDeliverySubtotal: 15_000 });
  await orderPage.fillOrder(await shop.openMenuDay());

  await orderPage.chooseDelivery();

  await expect(page.getByText('Add 9,000 won to order delivery')).toBeVisible();
});

test('a returning customer orders two items in three taps, with no typing', async ({ shop, orderPage }) => {
  await orderPage.fillOrder(await shop.openSale());
  await orderPage.chooseDelivery('중동 12');
  await orderPage.submitOrder();
  await orderPage.openLink(await shop.openMenuDay({ items: [{}, { name: 'Kimchi', price: 4500 }] }));

  await orderPage.addItem();
  await orderPage.addItem('Kimchi');
  await orderPage.submitOrder();

  expect((await shop.listOrders())[1]).toMatchObject({
    submittedName: 'Kim',
    customerPhone: '01012345678',
    fulfilment: 'delivery',
    address: '중동 12',
    total: 10_500,
  });
});

test('the submit bar shows the remembered recipient', async ({ page, shop, orderPage }) => {
  const menuDay = await shop.openMenuDay();
  await orderPage.fillOrder(menuDay);
  await orderPage.chooseDelivery('중동 12');
  await orderPage.submitOrder();
  await orderPage.openLink(menuDay);

  await orderPage.addItem();

  await expect(page.getByText('Kim · Delivery · 중동 12')).toBeInViewport();
});

test('the submit button first leads a new customer to the details below a long menu', async ({
  page,
  shop,
  orderPage,
}) => {
  const items = Array.from({ length: 20 }, (_, index) => ({ name: `Dish ${index}` }));
  await orderPage.openLink(await shop.openMenuDay({ items }));
  await orderPage.addItem('Dish 0');

  await page.getByRole('button', { name: 'Place order' }).tap();

  await expect(orderPage.getField('Name')).toBeInViewport();
  await expect(orderPage.alert).toBeHidden();
});

test('editing a rejected field clears its error', async ({ shop, orderPage }) => {
  await orderPage.fillOrder(await shop.openMenuDay(), { phone: '1234' });
  await orderPage.submitOrder();

  await orderPage.getField('Phone').fill('010');

  await expect(orderPage.getField('Phone')).not.toHaveAccessibleDescription('Phone must be 9–11 digits');
});

test('forgets the details of a customer who clears the checkbox', async ({ page, shop, orderPage }) => {
  const menuDay = await shop.openMenuDay();
  await orderPage.fillOrder(menuDay);
  await page.getByRole('checkbox', { name: 'Remember my details' }).uncheck();
  await orderPage.submitOrder();

  await orderPage.openLink(menuDay);

  await expect(orderPage.getField('Phone')).toHaveValue('');
});

test('orders in a browser that blocks storage', async ({ page, shop, orderPage }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  await orderPage.openLink(await shop.openMenuDay());

  await orderPage.addItem();
  await orderPage.fillDetails();
  await orderPage.submitOrder();

  await expect(orderPage.title).toHaveText('Order received');
});

test('Copy puts the bank account on the clipboard', async ({ context, page, shop, orderPage }) => {
  await context.grantPermissions(['clipboard-read']);
  await shop.updateStore({ bankAccount: '농협 000-11-2222 남소담' });
  await orderPage.fillOrder(await shop.openMenuDay());
  await orderPage.submitOrder();

  await page.getByRole('button', { name: 'Copy' }).tap();

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('농협 000-11-2222 남소담');
});
