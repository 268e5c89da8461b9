import {
  dishSchema,
  DomainError,
  getPhotoUrls,
  RECENT_DAY_COUNT,
  servingSchema,
  type CatalogChanges,
  type Dish,
  type DishCounts,
  type PhotoUrls,
} from '@chanjang/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { StoreContext } from '../stores/storeTransaction';

const DISH_COLUMNS = dishSchema.omit({ photoUrl: true, thumbnailUrl: true, olderServings: true }).keyof().options;
const SERVING_COLUMNS = servingSchema.keyof().options;

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const UPSERT_BATCH_SIZE = 500;

function addPhotoUrls(row: Omit<Dish, keyof PhotoUrls>): Dish {
  return { ...row, ...getPhotoUrls(row.photoId) };
}

/** Includes archived dishes and merged records. */
export async function listDishes(executor: Executor, storeId: string): Promise<Dish[]> {
  const query = executor.selectFrom('dishes').select(DISH_COLUMNS).where('storeId', '=', storeId);
  return (await query.orderBy('name').execute()).map(addPhotoUrls);
}

export async function listDishesById(executor: Executor, storeId: string, dishIds: string[]): Promise<Dish[]> {
  if (dishIds.length === 0) return [];
  const query = executor.selectFrom('dishes').select(DISH_COLUMNS).where('storeId', '=', storeId);
  return (await query.where('id', 'in', dishIds).execute()).map(addPhotoUrls);
}

/** Returns at least the dishes whose name or alias has the comparison key of one of `names`. The keys contain storeId. */
export async function listDishesByName(executor: Executor, storeId: string, names: string[]): Promise<Dish[]> {
  const hasName = sql<boolean>`to_name_keys(store_id, name || aliases) && to_name_keys(${storeId}, ${names})`;
  return (await executor.selectFrom('dishes').select(DISH_COLUMNS).where(hasName).orderBy('name').execute()).map(
    addPhotoUrls,
  );
}

export function countStoredDishes(executor: Executor, storeId: string): Promise<DishCounts> {
  return executor
    .selectFrom('dishes')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'active').as('activeCount'),
      fn.countAll<number>().as('recordCount'),
    ])
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
}

/** For a merged record, returns the dish that it was merged into. */
export async function getDish(executor: Executor, storeId: string, dishId: string): Promise<Dish> {
  const query = executor.selectFrom('dishes').select(DISH_COLUMNS).where('storeId', '=', storeId);
  const row = requireRow(await query.where('id', '=', dishId).executeTakeFirst());
  return row.mergedIntoId ? getDish(executor, storeId, row.mergedIntoId) : addPhotoUrls(row);
}

/** Each dish has the items of its last menu days before beforeDate. A draft counts only for items with orders. */
export async function listDishesWithServings(
  executor: Executor,
  dishIds: string[],
  beforeDate: string,
): Promise<Dish[]> {
  const rows = await executor
    .selectFrom('dishes')
    .select(DISH_COLUMNS)
    .select((eb) => {
      const servings = eb
        .selectFrom('menuItems')
        .innerJoin('menus', 'menus.id', 'menuItems.menuId')
        .select(SERVING_COLUMNS)
        .select(sql<number>`dense_rank() over (order by date desc)`.as('dayRank'))
        .whereRef('dishId', '=', 'dishes.id')
        .where('date', '<', beforeDate)
        .where('menuItems.isDeleted', 'is', false)
        .where((item) => item('menus.status', '<>', 'draft').or('orderedQty', '>', 0))
        .as('servings');
      const recentServings = executor.selectFrom(servings).where('dayRank', '<=', RECENT_DAY_COUNT);
      return jsonArrayFrom(recentServings.select(SERVING_COLUMNS).$narrowType<{ date: string }>()).as('olderServings');
    })
    .where('id', 'in', dishIds)
    .execute();
  return rows.map(addPhotoUrls);
}

/** Throws 'not_found' when an id belongs to a dish of another store. */
async function upsertDishes({ transaction, store, revision }: StoreContext, dishes: Dish[]): Promise<void> {
  const rows = dishes.map(({ photoUrl, thumbnailUrl, olderServings, sizes, ...fields }) => ({
    ...fields,
    sizes: JSON.stringify(sizes),
    storeId: store.id,
    revision,
  }));
  const updates = Object.fromEntries(DISH_COLUMNS.map((column) => [column, sql.ref(`excluded.${column}`)]));
  const savedRows = await transaction
    .insertInto('dishes')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(updates).where('dishes.storeId', '=', store.id))
    .returning('id')
    .execute();
  if (savedRows.length < dishes.length) throw new DomainError('not_found');
}

/** Stores the dishes and categories that a rule has returned. */
export async function saveCatalog(context: StoreContext, { dishes, stores }: CatalogChanges): Promise<void> {
  for (let startIndex = 0; startIndex < dishes.length; startIndex += UPSERT_BATCH_SIZE) {
    await upsertDishes(context, dishes.slice(startIndex, startIndex + UPSERT_BATCH_SIZE));
  }
  if (dishes.length > 0) context.publishChange({ topic: 'dishes' });

  for (const { id, dishCategories } of stores) {
    await context.transaction.updateTable('stores').set({ dishCategories }).where('id', '=', id).execute();
    context.publishChange({ topic: 'store' });
  }
}

export async function moveMenuItems(executor: Executor, sourceDishId: string, targetDishId: string): Promise<void> {
  await executor.updateTable('menuItems').set({ dishId: targetDishId }).where('dishId', '=', sourceDishId).execute();
}
