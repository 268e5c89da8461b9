import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { createShop } from '../support/testServer';

const PHONE = '01000001001';

describe('profiles', () => {
  it('creates a customer with a nickname only', async () => {
    const shop = await createShop();

    expect(await shop.createCustomer({ name: '도담맘', phone: '' })).toMatchObject({ name: '도담맘', phone: null });
  });

  it('combines a new customer with the one who has the same phone number', async () => {
    const shop = await createShop();
    const { id } = await shop.createCustomer({ name: '김민지', phone: PHONE });

    const customer = await shop.createCustomer({ name: '도담맘', phone: '010-0000-1001', address: '상동 7' });

    expect(customer).toMatchObject({ id, name: '김민지', aliases: ['도담맘'], address: '상동 7' });
  });

  it('attaches an order with the id of a duplicate to the existing customer', async () => {
    const shop = await createOpenShop();
    const customer = await shop.createCustomer({ phone: PHONE });
    const duplicateId = randomUUID();
    await shop.createCustomer({ id: duplicateId, phone: PHONE });

    expect((await shop.createOrder(shop.menuDay, { customerId: duplicateId })).customerId).toBe(customer.id);
  });

  it("rejects an edit to another customer's phone number", async () => {
    const shop = await createShop();
    await shop.createCustomer({ name: 'Lee', phone: PHONE });
    const { id } = await shop.createCustomer();

    expect((await shop.owner.send('PATCH', `/customers/${id}`, { phone: PHONE })).body.message).toBe(
      'Lee already has this phone number',
    );
  });

  it('updates the region with the address', async () => {
    const shop = await createShop();
    const { id } = await shop.createCustomer({ address: '중동 1' });

    expect((await shop.owner.patch(`/customers/${id}`, { address: '상동 2' })).region).toBe('상동');
  });
});

describe('prepaid entries', () => {
  async function sendEntry(entry, getClient = (shop) => shop.owner) {
    const shop = await createShop();
    const { id } = await shop.createCustomer({ prepaidBalance: 1000 });
    return (await getClient(shop)).send('POST', `/customers/${id}/prepaid-entries`, entry);
  }

  it('adds a top-up and its bonus to the balance', async () => {
    const response = await sendEntry({ kind: 'top_up', amount: 100_000, bonus: 5000, method: 'transfer' });

    expect(response.body.prepaidBalance).toBe(106_000);
  });

  it('rejects an adjustment that makes the balance negative', async () => {
    expect((await sendEntry({ kind: 'adjustment', amount: -1001 })).body.code).toBe('insufficient_balance');
  });

  it('answers 403 to an adjustment by staff', async () => {
    expect((await sendEntry({ kind: 'adjustment', amount: 500 }, (shop) => shop.addStaff())).statusCode).toBe(403);
  });
});

it.each([
  ['clears a region that came from the old address', { address: '중동 1' }, null],
  ['keeps a region that staff chose', { address: '길주로 1', region: '중동' }, '중동'],
])('an address outside every region %s', async (_description, fields, expectedRegion) => {
  const shop = await createShop();
  const { id } = await shop.createCustomer(fields);

  expect((await shop.owner.patch(`/customers/${id}`, { address: '길주로 2' })).region).toBe(expectedRegion);
});
