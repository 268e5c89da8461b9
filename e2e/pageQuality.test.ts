import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { addPhotos, openFullMenu, SELLER_SETTINGS } from './support/fullMenu';

async function openConfirmation(shop, page, pathSuffix = '') {
  const { confirmationPath } = (await shop.submitLinkOrder(await shop.openMenuDay())).body;
  await page.goto(confirmationPath + pathSuffix);
}

async function payFirstOrder(shop) {
  const [order] = await shop.listOrders();
  await shop.owner.post(`/orders/${order.id}/payments`, { amount: order.total, method: 'transfer' });
}

/** Returns the bytes that the page has transferred, including the estimate of 300 for each response's headers. */
async function measureTransfers(page) {
  const entries = await page.evaluate(() => performance.getEntries().map((entry) => entry.toJSON()));
  const sumSizes = (pattern) =>
    entries.filter(({ name }) => pattern.test(name)).reduce((sum, entry) => sum + entry.transferSize, 0);
  return {
    codeBytes: sumSizes(/\/order\/|\.(css|js)$/),
    totalBytes: sumSizes(/^http/),
  };
}

const PAGE_OPENERS = {
  'order page with 40 dishes': async (shop, orderPage) => orderPage.openLink(await openFullMenu(shop)),
  'enlarged photo': async (shop, orderPage, page) => {
    const menuDay = await shop.openMenuDay();
    await addPhotos(shop, menuDay);
    await orderPage.openLink(menuDay);
    await page.getByRole('link', { name: 'Japchae' }).tap();
  },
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
  'rejected form': async (shop, orderPage, page) => {
    await shop.updateStore({ isDeliveryRestricted: true, deliveryTimes: ['17:00'] });
    await orderPage.openLink(await shop.openMenuDay());
    await page.getByRole('textbox', { name: 'Japchae' }).fill('100');
    await page.locator('#delivery').check();
    await page.locator('#name').fill('Kim');
    await orderPage.submitOrder(/Place order|주문하기/);
  },
  'confirmation page': (shop, _orderPage, page) => openConfirmation(shop, page),
  'confirmation of a paid order': async (shop, _orderPage, page) => {
    await openConfirmation(shop, page);
    await payFirstOrder(shop);
    await page.reload();
    await page.locator('summary').tap();
  },
  'confirmation with a refund due': async (shop, _orderPage, page) => {
    await openConfirmation(shop, page);
    await payFirstOrder(shop);
    await page.request.post(`${page.url()}/cancel`);
    await page.reload();
  },
  'change page': (shop, _orderPage, page) => openConfirmation(shop, page, '/change'),
  'policy page': (shop, _orderPage, page) => page.goto(`/policies/${shop.store.id}`),
};

for (const locale of ['en-US', 'ko-KR']) {
  test.describe(locale, () => {
    test.use({ locale });
    test.beforeEach(({ shop }) => shop.updateStore(SELLER_SETTINGS));

    for (const [pageName, openPage] of Object.entries(PAGE_OPENERS)) {
      test(`the ${pageName} has no axe violations`, async ({ page, shop, orderPage }) => {
        await openPage(shop, orderPage, page);

        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      });
    }
  });
}

test.describe('with 40 dishes and photos', () => {
  test.use({ locale: 'ko-KR' });

  test.beforeEach(async ({ page, shop, orderPage }) => {
    const menuDay = await openFullMenu(shop);
    await addPhotos(shop, menuDay);
    // On a slow connection, the script and the photos arrive well after the styles.
    await page.route(/\.(js|webp)$/, (route) => setTimeout(() => route.continue(), 300));
    await orderPage.openLink(menuDay);
    await expect(page.locator('.thumbnail img').first()).toHaveJSProperty('naturalWidth', 264);
    await page.waitForLoadState('networkidle');
  });

  test('transfers at most 30 KB of code, and 150 KB for the first screen', async ({ page }) => {
    const { codeBytes, totalBytes } = await measureTransfers(page);
    expect(codeBytes).toBeLessThanOrEqual(30_000);
    expect(totalBytes).toBeLessThanOrEqual(150_000);
  });

  test('does not shift while the photos load', async ({ page }) => {
    const shiftCount = await page.evaluate(() => {
      const observer = new PerformanceObserver(() => undefined);
      observer.observe({ type: 'layout-shift', buffered: true });
      return observer.takeRecords().length;
    });
    expect(shiftCount).toBe(0);
  });
});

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
