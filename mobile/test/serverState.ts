import { screen, waitFor } from '@testing-library/react-native';

export function waitForOrders(shop, expectedOrders) {
  return waitFor(async () => expect(await shop.listOrders()).toMatchObject(expectedOrders));
}

/** Also waits for Order detail: the router would run an unfinished navigation in the next test. */
export async function waitForSavedOrders(shop, expectedOrders) {
  await screen.findByRole('heading', { name: /#\d/ });
  await waitForOrders(shop, expectedOrders);
}

export function waitForMenuDay(shop, expectedFields, date = shop.today) {
  return waitFor(async () => expect(await shop.owner.get(`/menu-days/${date}`)).toMatchObject(expectedFields));
}

export function waitForSales(shop, expectedSales) {
  return waitFor(async () => expect((await shop.owner.get('/sales')).sales).toMatchObject(expectedSales));
}

/** Includes merged and deleted records. */
export async function listCustomers(shop) {
  return (await shop.owner.get('/changes')).customers;
}
