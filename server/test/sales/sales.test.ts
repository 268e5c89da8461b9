import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createShop, setTime } from '../support/testServer';

describe('POST /sales', () => {
  it('changes nothing when it is repeated with the same id', async () => {
    const shop = await createShop();
    const { id } = await shop.openSale({ title: 'First' });

    expect(await shop.openSale({ id, title: 'Second' })).toMatchObject({
      title: 'First',
      items: [{ name: 'Japchae' }],
    });
  });

  it('rejects an end before the start', async () => {
    const shop = await createShop();

    await expect(shop.openSale({ endsAt: '2027-03-01T00:00:00Z' })).rejects.toThrow('invalid_sale_period');
  });

  it('rejects a sale price above the original price', async () => {
    const shop = await createShop();

    await expect(shop.openSale({ items: [{ price: 6000, salePrice: 6001 }] })).rejects.toThrow('items.0.salePrice');
  });
});

describe('PATCH /sales/:id', () => {
  it('changes the fulfilmentDate of a sale without orders', async () => {
    const shop = await createShop();
    const { id } = await shop.openSale();

    const sale = await shop.owner.patch(`/sales/${id}`, { fulfilmentDate: '2027-03-12' });

    expect(sale.fulfilmentDate).toBe('2027-03-12');
  });

  it('rejects a changed fulfilmentDate once the sale has orders', async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await shop.submitLinkOrder(sale);

    const response = await shop.owner.send('PATCH', `/sales/${sale.id}`, { fulfilmentDate: '2027-03-12' });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'sale_has_orders' } });
  });

  it('accepts the unchanged fulfilmentDate of a sale with orders', async () => {
    const shop = await createShop();
    const sale = await shop.openSale({ fulfilmentDate: '2027-03-12' });
    await shop.submitLinkOrder(sale);

    const { status } = await shop.owner.patch(`/sales/${sale.id}`, { status: 'closed', fulfilmentDate: '2027-03-12' });

    expect(status).toBe('closed');
  });
});

describe('access to sales', () => {
  it('lets staff read but not write', async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    const staff = await shop.addStaff();

    const responses = await Promise.all([
      staff.send('GET', `/sales/${sale.id}`),
      staff.send('POST', '/sales', sale),
      staff.send('PATCH', `/sales/${sale.id}`, { status: 'closed' }),
    ]);

    expect(responses.map((response) => response.statusCode)).toEqual([200, 403, 403]);
  });

  it.each([
    ['GET', undefined],
    ['PATCH', {}],
  ])('returns 404 for %s of a sale of another store', async (method, body) => {
    const [shop, otherShop] = await Promise.all([createShop(), createShop()]);
    const sale = await otherShop.openSale();

    expect((await shop.owner.send(method, `/sales/${sale.id}`, body)).statusCode).toBe(404);
  });
});

describe('link orders for a sale', () => {
  it.each([
    ['2027-03-10T16:59:59+09:00', 409],
    ['2027-03-10T17:00:00+09:00', 200],
    ['2027-03-10T20:00:00+09:00', 409],
  ])('at %s return %i for a sale from 17:00 to 20:00', async (time, expectedStatusCode) => {
    const shop = await createShop();
    const sale = await shop.openSale({ startsAt: '2027-03-10T17:00:00+09:00', endsAt: '2027-03-10T20:00:00+09:00' });
    setTime(time);

    expect((await shop.submitLinkOrder(sale)).statusCode).toBe(expectedStatusCode);
  });

  it('continue the order numbers of the menu day on the fulfilmentDate', async () => {
    const shop = await createShop();
    await shop.submitLinkOrder(await shop.openMenuDay({ date: '2027-03-12' }));

    const { body } = await shop.submitLinkOrder(await shop.openSale({ fulfilmentDate: '2027-03-12' }));

    expect(body.number).toBe(2);
  });
});

describe('GET /sales', () => {
  it('pages through sales that end at the same time', async () => {
    const shop = await createShop();
    for (const title of ['A', 'B', 'C']) await shop.openSale({ title });

    const firstPage = await shop.owner.get('/sales?limit=2');
    const lastPage = await shop.owner.get(`/sales?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.sales, ...lastPage.sales].map((sale) => sale.title).sort()).toEqual(['A', 'B', 'C']);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('returns 400 for a malformed cursor', async () => {
    const { owner } = await createShop();

    expect((await owner.send('GET', '/sales?cursor=abc')).statusCode).toBe(400);
  });

  it("returns the device's lastAppliedSequence", async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    const headers = { 'x-device-id': randomUUID() };
    await shop.owner.patch(`/sales/${sale.id}`, { title: 'Renamed' }, { ...headers, 'x-mutation-sequence': '7' });

    expect((await shop.owner.get('/sales', headers)).lastAppliedSequence).toBe(7);
  });
});

describe('GET /sales/:id', () => {
  it('returns the link and staff orders of the sale on every date', async () => {
    const shop = await createShop();
    const sale = await shop.openSale();
    await shop.submitLinkOrder(sale);
    await shop.submitLinkOrder(await shop.openMenuDay());
    setTime('2027-03-11T09:00:00+09:00');
    await shop.createOrder(sale, { source: 'instore' });

    const { orders } = await shop.owner.get(`/sales/${sale.id}`);

    expect(orders).toMatchObject([
      { businessDate: '2027-03-10', source: 'link' },
      { businessDate: '2027-03-11', source: 'instore' },
    ]);
  });
});

it('charges a salePrice of 0', async () => {
  const shop = await createShop();
  const sale = await shop.openSale({ items: [{ price: 6000, salePrice: 0 }] });

  expect((await shop.submitLinkOrder(sale)).body.total).toBe(0);
});

it('starts a new business date at midnight in Korea for a sale without a fulfilmentDate', async () => {
  const shop = await createShop();
  const sale = await shop.openSale();
  setTime('2027-03-10T14:59:59.999Z');
  await shop.createOrder(sale);
  setTime('2027-03-10T15:00:00.000Z');

  expect(await shop.createOrder(sale)).toMatchObject({ businessDate: '2027-03-11', number: 1 });
});
