import { copyMenuItems } from '../menu/copyMenuDay';
import { addProducedQty, applyMenuDayChanges, buildEmptyMenuDay } from '../menu/editMenu';
import type { Menu, MenuDay, MenuItem } from '../menu/schemas';
import { applySaleCreation, applySaleUpdate, type SaleChange } from '../sale/editSale';
import type { Mutation } from './mutation';

function findOrBuildMenuDay(menusById: Map<string, Menu>, storeId: string, date: string, linkToken: string): MenuDay {
  const emptyMenuDay = buildEmptyMenuDay(storeId, date, linkToken);
  const menu = menusById.get(emptyMenuDay.id);
  return menu?.kind === 'day' ? menu : emptyMenuDay;
}

function updateItem(menusById: Map<string, Menu>, itemId: string, update: (item: MenuItem) => MenuItem): Menu[] {
  const menu = [...menusById.values()].find(({ items }) => items.some((item) => item.id === itemId));
  if (!menu) return [];
  return [{ ...menu, items: menu.items.map((item) => (item.id === itemId ? update(item) : item)) }];
}

function listItems(menusById: Map<string, Menu>): MenuItem[] {
  return [...menusById.values()].flatMap((menu) => menu.items);
}

function listChangedMenus(menusById: Map<string, Menu>, { sale, sourceItems }: SaleChange): Menu[] {
  const sourcesById = new Map(sourceItems.map((item) => [item.id, item]));
  const sourceMenus = [...menusById.values()]
    .filter((menu) => sourceItems.some((item) => item.menuId === menu.id))
    .map((menu) => ({ ...menu, items: menu.items.map((item) => sourcesById.get(item.id) ?? item) }));
  return [...sourceMenus, sale];
}

/** Returns the menus that `mutation` creates, and those of menusById that it changes. */
export function applyMenuMutation(menusById: Map<string, Menu>, mutation: Mutation): Menu[] {
  switch (mutation.type) {
    case 'saveMenuDay': {
      const menuDay = findOrBuildMenuDay(menusById, mutation.storeId, mutation.date, mutation.body.linkToken);
      return [applyMenuDayChanges(menuDay, mutation.body)];
    }
    case 'copyMenuDay': {
      const target = findOrBuildMenuDay(menusById, mutation.storeId, mutation.body.date, mutation.body.linkToken);
      return [copyMenuItems(mutation.source, target)];
    }
    case 'createSale':
      if (menusById.has(mutation.body.id)) return [];
      return listChangedMenus(menusById, applySaleCreation(mutation.storeId, mutation.body, listItems(menusById)));
    case 'updateSale': {
      const menu = menusById.get(mutation.saleId);
      if (menu?.kind !== 'sale') return [];
      return listChangedMenus(menusById, applySaleUpdate(menu, mutation.body, listItems(menusById)));
    }
    case 'setSoldOut':
      return updateItem(menusById, mutation.menuItemId, (item) => ({ ...item, soldOut: mutation.body.soldOut }));
    case 'addProduction':
      return updateItem(menusById, mutation.menuItemId, (item) => ({
        ...item,
        producedQty: addProducedQty(item.producedQty, mutation.body.delta),
      }));
    default:
      return [];
  }
}
