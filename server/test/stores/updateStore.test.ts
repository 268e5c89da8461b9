import { LIMITS } from '@chanjang/core';
import { describe, expect, it } from 'vitest';
import { createShop } from '../support/testServer';

/** Returns the region of a customer after the store, with regions 중동 and 상동, receives `changes`. */
async function getRegionAfterUpdate(customerFields, changes) {
  const shop = await createShop();
  const { id } = await shop.createCustomer(customerFields);
  await shop.owner.patch(`/stores/${shop.store.id}`, changes);
  return (await shop.owner.get(`/customers/${id}`)).region;
}

it('changes only the listed fields', async () => {
  const { owner, store } = await createShop();

  expect(await owner.patch(`/stores/${store.id}`, { defaultDeliveryFee: 2500 })).toEqual({
    ...store,
    defaultDeliveryFee: 2500,
  });
});

it('keeps the customers of a renamed region', async () => {
  const changes = { regions: ['중앙동', '상동'], renamedRegions: [{ from: '중동', to: '중앙동' }] };

  expect(await getRegionAfterUpdate({ address: '중동 1' }, changes)).toBe('중앙동');
});

it('assigns an added region to a matching customer who has none', async () => {
  expect(await getRegionAfterUpdate({ address: '심곡동 5' }, { regions: ['중동', '심곡동'] })).toBe('심곡동');
});

it('does not move a customer who has a region to an added one', async () => {
  expect(await getRegionAfterUpdate({ address: '심곡동 5', region: '중동' }, { regions: ['중동', '심곡동'] })).toBe(
    '중동',
  );
});

it('clears a removed region from its customers', async () => {
  expect(await getRegionAfterUpdate({ address: '상동 1' }, { regions: ['중동'] })).toBeNull();
});

it.each([
  [{ addedRegions: ['심곡동', '중동'] }, ['중동', '상동', '심곡동']],
  [{ removedRegions: ['중동'] }, ['상동']],
  [{ renamedRegions: [{ from: '중동', to: '중앙동' }] }, ['중앙동', '상동']],
])('applies %j to the stored regions', async (changes, expected) => {
  const { owner, store } = await createShop();

  expect((await owner.patch(`/stores/${store.id}`, changes)).regions).toEqual(expected);
});

it('rejects addedRegions beyond LIMITS.regionsPerStore', async () => {
  const regions = Array.from({ length: LIMITS.regionsPerStore }, (_, index) => `${index}단지`);
  const { owner, store } = await createShop({ regions });

  const response = await owner.send('PATCH', `/stores/${store.id}`, { addedRegions: ['중동'] });

  expect(response.body.code).toBe('too_many_regions');
});

describe('the order page settings of PATCH /stores/:id', () => {
  const businessInfo = {
    representativeName: '남소담',
    address: '부천시 중동 12',
    email: 'sodam@example.com',
    registrationNumber: '123-45-67890',
  };

  it.each(['123-45-67890', '1234567890', ' 123 45 67890 ', '１２３–４５–６７８９０'])(
    'stores the registrationNumber %j with hyphens',
    async (registrationNumber) => {
      const shop = await createShop();

      const store = await shop.updateStore({ businessInfo: { ...businessInfo, registrationNumber } });

      expect(store.businessInfo).toEqual(businessInfo);
    },
  );

  it('rejects a registrationNumber of 9 digits', async () => {
    const shop = await createShop();

    const request = shop.updateStore({ businessInfo: { ...businessInfo, registrationNumber: '123-45-6789' } });

    await expect(request).rejects.toThrow('Enter 10 digits');
  });

  it('sorts pickupTimes and removes duplicates', async () => {
    const shop = await createShop();

    const store = await shop.updateStore({ pickupTimes: ['17:00', '09:30', '17:00'] });

    expect(store.pickupTimes).toEqual(['09:30', '17:00']);
  });
});
