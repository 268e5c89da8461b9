import { signIn } from '@chanjang/server/test/support/testServer';
import { describe, expect, it, vi } from 'vitest';
import { buildNewOrder, buildProduction } from './support/mutationInputs';
import { planWrites, startShopPhone } from './support/startShopPhone';
import { advanceTime, advanceUntil } from './support/virtualClock';

it('applies a mutation once when the response is lost after the commit', async () => {
  const { phone, item, readProducedQty } = await startShopPhone();
  planWrites(phone, [{ fault: 'dropResponse' }]);

  await phone.saveMutation(buildProduction(item, 3));
  await phone.syncChanges();

  expect(await readProducedQty()).toBe(3);
});

it('counts a mutation once when a pull arrives between its commit and its response', async () => {
  const { phone, item } = await startShopPhone();
  planWrites(phone, [{ responseDelayMs: 9000 }]);

  void phone.getQueue().enqueueMutation(buildProduction(item, 3));
  await advanceUntil(() => phone.getCheckpoint().lastAppliedSequence === 1);

  expect(phone.getQueueState().pending).toHaveLength(1);
  expect(phone.getDay().menuDay.items[0].producedQty).toBe(3);
});

it.each(['dropRequest', 'captivePortal', 'rateLimited', 'unavailable'])(
  'delivers an order after 12 faults of type %s',
  async (fault) => {
    const { phone, shop } = await startShopPhone();
    planWrites(phone, Array(12).fill({ fault }));

    await phone.saveMutation(buildNewOrder(phone));
    await phone.syncChanges();

    expect(await shop.listOrders()).toHaveLength(1);
  },
);

it('checks the stock of an online order that waits 4 s for earlier writes', async () => {
  const { phone, item } = await startShopPhone({ closingQty: 0 });
  planWrites(phone, [{ responseDelayMs: 2000 }, { responseDelayMs: 2000 }]);
  void phone.getQueue().enqueueMutation([buildProduction(item, 1), buildProduction(item, 1)]);

  expect(await phone.saveMutation(buildNewOrder(phone))).toMatchObject({ status: 'rejected', error: { status: 409 } });
});

it('sends at once on a return to the foreground', async () => {
  const { phone, shop } = await startShopPhone();
  const { syncEngine } = phone.getSessionState();
  phone.goOffline();
  await phone.saveMutation(buildNewOrder(phone));
  syncEngine.pause();
  await advanceTime(70_000);
  phone.network.isOffline = false;

  syncEngine.resume();
  await advanceTime(100);

  expect(await shop.listOrders()).toHaveLength(1);
});

describe('a restart', () => {
  it('still shows a pending order while offline', async () => {
    const { phone } = await startShopPhone();
    phone.goOffline();
    await phone.saveMutation(buildNewOrder(phone, { qty: 2 }));

    await phone.restartApp();

    expect(phone.getDay().orders).toMatchObject([{ number: null, total: 12_000 }]);
  });

  it('replays pending orders in the order of entry', async () => {
    const { phone, shop } = await startShopPhone();
    phone.goOffline();
    for (const memo of ['a', 'b', 'c']) await phone.saveMutation(buildNewOrder(phone, { memo }));

    await phone.restartApp();
    await phone.syncChanges();

    expect((await shop.listOrders()).map(({ memo }) => memo)).toEqual(['a', 'b', 'c']);
  });

  it('applies each mutation once when it interrupts the replay', async () => {
    const { phone, item, readProducedQty } = await startShopPhone();
    phone.goOffline();
    await phone.saveMutation([1, 10, 100].map((delta) => buildProduction(item, delta)));
    phone.network.isOffline = false;
    await advanceUntil(() => phone.network.acceptedKeys.size === 2);

    await phone.restartApp();
    await phone.syncChanges();

    expect(await readProducedQty()).toBe(111);
  });

  it('offers no queue to a write that arrives before hydration', async () => {
    const { phone, item } = await startShopPhone();
    phone.goOffline();
    await phone.saveMutation(buildProduction(item, 1));

    const restart = phone.restartApp();
    expect(phone.getSessionState()).toMatchObject({ status: 'restoring', syncEngine: null });
    await restart;
    await phone.saveMutation(buildProduction(item, 10));

    expect(phone.getQueueState().pending.map(({ body }) => body.delta)).toEqual([1, 10]);
  });
});

it('reports a rejected order as saved when it cannot be deleted from storage', async () => {
  const { phone } = await startShopPhone({ closingQty: 0 });
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  phone.disk.shouldFailWrite = () => phone.getQueueState().pending.length > 0;

  expect(await phone.saveMutation(buildNewOrder(phone))).toEqual({ status: 'pending' });
});

it('sends a mutation whose first attempt got a 401 once the same user has signed in again', async () => {
  const { phone, shop } = await startShopPhone();
  await shop.owner.delete('/auth/session');
  await phone.saveMutation(buildNewOrder(phone));

  const owner = await signIn(shop.owner.email);
  await phone.signIn(owner);
  await phone.syncChanges();

  expect((await owner.get(`/orders?date=${shop.today}`)).orders).toHaveLength(1);
});

describe('a 401 with a pending order', () => {
  async function startSignedOutPhone() {
    const { phone, shop } = await startShopPhone();
    const staff = await shop.addStaff();
    phone.goOffline();
    await phone.saveMutation(buildNewOrder(phone));
    await shop.owner.delete('/auth/session');
    phone.network.isOffline = false;
    await advanceUntil(() => phone.getSessionState().status === 'signedOut');
    const listOrders = async () => (await staff.get(`/orders?date=${shop.today}`)).orders;
    return { phone, shop, staff, listOrders };
  }

  it('sends it when the same user signs in', async () => {
    const { phone, shop, listOrders } = await startSignedOutPhone();

    await phone.signIn(await signIn(shop.owner.email));
    await phone.syncChanges();

    expect(await listOrders()).toHaveLength(1);
  });

  it('neither sends nor shows it for a different user', async () => {
    const { phone, staff, listOrders } = await startSignedOutPhone();

    await phone.signIn(staff);
    await phone.syncChanges();

    expect(await listOrders()).toEqual([]);
    expect(phone.getDay().orders).toEqual([]);
  });

  it("keeps it through a different user's session", async () => {
    const { phone, shop, staff } = await startSignedOutPhone();
    await phone.signIn(staff);
    await phone.signOut();

    await phone.signIn(await signIn(shop.owner.email));
    await phone.syncChanges();

    expect(phone.getDay().orders).toMatchObject([{ number: 1 }]);
  });
});
