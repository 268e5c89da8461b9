import { randomBytes, randomUUID } from 'node:crypto';
import { generateLinkToken } from '@chanjang/core';
import { buildMenuChange } from './mutationInputs';

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

function buildRandomEdit(random, standingOrder, { date, lines, at }) {
  const fields = random.pickElement([
    { status: random.pickElement(['active', 'paused', 'ended']) },
    { addedSkippedDates: [date] },
    { removedSkippedDates: [date] },
    { lines },
    { fulfilment: 'delivery', address: '중동 2', deliveryFee: 2000 },
  ]);
  const { id: standingOrderId, customerId } = standingOrder;
  const body = { ...fields, updatesOrders: random.pickBoolean(80), at };
  return { type: 'updateStandingOrder', standingOrderId, customerId, body };
}

/** Returns a new standing order of customerId, an edit of any standing order, or a write that creates the orders of `date`. */
export function buildRandomStandingInput(random, phone, date, customerId) {
  const replica = phone.getReplica();
  const dish = random.pickElement(replica.dishes.listBy('status', 'active'));
  const lines = [{ dishId: dish.id, qty: random.pickInteger(1, 5), customUnitPrice: random.pickElement([null, 3500]) }];
  const at = phone.getCurrentTime();
  // The memo gives the standing orders an order that does not depend on random ids.
  const memo = String(random.pickInteger(1, 1_000_000));
  const standingOrders = replica.standingOrders
    .listAll()
    .toSorted((first, second) => Number(first.memo) - Number(second.memo));
  const schedule = { weekdays: EVERY_WEEKDAY, startsOn: date, skipsHolidays: false, fulfilment: 'pickup' };
  const linkToken = phone.getDay(date).menuDay?.linkToken ?? generateLinkToken(randomBytes);

  if (random.pickBoolean(50)) return buildRandomEdit(random, random.pickElement(standingOrders), { date, lines, at });
  return random.pickElement([
    { type: 'createStandingOrder', body: { ...schedule, id: randomUUID(), customerId, lines, memo, at } },
    { type: 'createDueOrders', date, body: { linkToken } },
    buildMenuChange(date, { status: random.pickElement(['open', 'closed']) }),
  ]);
}
