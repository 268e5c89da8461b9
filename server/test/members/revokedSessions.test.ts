import { expect, it } from 'vitest';
import { createShop, signIn } from '../support/testServer';

it('tells a removed member that the membership was revoked', async () => {
  const shop = await createShop();
  const staff = await shop.addStaff();

  await shop.owner.delete(`/members/${staff.member.id}`);

  expect(await staff.send('GET', '/changes')).toMatchObject({
    statusCode: 401,
    body: { code: 'unauthorized', details: { reason: 'membership_revoked', cause: 'member_removed' } },
  });
});

it('tells the staff of a deleted store that it was deleted', async () => {
  const shop = await createShop();
  const staff = await shop.addStaff();

  await shop.owner.delete('/me?storeName=Sodam');

  expect((await staff.send('GET', '/me')).body.details).toEqual({
    reason: 'membership_revoked',
    cause: 'store_deleted',
  });
});

it("tells a user's other device that the account was deleted", async () => {
  const staff = await (await createShop()).addStaff();
  const otherDevice = await signIn(staff.email);

  await staff.delete('/me');

  expect((await otherDevice.send('GET', '/me')).body.details.cause).toBe('account_deleted');
});

it('gives no reason after a sign-out', async () => {
  const { owner } = await createShop();

  await owner.delete('/auth/session');

  expect((await owner.send('GET', '/me')).body.details).toEqual({});
});
