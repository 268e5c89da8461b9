import { describe, expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { setTime } from '../support/testServer';
import { getPageText, loadOrderForm } from '../web/orderForm';

async function createConfiguredShop(settings, menuDayFields = {}) {
  const shop = await createOpenShop(menuDayFields);
  await shop.updateStore(settings);
  return { ...shop, submitOrder: (fields) => shop.submitLinkOrder(shop.menuDay, fields) };
}

// The server's clock shows 10:00 on 2027-03-10 in Korea.
describe('time lists', () => {
  const settings = { pickupTimes: ['09:00', '17:00'], deliveryTimes: ['18:00'] };

  it.each([
    ['2027-03-10', 'Pickup time Any time 5:00 PM'],
    ['2027-03-11', 'Pickup time Any time 9:00 AM 5:00 PM'],
  ])('offers the times on %s that have not passed', async (date, expectedText) => {
    const { menuDay } = await createConfiguredShop(settings, { date });

    expect(await getPageText(`/order/${menuDay.linkToken}`)).toContain(expectedText);
  });

  it('stores an offered time', async () => {
    const shop = await createConfiguredShop(settings);

    await shop.submitOrder({ requestedTime: '17:00' });

    expect(await shop.listOrders()).toMatchObject([{ requestedTime: '17:00' }]);
  });

  it.each([
    ['has passed', '09:00'],
    ['is only for delivery', '18:00'],
  ])('rejects a pickup time that %s', async (_cause, requestedTime) => {
    const shop = await createConfiguredShop(settings);

    expect((await shop.submitOrder({ requestedTime })).body.code).toBe('time_unavailable');
  });

  it.each([
    ['a valid order', {}],
    ['a mistyped phone number', { phone: '010' }],
    ['a request for the total', { isQuoteRequest: 'true' }],
  ])('marks a chosen time that has passed after %s', async (_submission, fields) => {
    const submitForm = await loadOrderForm((await createConfiguredShop(settings)).menuDay);
    setTime('2027-03-10T17:01:00+09:00');

    expect((await submitForm({ pickupTime: '17:00', ...fields })).body).toContain('id="pickupTime-error"');
  });
});

describe('restricted delivery', () => {
  const settings = { isDeliveryRestricted: true };

  it('names the regions above the menu', async () => {
    const { menuDay } = await createConfiguredShop(settings);

    expect(await getPageText(`/order/${menuDay.linkToken}`)).toMatch(/Delivers only to 중동, 상동 .*Japchae 6,000/);
  });

  it.each([
    [{ address: '은하마을 512호', region: '상동' }, '상동'],
    [{ address: '중동 12' }, '중동'],
    [{ address: '중동 12', region: '상동' }, '중동'],
  ])('gives the order and the new customer of %j the region %s', async (fields, expectedRegion) => {
    const shop = await createConfiguredShop(settings);

    await shop.submitOrder({ fulfilment: 'delivery', ...fields });

    expect(await shop.listOrders()).toMatchObject([{ region: expectedRegion, customerRegion: expectedRegion }]);
  });

  it.each([undefined, '해운대'])('rejects the region %s', async (region) => {
    const shop = await createConfiguredShop(settings);

    const response = await shop.submitOrder({ fulfilment: 'delivery', address: '은하마을 512호', region });

    expect(response.body.code).toBe('outside_delivery_regions');
  });

  it('asks a known customer for the region too', async () => {
    const shop = await createConfiguredShop(settings);
    const { phone, address } = await shop.createCustomer({ address: '은하마을 512호', region: '중동' });

    const response = await shop.submitOrder({ fulfilment: 'delivery', phone, address });

    expect(response.body.code).toBe('outside_delivery_regions');
  });
});
