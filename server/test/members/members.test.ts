import { describe, expect, it } from 'vitest';
import { openEventStream } from '../support/eventStream';
import { createOpenShop } from '../support/openShop';
import { createShop, database, getApiUrl, signIn } from '../support/testServer';

const apiUrl = await getApiUrl();

async function createShopWithStaff() {
  const shop = await createOpenShop();
  const staff = await shop.addStaff('Jisu');
  return { ...shop, staff, removeStaff: () => shop.owner.delete(`/members/${staff.member.id}`) };
}

async function joinStore(owner, email) {
  const user = await signIn(email);
  await user.post('/invites/redeem', await owner.post('/invites', {}));
  return user;
}

describe('removal', () => {
  it('answers 401 to the next request of a removed member', async () => {
    const { staff, removeStaff } = await createShopWithStaff();

    await removeStaff();

    expect((await staff.send('GET', '/changes')).statusCode).toBe(401);
  });

  it('closes the event stream of a removed member', async () => {
    const { staff, removeStaff } = await createShopWithStaff();
    const stream = await openEventStream(apiUrl, staff);

    await removeStaff();

    await expect.poll(() => stream.isOpen).toBe(false);
  });

  it('leaves a removed member out of the list', async () => {
    const { owner, removeStaff } = await createShopWithStaff();

    await removeStaff();

    expect((await owner.get('/members')).members).toMatchObject([{ role: 'owner' }]);
  });

  it('lets a removed member join again with a new invite', async () => {
    const { owner, staff, removeStaff } = await createShopWithStaff();
    await removeStaff();

    const user = await joinStore(owner, staff.email);

    expect((await user.get('/me')).member.active).toBe(true);
  });

  it('does not sign out a former member who has joined another store', async () => {
    const { staff, removeStaff } = await createShopWithStaff();
    await removeStaff();
    const user = await joinStore((await createShop()).owner, staff.email);

    await removeStaff();

    expect((await user.send('GET', '/me')).statusCode).toBe(200);
  });

  it('rejects a request to remove the owner', async () => {
    const { owner } = await createShop();
    const { member } = await owner.get('/me');

    expect((await owner.send('DELETE', `/members/${member.id}`)).body.code).toBe('owner_not_removable');
  });
});

describe('account', () => {
  it('shows a changed display name to the other members', async () => {
    const { owner, staff } = await createShopWithStaff();

    await staff.patch('/me', { displayName: '지수' });

    expect((await owner.get('/me')).memberNames[staff.member.userId]).toBe('지수');
  });

  it('keeps the store when staff delete their account', async () => {
    const { owner, staff } = await createShopWithStaff();

    await staff.delete('/me');

    expect((await owner.get('/members')).members).toMatchObject([{ role: 'owner' }]);
  });

  it("rejects a request to delete the owner's account with a wrong store name", async () => {
    const { owner } = await createShop();

    expect((await owner.send('DELETE', '/me?storeName=Other')).body.code).toBe('store_name_mismatch');
  });

  it("deletes the store's data with the owner's account", async () => {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer({ prepaidBalance: 1000 });
    await shop.createOrder(shop.menuDay, { customerId: customer.id });

    await shop.owner.delete('/me?storeName=Sodam');

    expect(await database.selectFrom('customers').selectAll().where('storeId', '=', shop.store.id).execute()).toEqual(
      [],
    );
  });

  it('signs out the staff of a deleted store', async () => {
    const { owner, staff } = await createShopWithStaff();

    await owner.delete('/me?storeName=Sodam');

    expect((await staff.send('GET', '/me')).statusCode).toBe(401);
  });
});
