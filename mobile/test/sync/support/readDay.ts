import { pullChanges } from '@chanjang/dev/test/changeFeed';

const omitTombstoneField = ({ isDeleted, ...fields }) => fields;

/** Returns the menu day and the orders of `date` as the server has them. */
export async function readDay(client, date) {
  const { menus, menuItems, orders } = await pullChanges(client, { date });
  const menuRow = menus.find((menu) => menu.date === date);
  const items = menuItems
    .filter(({ menuId }) => menuId === menuRow?.id)
    .sort((first, second) => first.sort - second.sort);
  return {
    date,
    menuDay: menuRow ? { ...omitTombstoneField(menuRow), items: items.map(omitTombstoneField) } : null,
    orders: orders
      .filter(({ businessDate }) => businessDate === date)
      .sort((first, second) => first.number - second.number),
  };
}
