import { expect, it } from 'vitest';
import { createShop } from '../support/testServer';

it("gives staff a removed member's name", async () => {
  const shop = await createShop();
  const staff = await shop.addStaff('Duri');
  const { member } = await shop.addStaff('Hana');
  await shop.owner.send('DELETE', `/members/${member.id}`);

  expect((await staff.get('/member-names'))[member.userId]).toBe('Hana');
});
