import { buildBundleMenuFields } from '../dev/test/shopFixture';
import { expect, test } from './support/fixtures';

async function chooseDishes(orderPage, names) {
  for (const name of names) await orderPage.getQtyField(name).fill('1');
}

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'with JavaScript disabled', () => {
    test.use({ javaScriptEnabled });

    test('charges 10,000 won for three 3,500-won dishes under "3 for 10,000"', async ({ page, shop, orderPage }) => {
      await orderPage.openLink(await shop.openMenuDay(buildBundleMenuFields()));
      await chooseDishes(orderPage, ['Spinach', 'Radish', 'Sprouts']);
      await orderPage.fillDetails();

      await orderPage.submitOrder();

      await expect(page.getByRole('main')).toContainText('Bundle savings-500 wonTotal10,000 won');
      expect(await shop.listOrders()).toMatchObject([{ total: 10_000 }]);
    });
  });
}

test('says when one more item completes a bundle', async ({ page, shop, orderPage }) => {
  await orderPage.openLink(await shop.openMenuDay(buildBundleMenuFields()));

  await chooseDishes(orderPage, ['Spinach', 'Radish']);

  await expect(page.getByText('Add 1 more to get 3 for 10,000 won')).toBeVisible();
});

test.describe('with JavaScript disabled', () => {
  test.use({ javaScriptEnabled: false });

  test('says on request that one more item completes a bundle, and places no order', async ({
    page,
    shop,
    orderPage,
  }) => {
    await orderPage.openLink(await shop.openMenuDay(buildBundleMenuFields()));
    await chooseDishes(orderPage, ['Spinach', 'Radish']);
    await orderPage.fillDetails();

    await orderPage.submitOrder('Check the total');

    await expect(page.getByText('Add 1 more to get 3 for 10,000 won')).toBeVisible();
    expect(await shop.listOrders()).toEqual([]);
  });
});

test('applies a bundle to the running total', async ({ shop, orderPage }) => {
  await orderPage.openLink(await shop.openMenuDay(buildBundleMenuFields()));

  await chooseDishes(orderPage, ['Spinach', 'Radish', 'Sprouts']);

  await expect(orderPage.total).toHaveText('10,000 won');
});
