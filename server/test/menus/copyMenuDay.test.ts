import { deriveCopiedItemId } from '@chanjang/core';
import { expect, it } from 'vitest';
import { createShop, SAVED_OFFLINE } from '../support/testServer';

async function createSource(fields = {}) {
  const shop = await createShop();
  const source = await shop.openMenuDay({ date: '2027-03-08', ...fields });
  const sendCopy = (headers?) =>
    shop.owner.send('POST', `/menu-days/${source.id}/copy`, { date: '2027-03-10' }, headers);
  return { shop, source, sendCopy };
}

it('copies names, prices, order and closingQty', async () => {
  const items = [
    { name: 'B', price: 5000, closingQty: 10 },
    { name: 'A', price: 0, closingQty: null },
  ];
  const { sendCopy } = await createSource({ items });

  expect((await sendCopy()).body.items).toMatchObject(items);
});

it('resets orderedQty, producedQty and soldOut', async () => {
  const { shop, source, sendCopy } = await createSource();
  await shop.createOrder(source);
  await shop.owner.post(`/menu-items/${source.items[0].id}/production`, { delta: 5 });
  await shop.owner.patch(`/menu-items/${source.items[0].id}`, { soldOut: true });

  expect((await sendCopy()).body.items).toMatchObject([{ orderedQty: 0, producedQty: 0, soldOut: false }]);
});

it('creates a draft with a new link token', async () => {
  const { source, sendCopy } = await createSource();

  expect((await sendCopy()).body).toMatchObject({
    status: 'draft',
    linkToken: expect.not.stringMatching(source.linkToken),
  });
});

it('shifts a cutoff on the previous evening by the same number of days', async () => {
  const { sendCopy } = await createSource({ cutoffAt: '2027-03-07T20:00:00+09:00' });

  expect((await sendCopy()).body.cutoffAt).toBe('2027-03-09T11:00:00.000Z');
});

it('keeps the cutoff that the target already has', async () => {
  const { shop, sendCopy } = await createSource({ cutoffAt: '2027-03-08T11:00:00+09:00' });
  await shop.owner.put('/menu-days/2027-03-10', { cutoffAt: '2027-03-10T06:00:00.000Z' });

  expect((await sendCopy()).body.cutoffAt).toBe('2027-03-10T06:00:00.000Z');
});

it('changes nothing when the same copy is repeated', async () => {
  const { shop, sendCopy } = await createSource();
  const { items } = (await sendCopy()).body;
  const editedMenuDay = await shop.openMenuDay({ items: [{ id: items[0].id, price: 9000 }] });

  expect((await sendCopy()).body).toEqual(editedMenuDay);
});

it('rejects a target date that has other items', async () => {
  const { shop, sendCopy } = await createSource();
  await shop.openMenuDay({ items: [{ name: 'Kimchi' }] });

  expect(await sendCopy()).toMatchObject({ statusCode: 409, body: { code: 'menu_day_not_empty' } });
});

it('adds a copy that was saved offline to the items of another device', async () => {
  const { shop, sendCopy } = await createSource();
  await shop.openMenuDay({ items: [{ name: 'Kimchi' }] });

  expect((await sendCopy(SAVED_OFFLINE)).body).toMatchObject({
    status: 'open',
    items: [{ name: 'Kimchi' }, { name: 'Japchae' }],
  });
});

it('keeps a copy that joins an open menu off the link', async () => {
  const { shop, sendCopy } = await createSource();
  const { linkToken } = await shop.openMenuDay({ items: [{ name: 'Kimchi' }] });

  await sendCopy(SAVED_OFFLINE);

  expect((await shop.guest.get(`/link/${linkToken}`)).items).toMatchObject([{ name: 'Kimchi' }]);
});

it('copies displayedSource, although the source has changed', async () => {
  const { shop, source } = await createSource();
  await shop.openMenuDay({ date: source.date, items: [{ name: 'Kimchi' }], deletedItemIds: [source.items[0].id] });

  const copy = await shop.owner.post(`/menu-days/${source.id}/copy`, { date: '2027-03-10', displayedSource: source });

  expect(copy.items).toMatchObject([{ name: 'Japchae' }]);
});

it('accepts an offline order for an item that left the source of a copy without displayedSource', async () => {
  const { shop, source, sendCopy } = await createSource();
  await shop.owner.put(`/menu-days/${source.date}`, { deletedItemIds: [source.items[0].id] });
  const { body: copy } = await sendCopy(SAVED_OFFLINE);
  const lines = [{ menuItemId: deriveCopiedItemId(copy.id, source.items[0].id), qty: 1 }];

  const order = await shop.createOrder(source, { menuDayId: copy.id, lines }, SAVED_OFFLINE);

  expect(order.lines).toMatchObject([{ nameSnapshot: 'Japchae' }]);
});

it('does not restore a deleted item when the same copy is repeated', async () => {
  const { shop, sendCopy } = await createSource({ items: [{ name: 'A' }, { name: 'B' }] });
  const { items } = (await sendCopy()).body;
  await shop.owner.put('/menu-days/2027-03-10', { deletedItemIds: [items[1].id] });

  expect((await sendCopy()).body.items).toMatchObject([{ name: 'A' }]);
});

it('copies every item again after all items were deleted', async () => {
  const { shop, sendCopy } = await createSource({ items: [{ name: 'A' }] });
  const { items } = (await sendCopy()).body;
  await shop.owner.put('/menu-days/2027-03-10', { deletedItemIds: [items[0].id] });

  expect((await sendCopy()).body.items).toMatchObject([{ name: 'A' }]);
});
