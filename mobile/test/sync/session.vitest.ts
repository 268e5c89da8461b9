import { createShop, signIn } from '@chanjang/server/test/support/testServer';
import { describe, expect, it } from 'vitest';
import { buildNewOrder } from './support/mutationInputs';
import { startPhone } from './support/startPhone';
import { startShopPhone } from './support/startShopPhone';
import { advanceTime, advanceUntil } from './support/virtualClock';

const MAX_BACKOFF_MS = 30_000;

/** Returns an employee's phone, which is offline and holds one unsent delivery order. */
async function startPhoneWithUnsentOrder() {
  const shop = await createShop();
  await shop.openMenuDay();
  const staff = await shop.addStaff();
  const phone = await startPhone(staff);
  phone.goOffline();
  await phone.saveMutation(buildNewOrder(phone, { fulfilment: 'delivery', address: '중동 101동 902호' }));
  return { shop, staff, phone, removeStaff: () => shop.owner.delete(`/members/${staff.member.id}`) };
}

async function reconnectUntilSignedOut(phone) {
  phone.network.isOffline = false;
  await advanceUntil(() => phone.getSessionState().status === 'signedOut');
  await advanceTime(1000);
}

async function inviteAgain(shop, { email }) {
  const user = await signIn(email);
  await user.post('/invites/redeem', await shop.owner.post('/invites', {}));
  return user;
}

describe.each([
  ['member_removed', ({ removeStaff }) => removeStaff()],
  ['store_deleted', ({ shop }) => shop.owner.delete('/me?storeName=Sodam')],
])('after a revocation with the cause %s', (cause, revokeMembership) => {
  async function startRevokedPhone() {
    const context = await startPhoneWithUnsentOrder();
    await revokeMembership(context);
    await reconnectUntilSignedOut(context.phone);
    return context.phone;
  }

  it('stores nothing but the notice', async () => {
    const phone = await startRevokedPhone();

    expect([...phone.disk.rows.keys()]).toEqual(['session-notice']);
  });

  it('reports the cause and the deleted mutation, also after a restart', async () => {
    const phone = await startRevokedPhone();

    await phone.restartApp();

    expect(phone.getSessionState().notice).toEqual({ reason: cause, unsentCount: 1 });
  });
});

describe('after a removed member is invited again', () => {
  it('does not send the earlier mutation', async () => {
    const { shop, staff, phone, removeStaff } = await startPhoneWithUnsentOrder();
    await removeStaff();
    await reconnectUntilSignedOut(phone);

    await phone.signIn(await inviteAgain(shop, staff));
    await phone.syncChanges();

    expect(await shop.listOrders()).toEqual([]);
  });

  it('does not send it from a phone that signed out before the removal', async () => {
    const { shop, staff, phone, removeStaff } = await startPhoneWithUnsentOrder();
    await phone.signOut();
    await removeStaff();
    phone.network.isOffline = false;

    await phone.signIn(await inviteAgain(shop, staff));
    await phone.syncChanges();

    expect(await shop.listOrders()).toEqual([]);
  });
});

it('reports the deleted mutation when a removed member signs in after a sign-out', async () => {
  const { staff, phone, removeStaff } = await startPhoneWithUnsentOrder();
  await phone.signOut();
  await removeStaff();
  phone.network.isOffline = false;

  await phone.signIn(await signIn(staff.email));

  expect(phone.getSessionState().notice).toEqual({ reason: 'membership_ended', unsentCount: 1 });
});

describe('after a session expires', () => {
  async function startExpiredPhone() {
    const { staff, phone } = await startPhoneWithUnsentOrder();
    await staff.delete('/auth/session');
    await reconnectUntilSignedOut(phone);
    return { staff, phone };
  }

  it('reports the expiry and the kept mutation', async () => {
    const { phone } = await startExpiredPhone();

    expect(phone.getSessionState().notice).toEqual({ reason: 'expired', unsentCount: 1 });
  });

  it('clears the notice at the next sign-in', async () => {
    const { staff, phone } = await startExpiredPhone();

    await phone.signIn(await signIn(staff.email));

    expect(phone.getSessionState().notice).toBeNull();
  });
});

it('keeps no conflict after a sign-out', async () => {
  const { phone } = await startShopPhone({ closingQty: 1 });
  phone.goOffline();
  await phone.saveMutation(buildNewOrder(phone, { qty: 2 }));
  await phone.syncChanges();
  const listConflictKeys = () => [...phone.disk.rows.keys()].filter((key) => key.startsWith('conflicts/'));
  expect(listConflictKeys()).toHaveLength(1);

  await phone.signOut();

  expect(listConflictKeys()).toEqual([]);
});

describe('after an offline sign-out', () => {
  it.each([
    ['while the app runs', () => undefined],
    ['after a restart', (phone) => phone.restartApp()],
  ])('revokes the token once the server answers %s', async (_description, preparePhone) => {
    const { staff, phone } = await startPhoneWithUnsentOrder();
    await phone.signOut();
    await preparePhone(phone);

    phone.network.isOffline = false;
    await advanceTime(MAX_BACKOFF_MS);

    expect((await staff.send('GET', '/me')).statusCode).toBe(401);
  });
});

describe('storage loss', () => {
  it.each([true, false])('is reported at the next start when isOffline is %s', async (isOffline) => {
    const { phone } = await startPhoneWithUnsentOrder();
    phone.disk.rows.clear();
    phone.network.isOffline = isOffline;

    await phone.restartApp();

    expect(phone.getSessionState().notice).toMatchObject({ reason: 'storage_lost' });
  });

  it('is not reported after an ordinary restart', async () => {
    const { phone } = await startPhoneWithUnsentOrder();

    await phone.restartApp();

    expect(phone.getSessionState().notice).toBeNull();
  });
});
