import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { database, SAVED_OFFLINE } from '../support/testServer';

async function createDuplicates(targetFields = {}, sourceFields = {}) {
  const shop = await createOpenShop();
  const target = await shop.createCustomer({ name: '김민지', ...targetFields });
  const source = await shop.createCustomer({ name: '도담맘', phone: null, ...sourceFields });
  const mergeRecords = async () =>
    (await shop.owner.send('POST', `/customers/${target.id}/merge`, { sourceId: source.id })).body;
  return { shop, target, source, mergeRecords };
}

it('keeps the names of the source as aliases', async () => {
  const { mergeRecords } = await createDuplicates({}, { aliases: ['도담이네'] });

  expect(await mergeRecords()).toMatchObject({ name: '김민지', aliases: ['도담맘', '도담이네'] });
});

it('moves orders, statistics and the balance', async () => {
  const { shop, target, source, mergeRecords } = await createDuplicates(
    { prepaidBalance: 7000 },
    { prepaidBalance: 9000 },
  );
  await shop.createOrder(shop.menuDay, { customerId: target.id });
  await shop.createOrder(shop.menuDay, { customerId: source.id });

  expect(await mergeRecords()).toMatchObject({ orderCount: 2, totalSpent: 12_000, prepaidBalance: 4000 });
  expect(await listInvariantViolations(database, shop.store.id)).toEqual([]);
});

it('refunds a moved order to the target', async () => {
  const { shop, target, source, mergeRecords } = await createDuplicates({}, { prepaidBalance: 6000 });
  const order = await shop.createOrder(shop.menuDay, { customerId: source.id });
  await mergeRecords();

  await shop.changeStatus(order, 'cancelled');

  expect((await shop.getCustomer(target)).prepaidBalance).toBe(6000);
});

it('takes the phone number of the source when the target has none', async () => {
  const { mergeRecords } = await createDuplicates({ phone: null }, { phone: '01000001002' });

  expect((await mergeRecords()).phone).toBe('01000001002');
});

it('keeps a second address in the note', async () => {
  const { mergeRecords } = await createDuplicates({ address: '중동 1', note: 'Mild' }, { address: '상동 2' });

  expect((await mergeRecords()).note).toBe('Mild\nOther address: 상동 2');
});

it('lists the prepaid entries of both records with one running balance', async () => {
  const { shop, target, mergeRecords } = await createDuplicates({ prepaidBalance: 7000 }, { prepaidBalance: 9000 });
  await mergeRecords();

  expect((await shop.owner.get(`/customers/${target.id}/prepaid-entries`)).entries).toMatchObject([
    { kind: 'top_up', amount: 9000, balance: 16_000 },
    { kind: 'top_up', amount: 7000, balance: 7000 },
  ]);
});

describe('the phone number of the source', () => {
  const phone = '01000001002';

  async function createMergedCustomer() {
    const { shop, mergeRecords } = await createDuplicates({ prepaidBalance: 7000 }, { phone });
    return { shop, customer: await mergeRecords() };
  }

  it('is stored in otherPhones', async () => {
    const { customer } = await createMergedCustomer();

    expect(customer).toMatchObject({ otherPhones: [phone], note: null });
  });

  it('finds the customer in a search', async () => {
    const { shop, customer } = await createMergedCustomer();

    expect((await shop.owner.get('/customers?search=0000-1002')).customers).toMatchObject([{ id: customer.id }]);
  });

  it('spends the balance of the customer in a link order', async () => {
    const { shop, customer } = await createMergedCustomer();

    await shop.submitLinkOrder(shop.menuDay, { name: '도담맘', phone });

    expect((await shop.owner.get('/customers')).customers).toMatchObject([{ id: customer.id, prepaidBalance: 1000 }]);
  });

  it('yields the customer when staff create one with it', async () => {
    const { shop, customer } = await createMergedCustomer();

    expect((await shop.createCustomer({ phone })).id).toBe(customer.id);
  });

  it.each([{ phone }, { otherPhones: [phone] }])('cannot be given to another customer as %j', async (edit) => {
    const { shop } = await createMergedCustomer();
    const { id } = await shop.createCustomer();

    expect((await shop.owner.send('PATCH', `/customers/${id}`, edit)).body.code).toBe('phone_in_use');
  });

  it('is cleared when the customer is deleted', async () => {
    const { shop, target, mergeRecords } = await createDuplicates({}, { phone });
    await mergeRecords();

    expect((await shop.owner.delete(`/customers/${target.id}`)).otherPhones).toEqual([]);
  });
});

it('rejects notes that exceed the length limit together', async () => {
  const { mergeRecords } = await createDuplicates({ note: 'a'.repeat(300) }, { note: 'b'.repeat(300) });

  expect((await mergeRecords()).code).toBe('combined_note_too_long');
});

it('changes nothing when repeated', async () => {
  const { mergeRecords } = await createDuplicates({}, { prepaidBalance: 3000 });
  await mergeRecords();

  expect((await mergeRecords()).prepaidBalance).toBe(3000);
});

it('attaches an offline order for the source to the target', async () => {
  const { shop, target, source, mergeRecords } = await createDuplicates();
  await mergeRecords();

  const order = await shop.createOrder(shop.menuDay, { customerId: source.id }, SAVED_OFFLINE);

  expect(order.customerId).toBe(target.id);
});
