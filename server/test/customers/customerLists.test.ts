import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { createShop, setTime } from '../support/testServer';

/** Follows nextCursor with one row a page. */
async function listAllPages(shop, path, listName, query = {}) {
  const page = await shop.owner.get(`${path}?${new URLSearchParams({ ...query, limit: '1' })}`);
  if (page.nextCursor === null) return page[listName];
  return [...page[listName], ...(await listAllPages(shop, path, listName, { ...query, cursor: page.nextCursor }))];
}

async function listNames(shop, query?) {
  return (await listAllPages(shop, '/customers', 'customers', query)).map((customer) => customer.name);
}

describe('GET /customers', () => {
  it.each([
    ['민 지', ['김민지']],
    ['dodam', ['김민지']],
    ['1001', ['김민지']],
    ['+82 10-0000-1001', ['김민지']],
    ['%', ['100%']],
    ['_', []],
    ['ㄱㅁㅈ', ['김민지']],
    ['김미', ['김민지']],
    ['민지 1001', ['김민지']],
    ['(.*[\\', []],
    ['ㄱㄴㄷㄹ'.repeat(10), []],
  ])('searches for %s', async (search, expectedNames) => {
    const shop = await createShop();
    await shop.createCustomer({ name: '김민지', phone: '01000001001', aliases: ['Dodam mom'] });
    await shop.createCustomer({ name: '100%', phone: null });

    expect(await listNames(shop, { search })).toEqual(expectedNames);
  });

  it('filters by region', async () => {
    const shop = await createShop();
    await shop.createCustomer({ name: 'Kim', address: '중동 1' });
    await shop.createCustomer({ name: 'Lee', address: '상동 2' });

    expect(await listNames(shop, { region: '상동' })).toEqual(['Lee']);
  });

  it.each([
    [{}, ['Recent', 'Large', 'None']],
    [{ sort: 'totalSpent' }, ['Large', 'Recent', 'None']],
  ])('sorts with the query %j', async (query, expectedNames) => {
    const shop = await createOpenShop();
    await shop.createCustomer({ name: 'None' });
    await shop.submitLinkOrder(shop.menuDay, { name: 'Large', qty: 5 });
    setTime('2027-03-10T02:00:00.001Z');
    await shop.submitLinkOrder(shop.menuDay, { name: 'Recent' });

    expect(await listNames(shop, query)).toEqual(expectedNames);
  });

  it('returns each of several customers with equal sort values once', async () => {
    const shop = await createShop();
    for (const name of ['A', 'B', 'C']) await shop.createCustomer({ name });

    expect((await listNames(shop)).sort()).toEqual(['A', 'B', 'C']);
  });
});

it("lists a customer's orders, newest first", async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer();
  await shop.createOrder(shop.menuDay, { customerId: id });
  await shop.createOrder(shop.menuDay);
  await shop.createOrder(shop.menuDay, { customerId: id });

  expect(await listAllPages(shop, `/customers/${id}/orders`, 'orders')).toMatchObject([{ number: 3 }, { number: 1 }]);
});

it('lists the ledger with the balance after each entry', async () => {
  const shop = await createOpenShop({ store: { displayName: 'Nam' } });
  const { id } = await shop.createCustomer({ prepaidBalance: 10_000 });
  await shop.changeStatus(await shop.createOrder(shop.menuDay, { customerId: id }), 'cancelled');

  expect(await listAllPages(shop, `/customers/${id}/prepaid-entries`, 'entries')).toMatchObject([
    { kind: 'refund', amount: 6000, balance: 10_000 },
    { kind: 'order', amount: -6000, balance: 4000, orderNumber: 1, orderDate: '2027-03-10' },
    { kind: 'top_up', amount: 10_000, balance: 10_000, authorName: 'Nam' },
  ]);
});

it('sums the most-ordered items across days, without cancelled orders', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer();
  await shop.createOrder(shop.menuDay, { customerId: id, qty: 2 });
  await shop.createOrder(await shop.openMenuDay({ date: '2027-03-11' }), { customerId: id, qty: 3 });
  await shop.changeStatus(await shop.createOrder(shop.menuDay, { customerId: id }), 'cancelled');

  expect((await shop.owner.get(`/customers/${id}/most-ordered-items`)).items).toEqual([{ name: 'Japchae', qty: 5 }]);
});
