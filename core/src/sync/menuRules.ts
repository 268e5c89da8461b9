import { buildNewMenuDay } from '../menu/editMenu';
import type { Menu, MenuDay, MenuItem } from '../menu/schemas';
import { allocatePortions } from '../sale/clearanceStock';
import { listSourceItemIds } from '../sale/editSale';
import type { EntityReader } from './entities';

export function findOrBuildMenuDay(entities: EntityReader, date: string, linkToken: string): MenuDay {
  const emptyMenuDay = buildNewMenuDay(entities.store, date, linkToken);
  const menu = entities.findMenu(emptyMenuDay.id);
  return menu?.kind === 'day' ? menu : emptyMenuDay;
}

export function findMenuItem(entities: EntityReader, menuItemId: string): MenuItem | undefined {
  return entities.findMenuByItemId(menuItemId)?.items.find(({ id }) => id === menuItemId);
}

export function findSourceItems(entities: EntityReader, saleItems: { sourceItemId?: string | null }[]): MenuItem[] {
  return listSourceItemIds(saleItems).flatMap((itemId) => findMenuItem(entities, itemId) ?? []);
}

/** Moves portions between `source`, whose counters have changed, and its clearance sales. Returns it and their items. */
export function reallocatePortions(entities: EntityReader, source: MenuItem): MenuItem[] {
  let sourceItems = [source];
  const clearanceItems: MenuItem[] = [];
  for (const sale of entities.listClearanceSales(source.id)) {
    const allocation = allocatePortions(sale, sourceItems);
    sourceItems = allocation.sourceItems;
    clearanceItems.push(...allocation.sale.items.filter((item) => item.sourceItemId === source.id));
  }
  return [...sourceItems, ...clearanceItems];
}

/** Returns the menus of changedItems, each with those items in place of their earlier versions. */
export function replaceMenuItems(entities: EntityReader, changedItems: MenuItem[]): Menu[] {
  const itemsById = new Map(changedItems.map((item) => [item.id, item]));
  return [...new Set(changedItems.map((item) => item.menuId))]
    .flatMap((menuId) => entities.findMenu(menuId) ?? [])
    .map((menu) => ({ ...menu, items: menu.items.map((item) => itemsById.get(item.id) ?? item) }));
}

export function listItemIds({ items = [] }: { items?: { id: string }[] }): string[] {
  return items.map(({ id }) => id);
}
