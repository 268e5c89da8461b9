import { readFileSync } from 'node:fs';
import { customerSchema, menuDaySchema, orderSchema } from '@chanjang/core';
import { createTemporaryDatabase } from '@chanjang/dev/database/databases';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { connectDatabase } from '@chanjang/server/src/database/connection';
import { migrateDatabase } from '@chanjang/server/src/database/migrate';
import { serverClock } from '@chanjang/server/test/support/serverClock';
import { buildServerForTest } from '@chanjang/server/test/support/isolatedServer';
import { describe, expect, it, onTestFinished } from 'vitest';
import device from './fixtures/release-1.0.0/device.json';
import recordedResponses from './fixtures/release-1.0.0/responses.json';
import { readDay } from './support/readDay';
import { createPhone } from './support/startPhone';

const DATABASE_DUMP = readFileSync(new URL('fixtures/release-1.0.0/database.sql', import.meta.url), 'utf8');

/** The route of the recorded day has been removed. */
const { '/days/2027-03-10': RECORDED_DAY, ...RECORDED_RESPONSES } = recordedResponses;

/** setupSql runs on the schema of release 1.0.0, before the migrations. */
async function restoreServer(setupSql = '') {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const database = await connectDatabase(databaseUrl);
  onTestFinished(() => database.destroy());
  await database.pool.query(DATABASE_DUMP + setupSql);
  await migrateDatabase(database);
  const { transport } = buildServerForTest({ database, clock: serverClock });
  return { transport, owner: createApiClient(transport, device.secureStore['session-token']) };
}

/**
 * The stored queue has one rejected edit and one pending mutation of each of the 15 types. The server has already
 * applied the first of them, a production count, but its response was lost.
 */
async function restorePhone(changedRows = {}) {
  const { transport, owner } = await restoreServer();
  const phone = createPhone(transport);
  for (const [key, value] of Object.entries({ ...device.asyncStorage, ...changedRows }))
    phone.disk.rows.set(key, value);
  for (const [key, value] of Object.entries(device.secureStore)) await phone.secureStorage.setItem(key, value);
  phone.goOffline();
  await phone.restartApp();
  return { phone, owner };
}

it('answers from a database of release 1.0.0 as that release did', async () => {
  const { owner } = await restoreServer();

  const responses = await Promise.all(
    Object.keys(RECORDED_RESPONSES).map(async (path) => [path, await owner.get(path)]),
  );

  expect(Object.fromEntries(responses)).toMatchObject(RECORDED_RESPONSES);
});

it.each([
  [3000, false],
  [2000, true],
])("migrates a fee of 3,000 under a store's fee of %i to isDeliveryFeeManual %s", async (storeFee, expected) => {
  const { owner } = await restoreServer(`update stores set default_delivery_fee = ${storeFee}`);

  expect((await owner.get(`/orders/${RECORDED_DAY.orders[0].id}`)).isDeliveryFeeManual).toBe(expected);
});

it('has the menu and orders of a database of release 1.0.0 in the change feed', async () => {
  const { owner } = await restoreServer();
  const { menuDay, orders } = RECORDED_DAY;

  expect(await readDay(owner, '2027-03-10')).toMatchObject({ menuDay, orders });
});

it('reads every entry of a device queue of release 1.0.0', async () => {
  const { phone } = await restorePhone();

  expect(phone.getQueueState()).toMatchObject({
    pending: { length: 15 },
    rejected: [{ error: { code: 'order_not_editable' } }],
  });
});

it('applies each pending mutation of release 1.0.0 once', async () => {
  const { phone, owner } = await restorePhone();

  await phone.syncChanges();

  expect(phone.getQueueState().rejected).toHaveLength(1);
  expect(await readDay(owner, '2027-03-10')).toMatchObject({
    menuDay: { items: [{ orderedQty: 5, producedQty: 5 }, { soldOut: true }] },
    orders: [
      { amountPaid: 5000 },
      { source: 'link' },
      { hasStockConflict: false },
      { status: 'cancelled' },
      { number: 5, temporaryNumber: 'P-7KQ2M', customerName: '박다솜', status: 'confirmed', prepaidApplied: 18_000 },
    ],
  });
});

describe('a phone that is upgraded from release 1.0.0 while offline', () => {
  const selectFigures = (phone) => ({
    items: phone.getDay().menuDay.items.map(({ orderedQty, producedQty }) => [orderedQty, producedQty]),
    orders: phone.getDay().orders.map((order) => [order.customerName, order.status, order.amountDue, order.amountPaid]),
    balances: new Map([...phone.getCustomersById().values()].map(({ name, prepaidBalance }) => [name, prepaidBalance])),
  });

  const replaceSequence = (key, sequence) => ({
    [key]: device.asyncStorage[key].replace(
      /("2027-03-12"[^}]*|"cursor".*)"lastAppliedSequence":0/,
      `$1"lastAppliedSequence":${sequence}`,
    ),
  });

  it.each([
    ['one sequence number', {}],
    ['a day with a later sequence number', replaceSequence('query-cache', 9)],
    ['customers with a later sequence number', replaceSequence('customers', 2)],
  ])('displays the figures that it has after a sync, from caches with %s', async (_name, changedRows) => {
    const { phone } = await restorePhone(changedRows);
    await phone.restartApp();
    const offlineFigures = selectFigures(phone);

    await phone.syncChanges();

    expect(offlineFigures).toEqual(selectFigures(phone));
  });

  it('has entities with every current field', async () => {
    const { phone } = await restorePhone();

    expect(phone.getDay().menuDay).toEqual(expect.schemaMatching(menuDaySchema));
    expect(phone.getDay().orders).toEqual(expect.schemaMatching(orderSchema.array().length(5)));
    expect(phone.getReplica().customers.listAll()).toEqual(expect.schemaMatching(customerSchema.array().nonempty()));
  });

  it('deletes the old caches', async () => {
    const { phone } = await restorePhone();

    expect([...phone.disk.rows.keys()].filter((key) => /^(query-cache|customers)/.test(key))).toEqual([]);
  });
});
