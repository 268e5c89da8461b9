import { expect, it } from 'vitest';
import { createShop, setTime, signIn } from '../support/testServer';

async function createInvite() {
  const shop = await createShop();
  const { code } = await shop.owner.post('/invites', {});
  return { ...shop, code };
}

const redeemCode = (user, code) => user.send('POST', '/invites/redeem', { code });

it('creates a six-character code without look-alike characters that expires after 7 days', async () => {
  const { owner } = await createShop();

  expect(await owner.post('/invites', {})).toEqual({
    code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
    expiresAt: '2027-03-17T01:00:00.000Z',
  });
});

it('adds a user as staff with a code typed in lower case', async () => {
  const { code, store } = await createInvite();

  const response = await redeemCode(await signIn(), ` ${code.toLowerCase()} `);

  expect(response.body).toMatchObject({ storeId: store.id, role: 'staff', active: true });
});

it('admits one of two users who redeem a code at once', async () => {
  const { code } = await createInvite();
  const users = [await signIn(), await signIn()];

  const responses = await Promise.all(users.map((user) => redeemCode(user, code)));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 404]);
});

it('returns the same member when a redemption is repeated', async () => {
  const { code } = await createInvite();
  const user = await signIn();
  const { body: member } = await redeemCode(user, code);

  expect((await redeemCode(user, code)).body).toEqual(member);
});

it('returns the same member to simultaneous redemptions by one user', async () => {
  const { code } = await createInvite();
  const user = await signIn();

  const members = await Promise.all([1, 2, 3].map(() => user.post('/invites/redeem', { code })));

  expect(new Set(members.map((member) => member.id)).size).toBe(1);
});

it('rejects a redemption that reuses an Idempotency-Key with a different body', async () => {
  const { code } = await createInvite();
  const user = await signIn();
  const headers = { 'idempotency-key': 'key-1' };
  await user.post('/invites/redeem', { code, displayName: 'Jisu' }, headers);

  const response = await user.send('POST', '/invites/redeem', { code, displayName: 'Minji' }, headers);

  expect(response.body.code).toBe('idempotency_key_reused');
});

it('rejects an expired code', async () => {
  const { code } = await createInvite();
  setTime('2027-03-17T01:00:00Z');

  expect((await redeemCode(await signIn(), code)).body.code).toBe('invalid_invite');
});

it('rejects a revoked code', async () => {
  const { code, owner } = await createInvite();
  await owner.delete(`/invites/${code}`);

  expect((await redeemCode(await signIn(), code)).body.code).toBe('invalid_invite');
});

it('rejects a member of another store', async () => {
  const { code } = await createInvite();
  const otherShop = await createShop();

  expect((await redeemCode(otherShop.owner, code)).body.code).toBe('already_member');
});

it('rejects even a valid code after ten wrong ones from any addresses', async () => {
  const { code } = await createInvite();
  const user = await signIn();
  for (let index = 0; index < 10; index++) await redeemCode(user, '000000');

  expect((await redeemCode(user, code)).statusCode).toBe(429);
});

it('lists only unused invites', async () => {
  const { code, owner, addStaff } = await createInvite();
  await addStaff();

  expect((await owner.get('/invites')).invites).toMatchObject([{ code }]);
});
