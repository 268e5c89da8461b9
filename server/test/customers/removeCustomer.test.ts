import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { database, SAVED_OFFLINE } from '../support/testServer';

/** Returns the tables, of any schema, in which the text of a row matches the regular expression `pattern`. */
async function listTablesContaining(pattern) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename
  `.execute(database);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql.id(schemaname, tablename);
    const { rows } = await sql`select 1 from ${table} as record where record::text ~ ${pattern}`.execute(database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

it('leaves no name, phone number or address anywhere in the database', async () => {
  const personalData = '남궁별하|별하네집|010-?0000-?739[12]|은하수길';
  const shop = await createOpenShop();
  await shop.updateStore({ notifyChatId: '1001' });
  const details = { name: '남궁별하', phone: '01000007391', address: '중동 은하수길 1' };
  const target = await shop.createCustomer({ ...details, note: '남궁별하 어머님' });
  const source = await shop.createCustomer({ name: '별하네집', phone: '01000007392', address: '은하수길 2' });
  await shop.submitLinkOrder(shop.menuDay, { ...details, fulfilment: 'delivery' }, { 'idempotency-key': 'first' });
  await shop.createOrder(shop.menuDay, { customerId: source.id, memo: '은하수길 앞', rawMessage: '별하네집 잡채' });
  await shop.owner.post(`/customers/${source.id}/prepaid-entries`, {
    kind: 'adjustment',
    amount: 500,
    note: '남궁별하',
  });
  await shop.owner.post(`/customers/${target.id}/merge`, { sourceId: source.id });
  await shop.createOrder(shop.menuDay, { customerId: target.id });
  expect(await listTablesContaining(personalData)).toEqual(['customers', 'orders', 'prepaid_entries']);

  await shop.owner.delete(`/customers/${target.id}`);

  expect(await listTablesContaining(personalData)).toEqual([]);
});

it('keeps the amounts of an anonymized customer', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer();
  await shop.createOrder(shop.menuDay, { customerId: id });

  expect(await shop.owner.delete(`/customers/${id}`)).toMatchObject({ status: 'anonymized', totalSpent: 6000 });
  expect(await shop.listOrders()).toMatchObject([{ customerName: '', total: 6000 }]);
});

it('answers 404 for a deleted customer who had no orders', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer();

  await shop.owner.delete(`/customers/${id}`);

  expect((await shop.owner.send('GET', `/customers/${id}`)).statusCode).toBe(404);
});

it('reports a deletion to devices', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer();
  const { cursor } = await shop.owner.get('/changes');

  await shop.owner.delete(`/customers/${id}`);

  const { customers } = await shop.owner.get(`/changes?cursor=${cursor}`);
  expect(customers).toMatchObject([{ id, status: 'deleted', name: '' }]);
});

it('accepts a late offline order without restoring personal data', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer();
  await shop.owner.delete(`/customers/${id}`);

  const fields = { customerId: id, fulfilment: 'delivery', address: '중동 1', rawMessage: 'Kim 잡채' };
  const order = await shop.createOrder(shop.menuDay, fields, SAVED_OFFLINE);

  expect(order).toMatchObject({ subtotal: 6000, address: null, rawMessage: null });
});

it('rejects a deletion while the customer has a prepaid balance', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer({ prepaidBalance: 3000 });

  const response = await shop.owner.send('DELETE', `/customers/${id}`);

  expect(response.body).toMatchObject({ code: 'customer_has_balance', details: { amount: 3000 } });
});

it('rejects a deletion while a refund is due', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer();
  const order = await shop.createOrder(shop.menuDay, { customerId: id });
  await shop.owner.post(`/orders/${order.id}/payments`, { amount: 6000, method: 'cash' });
  await shop.changeStatus(order, 'cancelled');

  const response = await shop.owner.send('DELETE', `/customers/${id}`);

  expect(response.body).toMatchObject({ code: 'customer_has_refund_due', details: { amount: 6000 } });
});

it('lets the owner pay out a balance that a cancellation returns to an anonymized customer', async () => {
  const shop = await createOpenShop();
  const { id } = await shop.createCustomer({ prepaidBalance: 6000 });
  const order = await shop.createOrder(shop.menuDay, { customerId: id });
  await shop.owner.delete(`/customers/${id}`);
  await shop.changeStatus(order, 'cancelled');

  const customer = await shop.owner.post(`/customers/${id}/prepaid-entries`, { kind: 'adjustment', amount: -6000 });

  expect(customer).toMatchObject({ status: 'anonymized', prepaidBalance: 0 });
});
