import { copyMenuItems } from '../menu/copyMenuDay';
import { addProducedQty, applyMenuDayChanges, applySaleChanges, buildEmptyMenuDay, buildSale } from '../menu/editMenu';
import type { Menu, MenuDay, MenuItem } from '../menu/schemas';
import type { Mutation } from './mutation';

function findOrBuildMenuDay(menusById: Map<string, Menu>, storeId: string, date: string, linkToken: string): MenuDay {
  const emptyMenuDay = buildEmptyMenuDay(storeId, date, linkToken);
  const menu = menusById.get(emptyMenuDay.id);
  return menu?.kind === 'day' ? menu : emptyMenuDay;
}

function updateItem(menusById: Map<string, Menu>, itemId: string, update: (item: MenuItem) => MenuItem): Menu | null {
  const menu = [...menusById.values()].find(({ items }) => items.some((item) => item.id === itemId));
  if (!menu) return null;
  return { ...menu, items: menu.items.map((item) => (item.id === itemId ? update(item) : item)) };
}

/** Returns the menu that `mutation` creates or changes, or null when it changes none of menusById. */
export function applyMenuMutation(menusById: Map<string, Menu>, mutation: Mutation): Menu | null {
  switch (mutation.type) {
    case 'saveMenuDay': {
      const menuDay = findOrBuildMenuDay(menusById, mutation.storeId, mutation.date, mutation.body.linkToken);
      return applyMenuDayChanges(menuDay, mutation.body);
    }
    case 'copyMenuDay': {
      const target = findOrBuildMenuDay(menusById, mutation.storeId, mutation.body.date, mutation.body.linkToken);
      return copyMenuItems(mutation.source, target);
    }
    case 'createSale':
      return menusById.has(mutation.body.id) ? null : buildSale(mutation.storeId, mutation.body);
    case 'updateSale': {
      const menu = menusById.get(mutation.saleId);
      return menu?.kind === 'sale' ? applySaleChanges(menu, mutation.body) : null;
    }
    case 'setSoldOut':
      return updateItem(menusById, mutation.menuItemId, (item) => ({ ...item, soldOut: mutation.body.soldOut }));
    case 'addProduction':
      return updateItem(menusById, mutation.menuItemId, (item) => ({
        ...item,
        producedQty: addProducedQty(item.producedQty, mutation.body.delta),
      }));
    default:
      return null;
  }
}
