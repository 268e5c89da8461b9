import { createShop } from './testServer';

/** Returns a shop with an open menu day. By default its one item is Japchae at 6,000 won. */
export async function createOpenShop({ store = {}, item = {}, ...menuDayFields } = {}) {
  const shop = await createShop(store);
  const menuDay = await shop.openMenuDay({ items: [item], ...menuDayFields });
  return {
    ...shop,
    menuDay,
    getItem: async (index = 0) => (await shop.owner.get(`/menu-days/${menuDay.date}`)).items[index],
    getCustomer: ({ id }) => shop.owner.get(`/customers/${id}`),
    changeStatus: (order, status) => shop.owner.send('PATCH', `/orders/${order.id}/status`, { status }),
    editOrder: (order, fields, headers?) => shop.owner.send('PATCH', `/orders/${order.id}`, fields, headers),
    /** Returns the `lines` of a request from one quantity per item, in menu order. null omits an item. */
    toLines: (...quantities) =>
      quantities.flatMap((qty, index) => (qty === null ? [] : { menuItemId: menuDay.items[index].id, qty })),
  };
}
