import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

const FORTY_ITEMS = Array.from({ length: 40 }, (_, index) => ({
  name: `오늘의 반찬 ${index + 1}`,
  description: `${150 + index * 10}g · 국내산 재료 · 대두, 밀 함유`,
  price: 3000 + index * 500,
  closingQty: index,
}));

const PAGE_OPENERS = {
  'order page with 40 items': async (shop, orderPage) =>
    orderPage.openLink(await shop.openMenuDay({ items: FORTY_ITEMS, notice: '배달은 4시에 출발해요' })),
  'sale page': async (shop, orderPage) => orderPage.openLink(await shop.openSale()),
  'draft page': async (shop, orderPage) => orderPage.openLink(await shop.openMenuDay({ status: 'draft' })),
  'closed page': async (shop, orderPage) => orderPage.openLink(await shop.openMenuDay({ status: 'closed' })),
  'scheduled page': async (shop, orderPage) =>
    orderPage.openLink(await shop.openSale({ startsAt: '2999-01-01T00:00:00Z', endsAt: '2999-01-02T00:00:00Z' })),
  'unknown link page': (_shop, orderPage) => orderPage.openLink({ linkToken: 'unknown' }),
  'store page with nothing open': (shop, orderPage) => orderPage.openLink(shop.store),
  'menu choice page': async (shop, orderPage) => {
    await shop.openMenuDay();
    await shop.openSale();
    await orderPage.openLink(shop.store);
  },
  'rejected form': async (shop, orderPage) => {
    await orderPage.fillOrder(await shop.openMenuDay(), { qty: '100', phone: '' });
    await orderPage.chooseDelivery('');
    await orderPage.submitOrder();
  },
  'confirmation page': async (shop, orderPage) => {
    await orderPage.fillOrder(await shop.openMenuDay());
    await orderPage.submitOrder();
  },
};

for (const [pageName, openPage] of Object.entries(PAGE_OPENERS)) {
  test.describe(pageName, () => {
    test.beforeEach(({ shop }) => shop.updateStore({ phone: '0320000000', bankAccount: '농협 000-11-2222' }));

    test('has no axe violations', async ({ page, shop, orderPage }) => {
      await openPage(shop, orderPage);

      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    });

    test('transfers at most 50 KB', async ({ page, shop, orderPage }) => {
      // Routing disables the HTTP cache.
      await page.route('**', (route) => route.continue());
      await openPage(shop, orderPage);

      const transferSizes = await page.evaluate(() =>
        performance.getEntries().flatMap((entry) => entry.transferSize ?? []),
      );

      expect(transferSizes).not.toContain(0);
      expect(transferSizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(50_000);
    });
  });
}

test('shows markup in a store name, item name and memo as text', async ({ page, shop, orderPage }) => {
  await shop.updateStore({ name: '</title><b>Sodam</b>' });
  await orderPage.openLink(await shop.openMenuDay({ items: [{ name: '"><i>Japchae</i>' }] }));
  await expect(page.getByRole('banner')).toContainText('</title><b>Sodam</b>');
  await orderPage.addItem('"><i>Japchae</i>');
  await orderPage.getField('Memo (optional)').fill('</textarea><u>Mild</u>');
  await orderPage.submitOrder();
  await orderPage.fillDetails();

  await orderPage.submitOrder();

  await expect(page.getByRole('main')).toContainText('"><i>Japchae</i>');
  await expect(page.getByRole('main')).toContainText('</textarea><u>Mild</u>');
});

test('fits the longest names and the largest amounts into 360 px', async ({ page, shop, orderPage }) => {
  const name = 'W'.repeat(40);
  await shop.updateStore({ name, defaultDeliveryFee: 10_000_000 });
  await orderPage.openLink(
    await shop.openSale({ title: name, items: [{ name, price: 10_000_000, salePrice: 9_000_000 }] }),
  );

  await orderPage.getQtyField(name).fill('99');

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
});
