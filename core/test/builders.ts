import { applyMenuDayChanges, buildCreateOrderMutation, buildEmptyMenuDay } from '../src';

export const STORE_ID = 'store-1';
export const DATE = '2027-03-10';
export const AUTHORSHIP = { by: 'user-1', at: '2027-03-10T01:00:00.000Z' };

/** An open menu day with the items "japchae" (6,000 won, 10 portions) and "kimchi" (4,000 won, unlimited). */
export function buildTestMenuDay(date = DATE) {
  return applyMenuDayChanges(buildEmptyMenuDay(STORE_ID, date, 'aaaaaaaaaaaaaaaa'), {
    status: 'open',
    items: [
      { id: 'japchae', name: 'Japchae', price: 6000, closingQty: 10 },
      { id: 'kimchi', name: 'Kimchi', price: 4000 },
    ],
  });
}

/** By default, a pickup order for 2 Japchae without a customer. */
export function buildTestOrderMutation({ menu = buildTestMenuDay(), customer = null, ...fields } = {}) {
  const request = {
    id: 'order-1',
    temporaryNumber: 'P-7KQ2M',
    source: 'phone',
    fulfilment: 'pickup',
    lines: [{ menuItemId: 'japchae', qty: 2 }],
    ...fields,
  };
  const store = { regions: [], defaultDeliveryFee: 3000, freeDeliveryThreshold: null };
  return buildCreateOrderMutation({ request, menu, customer, store, authorship: AUTHORSHIP });
}

/** Order number 1, for 12,000 won, with `fields` overwritten as they are. */
export function buildTestOrder(fields = {}) {
  return { ...buildTestOrderMutation().expectedOrder, number: 1, ...fields };
}
