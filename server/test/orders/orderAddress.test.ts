import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { SAVED_OFFLINE } from '../support/testServer';

/** The store has the regions 중동 and 상동, and the customer lives at 중동 1 by default. */
async function createDelivery(orderFields = {}, customerFields = {}) {
  const shop = await createOpenShop();
  const customer = await shop.createCustomer({ address: '중동 1', ...customerFields });
  const order = await shop.createOrder(shop.menuDay, {
    customerId: customer.id,
    fulfilment: 'delivery',
    ...orderFields,
  });
  return { shop, customer, order, getRegion: async () => (await shop.owner.get(`/orders/${order.id}`)).region };
}

describe('the region of an order', () => {
  it.each([
    [{ address: '상동 2' }, '상동'],
    [{ address: '역곡동 3' }, null],
    [{ fulfilment: 'pickup' }, null],
  ])('with %j is %j', async (fields, expectedRegion) => {
    expect((await createDelivery(fields)).order.region).toBe(expectedRegion);
  });

  it("is the one chosen for the customer when the address is the customer's and names none", async () => {
    expect((await createDelivery({}, { address: '길주로 1', region: '상동' })).order.region).toBe('상동');
  });

  it('follows an edit of its address', async () => {
    const { shop, order } = await createDelivery();

    expect((await shop.editOrder(order, { address: '상동 2' })).body.region).toBe('상동');
  });

  it('stays when the address of the customer changes', async () => {
    const { shop, customer, getRegion } = await createDelivery();

    await shop.owner.patch(`/customers/${customer.id}`, { address: '상동 2' });

    expect(await getRegion()).toBe('중동');
  });

  it.each([
    [
      'renamed',
      '상동 2',
      { regions: ['중동', '상동지구'], renamedRegions: [{ from: '상동', to: '상동지구' }] },
      '상동지구',
    ],
    ['removed', '상동 2', { regions: ['중동'] }, null],
    ['added', '역곡동 3', { regions: ['중동', '역곡동'] }, '역곡동'],
  ])('follows a region that is %s', async (_description, address, changes, expectedRegion) => {
    const { shop, getRegion } = await createDelivery({ address });

    await shop.updateStore(changes);

    expect(await getRegion()).toBe(expectedRegion);
  });

  it('keeps its new name through an edit of another field', async () => {
    const { shop, order } = await createDelivery({ address: '상동 2' });
    await shop.updateStore({ regions: ['상동지구'], renamedRegions: [{ from: '상동', to: '상동지구' }] });

    expect((await shop.editOrder(order, { memo: 'At 5' })).body.region).toBe('상동지구');
  });
});

describe("changing an order's customer", () => {
  async function changeCustomer(orderFields, newAddress, headers?) {
    const { shop, order } = await createDelivery(orderFields);
    const { id } = await shop.createCustomer({ address: newAddress });
    return (await shop.editOrder(order, { customerId: id }, headers)).body;
  }

  it("replaces the previous customer's address", async () => {
    expect(await changeCustomer({}, '상동 2')).toMatchObject({ address: '상동 2', region: '상동' });
  });

  it('keeps an address that was entered for the order', async () => {
    expect((await changeCustomer({ address: '역곡동 3' }, '상동 2')).address).toBe('역곡동 3');
  });

  it('requires an address when the new customer has none', async () => {
    expect((await changeCustomer({}, null)).code).toBe('address_required');
  });

  it('keeps the address that an offline device displayed', async () => {
    expect((await changeCustomer({}, null, SAVED_OFFLINE)).address).toBe('중동 1');
  });
});
