import { customerSchema, menuDaySchema, orderSchema, storeSchema } from '@chanjang/core';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { describe, expect, it } from 'vitest';
import {
  FIXTURE_NAMES,
  readFixture,
  readResponses,
  restorePhone,
  restoreServer,
  selectDisplayedFigures,
} from './support/releaseFixtures';

const REMOVED_ROUTE = /^\/days\//;

describe.each(FIXTURE_NAMES)('the data of %s', (fixtureName) => {
  const fixture = readFixture(fixtureName);

  const listStoredValues = (keyPrefix) =>
    Object.entries(fixture.device.asyncStorage).flatMap(([key, text]) =>
      key.startsWith(keyPrefix) ? JSON.parse(text) : [],
    );
  const countMutations = (status) => listStoredValues('mutations/').filter((entry) => entry.status === status).length;

  it('gives the responses that it gave in that release', async () => {
    const { owner } = await restoreServer(fixture);
    const expected = Object.fromEntries(
      Object.entries(fixture.responses).filter(([path]) => !REMOVED_ROUTE.test(path)),
    );

    expect(await readResponses(owner, Object.keys(expected))).toMatchObject(expected);
  });

  it('keeps every queued mutation and conflict', async () => {
    const { phone } = await restorePhone(fixture);

    expect(phone.getQueueState()).toMatchObject({
      pending: { length: countMutations('pending') },
      rejected: { length: countMutations('rejected') },
      conflicts: { length: listStoredValues('conflicts/').length },
    });
  });

  it('gives an offline phone entities with every current field', async () => {
    const { phone } = await restorePhone(fixture);

    expect(phone.getSessionState().account.store).toEqual(expect.schemaMatching(storeSchema));
    expect(phone.getDay().menuDay).toEqual(expect.schemaMatching(menuDaySchema));
    expect(phone.getDay().orders).toEqual(expect.schemaMatching(orderSchema.array().nonempty()));
    expect(phone.getReplica().customers.listAll()).toEqual(expect.schemaMatching(customerSchema.array().nonempty()));
  });

  it('gives an offline phone the figures that it has after a sync', async () => {
    const { phone } = await restorePhone(fixture);
    const offlineFigures = selectDisplayedFigures(phone);

    await phone.syncChanges();

    expect(offlineFigures).toEqual(selectDisplayedFigures(phone));
  });

  it('gives the reports after a sync that it gave in that release', async () => {
    const { phone, owner } = await restorePhone(fixture);

    await phone.syncChanges();

    expect(await readResponses(owner, Object.keys(fixture.syncedResponses))).toMatchObject(fixture.syncedResponses);
  });

  it('syncs without a new rejection or an invariant violation', async () => {
    const { phone, database } = await restorePhone(fixture);

    await phone.syncChanges();

    expect(phone.getQueueState().rejected).toHaveLength(countMutations('rejected'));
    expect(await listInvariantViolations(database, phone.getSessionState().account.store.id)).toEqual([]);
  });
});

it('serves a photo that release 2.0.0 stored at its recorded URL', async () => {
  const fixture = readFixture('release-2.0.0');
  const { owner } = await restoreServer(fixture);
  const { photoUrl } = fixture.responses['/dishes'].dishes.find((dish) => dish.photoUrl);

  expect(await owner.send('GET', photoUrl)).toMatchObject({
    statusCode: 200,
    headers: { 'content-type': expect.stringMatching(/^image\//) },
  });
});
