import { expect, it } from 'vitest';
import { createShop, signIn } from '../support/testServer';

async function sendRedemption(owner, { email, displayName }) {
  const { code } = await owner.post('/invites', {});
  return (await signIn(email)).send('POST', '/invites/redeem', { code, displayName });
}

it.each(['Nam 사장', 'nam사장', 'Ｎａｍ 사장', 'Nam\u200D 사장'])(
  "rejects renaming staff to %j, which reads as the owner's name",
  async (displayName) => {
    const shop = await createShop({ displayName: 'Nam 사장' });
    const staff = await shop.addStaff();

    expect((await staff.send('PATCH', '/me', { displayName })).body.code).toBe('display_name_taken');
  },
);

it('accepts another spelling of the own name', async () => {
  const { owner } = await createShop({ displayName: 'nam' });

  expect((await owner.patch('/me', { displayName: 'Nam' })).displayName).toBe('Nam');
});

it("rejects joining under the owner's name", async () => {
  const { owner } = await createShop({ displayName: 'Nam' });

  expect((await sendRedemption(owner, { displayName: 'Nam' })).body.code).toBe('display_name_taken');
});

it('keeps the invite usable after a rejected name', async () => {
  const { owner } = await createShop({ displayName: 'Nam' });

  await sendRedemption(owner, { displayName: 'Nam' });

  expect((await owner.get('/invites')).invites).toHaveLength(1);
});

it('rejects renaming to the name of a removed member, which order histories still show', async () => {
  const shop = await createShop();
  const staff = await shop.addStaff('Jisu');
  await shop.owner.delete(`/members/${staff.member.id}`);

  expect((await shop.owner.send('PATCH', '/me', { displayName: 'Jisu' })).body.code).toBe('display_name_taken');
});

it("numbers a new member's name that other staff have", async () => {
  const shop = await createShop();
  await shop.addStaff('이모');

  expect((await shop.addStaff('이모')).member.displayName).toBe('이모 2');
});

it('numbers a default name that is taken', async () => {
  const { owner, store } = await createShop({ displayName: 'nam' });

  expect((await sendRedemption(owner, { email: `nam@${store.id}.example.com` })).body.displayName).toBe('nam 2');
});
