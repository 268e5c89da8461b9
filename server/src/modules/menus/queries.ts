import { menuItemSchema, type Menu, type MenuDay, type MenuItem } from '@chanjang/core';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { MenuTable, Tables } from '../../database/tables';
import type { StoreContext } from '../stores/storeTransaction';

export const MENU_ITEM_COLUMNS = menuItemSchema.keyof().options;

type MenuRow = Selectable<MenuTable> & Pick<Menu, 'items'> & { revision: number; isDeleted: boolean };
type MenuQuery = SelectQueryBuilder<Tables, 'menus', MenuRow>;

export function selectMenusWithTombstones(executor: Executor, storeId: string): MenuQuery {
  return executor
    .selectFrom('menus')
    .selectAll()
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('menuItems')
          .select(MENU_ITEM_COLUMNS)
          .whereRef('menuId', '=', 'menus.id')
          .where('isDeleted', 'is', false)
          .orderBy('sort'),
      ).as('items'),
    )
    .where('storeId', '=', storeId);
}

export function selectMenus(executor: Executor, storeId: string): MenuQuery {
  return selectMenusWithTombstones(executor, storeId).where('menus.isDeleted', 'is', false);
}

export function toMenu(row: MenuRow): Menu {
  const { revision, isDeleted, date, cutoffAt, title, startsAt, endsAt, fulfilmentDate, ...fields } = row;
  if (date !== null) return { ...fields, kind: 'day', date, cutoffAt };
  if (title === null || startsAt === null || endsAt === null) {
    throw new Error(`menu ${fields.id} has neither a date nor a title, startsAt and endsAt`);
  }
  return { ...fields, kind: 'sale', title, startsAt, endsAt, fulfilmentDate };
}

export async function findMenu(executor: Executor, storeId: string, menuId: string): Promise<Menu | undefined> {
  const row = await selectMenus(executor, storeId).where('id', '=', menuId).executeTakeFirst();
  return row && toMenu(row);
}

export async function getMenu(executor: Executor, storeId: string, menuId: string): Promise<Menu> {
  return requireRow(await findMenu(executor, storeId, menuId));
}

export async function findMenuDay(
  executor: Executor,
  storeId: string,
  menuDayId: string,
): Promise<MenuDay | undefined> {
  const menu = await findMenu(executor, storeId, menuDayId);
  return menu?.kind === 'day' ? menu : undefined;
}

export async function getMenuDay(executor: Executor, storeId: string, menuDayId: string): Promise<MenuDay> {
  return requireRow(await findMenuDay(executor, storeId, menuDayId));
}

/** Returns the latest menu days before beforeDate, newest first. */
export async function listMenuDays(
  executor: Executor,
  storeId: string,
  { beforeDate, limit }: { beforeDate?: string; limit: number },
): Promise<MenuDay[]> {
  const rows = await selectMenus(executor, storeId)
    .where('date', '<', beforeDate ?? 'infinity')
    .orderBy('date', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toMenu).filter((menu) => menu.kind === 'day');
}

/** Returns the menus of `item`, of its source item and of its clearance items. */
export async function listMenusSharingStock(
  executor: Executor,
  storeId: string,
  items: Pick<MenuItem, 'id' | 'sourceItemId'>[],
): Promise<Menu[]> {
  const itemIds = items.map((item) => item.id);
  const sourceItemIds = items.flatMap((item) => item.sourceItemId ?? []);
  const menuIds = executor
    .selectFrom('menuItems')
    .select('menuId')
    .where((eb) => eb('id', 'in', [...itemIds, ...sourceItemIds]).or('sourceItemId', 'in', itemIds));
  return (await selectMenus(executor, storeId).where('id', 'in', menuIds).execute()).map(toMenu);
}

/** A deleted menu keeps its row as a tombstone for the change feed. Writes only a row that changes. */
export async function setMenuDeleted(
  executor: Executor,
  storeId: string,
  menuId: string,
  isDeleted: boolean,
): Promise<void> {
  await executor
    .updateTable('menus')
    .set({ isDeleted })
    .where('storeId', '=', storeId)
    .where('id', '=', menuId)
    .where('isDeleted', '<>', isDeleted)
    .execute();
}

export async function upsertMenuRow(
  { transaction, revision }: StoreContext,
  menu: Menu,
  isNew: boolean,
): Promise<void> {
  const { items, bundles, ...fields } = menu;
  const row = { ...fields, bundles: JSON.stringify(bundles) };
  if (isNew)
    await transaction
      .insertInto('menus')
      .values({ ...row, revision })
      .execute();
  else await transaction.updateTable('menus').set(row).where('id', '=', menu.id).execute();
}
