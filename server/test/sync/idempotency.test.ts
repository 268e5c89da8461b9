import { randomUUID } from 'node:crypto';
import { buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { signIn } from '../support/testServer';

describe('Idempotency-Key', () => {
  const KEY = { 'idempotency-key': 'key-1' };

  it('applies simultaneous repeats once', async () => {
    const shop = await createOpenShop();

    const orders = await Promise.all([1, 2, 3].map(() => shop.createOrder(shop.menuDay, {}, KEY)));

    expect(orders.map((order) => order.number)).toEqual([1, 1, 1]);
  });

  it('recognizes a repeat from a new session', async () => {
    const shop = await createOpenShop();
    await shop.createOrder(shop.menuDay, {}, KEY);
    const newSession = await signIn(shop.owner.email);

    expect((await newSession.post('/orders', buildOrderRequest(shop.menuDay), KEY)).number).toBe(1);
  });

  it('rejects the same key with a different request', async () => {
    const shop = await createOpenShop();
    await shop.createOrder(shop.menuDay, {}, KEY);

    await expect(shop.createOrder(shop.menuDay, { qty: 2 }, KEY)).rejects.toThrow('idempotency_key_reused');
  });

  it('scopes a key to its store', async () => {
    const [shop, otherShop] = [await createOpenShop(), await createOpenShop()];
    await otherShop.createOrder(otherShop.menuDay, {}, KEY);

    expect((await shop.createOrder(shop.menuDay, {}, KEY)).storeId).toBe(shop.store.id);
  });

  it('does not record the key of a rejected request', async () => {
    const shop = await createOpenShop({ item: { soldOut: true } });
    await shop.owner.send('POST', '/orders', buildOrderRequest(shop.menuDay), KEY);
    await shop.owner.patch(`/menu-items/${shop.menuDay.items[0].id}`, { soldOut: false });

    expect((await shop.createOrder(shop.menuDay, {}, KEY)).number).toBe(1);
  });
});

describe('lastAppliedSequence', () => {
  const DEVICE = { 'x-device-id': randomUUID() };

  async function applySequences(sequences) {
    const shop = await createOpenShop();
    for (const sequence of sequences)
      await shop.createOrder(shop.menuDay, {}, { ...DEVICE, 'x-mutation-sequence': sequence });
    return (headers) => shop.owner.get('/changes', headers);
  }

  it('is the highest sequence that the device has applied', async () => {
    const getChanges = await applySequences([7, 5]);

    expect((await getChanges(DEVICE)).lastAppliedSequence).toBe(7);
  });

  it('is 0 for another device', async () => {
    const getChanges = await applySequences([7]);

    expect((await getChanges({ 'x-device-id': randomUUID() })).lastAppliedSequence).toBe(0);
  });
});
