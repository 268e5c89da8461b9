import {
  getOrderMenuId,
  isDateInWindow,
  isMenuInWindow,
  listCreatedIds,
  listReferencedIds,
  MAX_UNSETTLED_ORDER_COUNT,
  type Mutation,
  type OfflineWindow,
} from '@chanjang/core';

import { compareOrders, getPaymentState } from './entityTables';
import { getEntityKey, type ServerRow, type ServerRows } from './serverRows';

/** Returns the menus, items and orders that are outside `window` and that none of `mutations` names. */
export function listEvictedRows(serverRows: ServerRows, window: OfflineWindow, mutations: Mutation[]): ServerRow[] {
  const rows = serverRows.listRows();
  const keptIds = new Set(
    mutations.flatMap((mutation) => [...listCreatedIds(mutation), ...listReferencedIds(mutation)]),
  );
  const orders = rows.flatMap((row) => (row.type === 'orders' ? row.fields : []));

  for (const order of orders) {
    if (isDateInWindow(order.businessDate, window) || keptIds.has(order.id)) {
      keptIds.add(order.id).add(getOrderMenuId(order));
    }
  }
  const unsettledOrders = orders.filter((order) => !keptIds.has(order.id) && getPaymentState(order) !== 'settled');
  for (const { id } of unsettledOrders.sort(compareOrders).slice(-MAX_UNSETTLED_ORDER_COUNT)) keptIds.add(id);

  for (const row of rows) {
    const menu = row.type === 'menus' && serverRows.findEntity('menus', row.fields.id);
    if (keptIds.has(row.fields.id) || (menu && isMenuInWindow(menu, window))) keptIds.add(getEntityKey(row).id);
  }

  return rows.filter((row) => {
    const { type, id } = getEntityKey(row);
    return (type === 'menus' || type === 'orders') && !keptIds.has(id);
  });
}
