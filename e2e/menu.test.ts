import { expect, test } from './support/fixtures';
import { addPhotos, openFullMenu } from './support/fullMenu';

test('a tab scrolls to its category and stays in view', async ({ page, shop, orderPage }) => {
  await orderPage.openLink(await openFullMenu(shop));
  const tab = page.getByRole('link', { name: '찌개' });

  await tab.tap();

  await expect(page.getByRole('heading', { name: '소고기 찌개' })).toBeInViewport();
  await expect(tab).toHaveAttribute('aria-current', 'true');
  await expect(tab).toBeInViewport();
});

test('a photo below the first screen loads after scrolling', async ({ page, shop, orderPage }) => {
  const menuDay = await shop.openMenuDay({ items: [...'ABCDEFGH'].map((letter) => ({ name: `Dish ${letter}` })) });
  await addPhotos(shop, menuDay);
  await orderPage.openLink(menuDay);
  const photo = page.getByRole('link', { name: 'Enlarge the photo of Dish H' });

  await photo.scrollIntoViewIfNeeded();

  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 264);
});

test('a tap enlarges a photo', async ({ page, shop, orderPage }) => {
  const menuDay = await shop.openMenuDay();
  await addPhotos(shop, menuDay);
  await orderPage.openLink(menuDay);

  await page.getByRole('link', { name: 'Enlarge the photo of Japchae' }).tap();

  await expect(page.getByRole('dialog', { name: 'Japchae' }).locator('img')).toHaveAttribute('src', /large\.jpg$/);
});

test('the basket corrects a quantity', async ({ page, shop, orderPage }) => {
  await orderPage.fillOrder(await shop.openMenuDay(), { qty: '3' });

  await page.getByRole('button', { name: 'Japchae: fewer' }).tap();
  await orderPage.submitOrder();

  expect(await shop.listOrders()).toMatchObject([{ lines: [{ qty: 2 }] }]);
});

test('a returning customer orders the last of 40 dishes again in two taps', async ({ page, shop, orderPage }) => {
  await orderPage.openLink(await shop.openSale({ items: [{ name: '가지 튀김' }] }));
  await orderPage.addItem('가지 튀김');
  await orderPage.fillDetails();
  await orderPage.submitOrder();
  await orderPage.openLink(await openFullMenu(shop));
  const addButton = page.getByRole('button', { name: '가지 튀김: more' });
  await expect(addButton).toBeInViewport();

  await addButton.tap();
  await orderPage.submitOrder();

  expect((await shop.listOrders())[1]).toMatchObject({ submittedName: 'Kim', lines: [{ nameSnapshot: '가지 튀김' }] });
});

test('remembers no order for a customer who clears the checkbox', async ({ page, shop, orderPage }) => {
  await orderPage.fillOrder(await shop.openMenuDay());
  await page.getByRole('checkbox', { name: 'Remember my details' }).uncheck();

  await orderPage.submitOrder();

  expect(await page.evaluate(() => Object.values(localStorage))).toEqual(['{"isDeclined":true}']);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the basket links to the quantity of a dish', async ({ page, shop, orderPage }) => {
    await orderPage.fillOrder(await shop.openMenuDay(), { qty: '3' });
    await orderPage.submitOrder('Check the total');
    await expect(page.getByText('Japchae ×3')).toBeInViewport();

    await page.getByRole('link', { name: 'Edit' }).tap();

    await expect(orderPage.getQtyField()).toBeFocused();
  });
});
