import { randomBytes, randomUUID } from 'node:crypto';
import { generateLinkToken } from '@chanjang/core';

/** 12 of the first item every day, which is 2 more than today's stock. */
export function buildStandingOrderBody({ customer, item, today }) {
  return {
    id: randomUUID(),
    customerId: customer.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startsOn: today,
    fulfilment: 'pickup',
    lines: [{ dishId: item.dishId, qty: 12, customUnitPrice: 5000 }],
  };
}

async function buildUpdate(shop, body) {
  const { id } = await shop.owner.post('/standing-orders', buildStandingOrderBody(shop));
  return { standingOrderId: id, body: { ...body, updatesOrders: true } };
}

export const STANDING_CONTRACT_CASES = {
  createStandingOrder: {
    'that fills an open day': (shop) => ({ body: buildStandingOrderBody(shop) }),
  },
  updateStandingOrder: {
    'that edits its order': (shop) => buildUpdate(shop, { lines: [{ dishId: shop.otherItem.dishId, qty: 1 }] }),
    'that cancels its order': (shop) => buildUpdate(shop, { status: 'paused' }),
  },
  createDueOrders: {
    'on a date without a menu': async (shop) => {
      await shop.owner.post('/standing-orders', buildStandingOrderBody(shop));
      return { date: '2027-03-11', body: { linkToken: generateLinkToken(randomBytes) } };
    },
  },
};
