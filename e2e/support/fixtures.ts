import { test as baseTest } from '@playwright/test';
import { createHttpTransport } from '../../dev/test/apiClient';
import { createShopFixture } from '../../dev/test/shopFixture';
import { createOrderPage } from './orderPage';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  // Workers load this file after the global setup has set the variable.
  baseURL: process.env.TEST_API_URL,
  shop: async ({ baseURL }, use) => use(await createShopFixture(createHttpTransport(baseURL))),
  orderPage: ({ page }, use) => use(createOrderPage(page)),
});
