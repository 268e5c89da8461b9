import { createShop } from '../support/testServer';

/** The server's clock is on Wednesday, 2027-03-10. */
export const TODAY = '2027-03-10';
export const THURSDAY = '2027-03-11';
export const FRIDAY = '2027-03-12';

/** Returns a shop with a Lunchbox at 8,000 won in its catalog, and an office as its customer. */
export async function createStandingShop({ store = {}, customer = {} } = {}) {
  const shop = await createShop(store);
  const { owner } = shop;
  const dish = await owner.post('/dishes', { name: 'Lunchbox', price: 8000 });
  const office = await shop.createCustomer({ name: 'Hanbit', address: '중동 1', ...customer });

  /** By default, 10 lunchboxes for pickup from Monday to Friday. */
  function buildRequest({ line = {}, ...fields } = {}) {
    const lines = [{ dishId: dish.id, qty: 10, ...line }];
    return {
      customerId: office.id,
      weekdays: [1, 2, 3, 4, 5],
      startsOn: TODAY,
      fulfilment: 'pickup',
      lines,
      ...fields,
    };
  }

  return {
    ...shop,
    dish,
    office,
    buildRequest,
    createStandingOrder: (fields?) => owner.post('/standing-orders', buildRequest(fields)),
    updateStandingOrder: ({ id }, fields) => owner.patch(`/standing-orders/${id}`, fields),
    getStandingOrder: ({ id }) => owner.get(`/standing-orders/${id}`),
    getMenuDay: (date = TODAY) => owner.get(`/menu-days/${date}`),
    setMenuStatus: (status, date = TODAY) => owner.put(`/menu-days/${date}`, { status }),
    openLunchboxDay: (date = TODAY, item = {}) =>
      shop.openMenuDay({ date, items: [{ name: 'Lunchbox', price: 8000, ...item }] }),
  };
}
