import { listMenus, type DaySnapshot } from '../day/daySnapshot';
import { isSaleOnDate } from '../menu/schedule';
import type { Menu } from '../menu/schemas';
import { applyStockChanges } from '../menu/stock';
import { calculateStockChanges } from '../order/orderEffects';
import { getOrderMenuId } from '../order/orderFields';
import type { Order } from '../order/schemas';
import { applyMenuMutation } from './applyMenuMutation';
import { applyOrderMutation } from './applyOrderMutation';
import type { Mutation } from './mutation';

type MenusAndOrders = { menus: Menu[]; orders: Order[] };

/** Returns the mutations that server data with this lastAppliedSequence does not include. */
export function selectUnappliedMutations(mutations: Mutation[], lastAppliedSequence: number): Mutation[] {
  return mutations.filter((mutation) => mutation.sequence > lastAppliedSequence);
}

/** The result includes the menus and orders that `mutations` create, whatever their dates. */
export function applyMutations({ menus, orders }: MenusAndOrders, mutations: Mutation[]): MenusAndOrders {
  const menusById = new Map(menus.map((menu) => [menu.id, menu]));
  const ordersById = new Map(orders.map((order) => [order.id, order]));

  for (const mutation of mutations) {
    for (const changedMenu of applyMenuMutation(menusById, mutation)) menusById.set(changedMenu.id, changedMenu);

    const change = applyOrderMutation(ordersById, menusById, mutation);
    if (!change) continue;
    ordersById.set(change.after.id, change.after);
    const menu = menusById.get(getOrderMenuId(change.after));
    const stockChanges = calculateStockChanges([change]);
    if (menu && stockChanges.size > 0) {
      menusById.set(menu.id, { ...menu, items: applyStockChanges(menu.items, stockChanges) });
    }
  }
  return { menus: [...menusById.values()], orders: [...ordersById.values()] };
}

/** Returns the day as it will be once `mutations` are applied. An unchanged order keeps its object identity. */
export function applyPendingMutations(snapshot: DaySnapshot, mutations: Mutation[]): DaySnapshot {
  const unappliedMutations = selectUnappliedMutations(mutations, snapshot.lastAppliedSequence);
  if (unappliedMutations.length === 0) return snapshot;

  const { date } = snapshot;
  const result = applyMutations({ menus: listMenus(snapshot), orders: snapshot.orders }, unappliedMutations);
  const orders = result.orders.filter((order) => order.businessDate === date);
  const orderedSaleIds = new Set(orders.map((order) => order.saleId));
  const menuDay = result.menus.filter((menu) => menu.kind === 'day').find((menu) => menu.date === date) ?? null;
  const sales = result.menus
    .filter((menu) => menu.kind === 'sale')
    .filter((sale) => isSaleOnDate(sale, date) || orderedSaleIds.has(sale.id));
  return { ...snapshot, menuDay, sales, orders };
}
