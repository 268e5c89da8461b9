// What is particular to release 1.0.0. storedFormats.vitest.ts has the tests for every release.
import { describe, expect, it } from 'vitest';
import { readDay } from './support/readDay';
import { readFixture, restorePhone, restoreServer, selectDisplayedFigures } from './support/releaseFixtures';

/**
 * The stored queue has one rejected edit and one pending mutation of each of the 15 types. The server has already
 * applied the first of them, a production count, but its response was lost.
 */
const FIXTURE = readFixture('release-1.0.0');

/** The route of the recorded day has been removed. */
const RECORDED_DAY = FIXTURE.responses['/days/2027-03-10'];

it.each([
  [3000, false],
  [2000, true],
])("migrates a fee of 3,000 under a store's fee of %i to isDeliveryFeeManual %s", async (storeFee, expected) => {
  const { owner } = await restoreServer(FIXTURE, `update stores set default_delivery_fee = ${storeFee}`);

  expect((await owner.get(`/orders/${RECORDED_DAY.orders[0].id}`)).isDeliveryFeeManual).toBe(expected);
});

it('has the menu and orders of a database of release 1.0.0 in the change feed', async () => {
  const { owner } = await restoreServer(FIXTURE);
  const { menuDay, orders } = RECORDED_DAY;

  expect(await readDay(owner, '2027-03-10')).toMatchObject({ menuDay, orders });
});

it('applies each pending mutation of release 1.0.0 once', async () => {
  const { phone, owner } = await restorePhone(FIXTURE);

  await phone.syncChanges();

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
  const replaceSequence = (key, sequence) => ({
    [key]: FIXTURE.device.asyncStorage[key].replace(
      /("2027-03-12"[^}]*|"cursor".*)"lastAppliedSequence":0/,
      `$1"lastAppliedSequence":${sequence}`,
    ),
  });

  it.each([
    ['one sequence number', {}],
    ['a day with a later sequence number', replaceSequence('query-cache', 9)],
    ['customers with a later sequence number', replaceSequence('customers', 2)],
  ])('displays the figures that it has after a sync, from caches with %s', async (_name, changedRows) => {
    const { phone } = await restorePhone(FIXTURE, changedRows);
    await phone.restartApp();
    const offlineFigures = selectDisplayedFigures(phone);

    await phone.syncChanges();

    expect(offlineFigures).toEqual(selectDisplayedFigures(phone));
  });

  it('deletes the old caches', async () => {
    const { phone } = await restorePhone(FIXTURE);

    expect([...phone.disk.rows.keys()].filter((key) => /^(query-cache|customers)/.test(key))).toEqual([]);
  });
});
