import { MAX_UNSETTLED_ORDER_COUNT, type ChangedRows, type OfflineWindow, type RowType } from '@chanjang/core';
import { sql, type RawBuilder } from 'kysely';
import type { Executor } from '../../database/connection';
import { selectCustomers } from '../customers/queries';
import { listDishesWithServings } from '../dishes/queries';
import { MENU_ITEM_COLUMNS, selectMenusWithTombstones, toMenu } from '../menus/queries';
import { selectOrders } from '../orders/queries';
import { listStandingOrders } from '../standingOrders/queries';
import { getStore } from '../stores/queries';
import type { Pull } from './changeCursor';

export type PullScope = Pull & { storeId: string; window: OfflineWindow };

type Condition = RawBuilder<boolean>;

type RowSource<Type extends RowType> = {
  /** A relation with the columns id, store_id and revision. */
  relation: RawBuilder<unknown>;
  /** Selects the rows that are sent because of their revision. */
  getChangeCondition: (scope: PullScope) => Condition;
  /** Each selects rows that are sent whatever their revision, through an index of its own. */
  listAddedConditions?: (scope: PullScope) => Condition[];
  loadRows: (executor: Executor, scope: PullScope, ids: string[]) => Promise<ChangedRows[Type]>;
};

/** Money is outstanding or to refund. This is the predicate of the index orders_unsettled. */
const IS_UNSETTLED: Condition = sql`amount_paid <> case when status = 'cancelled' then 0 else amount_due end`;

/** Returns the inclusive date ranges whose unchanged rows are sent too. */
function listAddedRanges({ isSnapshot, addedDates, window }: PullScope): { from: string; to: string }[] {
  const ranges = addedDates.map((date) => ({ from: date, to: date }));
  return isSnapshot ? [...ranges, { from: window.fromDate, to: 'infinity' }] : ranges;
}

function listAddedMenuConditions(scope: PullScope): Condition[] {
  return listAddedRanges(scope).map(
    ({ from, to }) => sql`(
      coalesce(date, fulfilment_date) between ${from} and ${to} or (
        (ends_at at time zone 'Asia/Seoul')::date >= ${from} and (starts_at at time zone 'Asia/Seoul')::date <= ${to}
      )
    )`,
  );
}

/**
 * A merge or a renamed region changes orders of the whole history, most of which no device has. A write to a single
 * order also sets updated_at, so a device learns that an old order was paid.
 */
function getOrderChangeCondition({ sinceRevision, sinceDate, window }: PullScope): Condition {
  return sql`revision > ${sinceRevision} and (
    business_date >= ${sinceDate} or business_date = any(${window.olderDates}::date[])
    or ${IS_UNSETTLED} or updated_at >= ${sinceDate}::date
  )`;
}

function listAddedOrderConditions(scope: PullScope): Condition[] {
  const { storeId, isSnapshot, window } = scope;
  const isLatestUnsettled: Condition = sql`id = any(array(
    select id from orders where store_id = ${storeId} and business_date < ${window.fromDate} and ${IS_UNSETTLED}
    order by business_date desc, number desc limit ${MAX_UNSETTLED_ORDER_COUNT}
  ))`;
  const conditions = listAddedRanges(scope).map(
    ({ from, to }): Condition => sql`business_date between ${from} and ${to}`,
  );
  return isSnapshot ? [...conditions, isLatestUnsettled] : conditions;
}

/** For a type of which a device has every row. */
function getUndatedCondition({ isSnapshot, sinceRevision }: PullScope): Condition {
  return isSnapshot ? sql`true` : sql`revision > ${sinceRevision}`;
}

/** The olderServings of a dish change when one of its days leaves the window, or an item before the window changes. */
function listAddedDishConditions({ storeId, isSnapshot, sinceRevision, sinceDate, window }: PullScope): Condition[] {
  if (isSnapshot) return [];
  const hasLeftWindow = sql`menus.store_id = ${storeId} and date >= ${sinceDate}`;
  const isChanged = sql`menu_items.store_id = ${storeId} and menu_items.revision > ${sinceRevision}`;
  return (sinceDate < window.fromDate ? [hasLeftWindow, isChanged] : [isChanged]).map(
    (itemCondition) => sql`id = any(array(
      select dish_id from menu_items join menus on menus.id = menu_id where date < ${window.fromDate} and ${itemCondition}
    ))`,
  );
}

export const ROW_SOURCES: { [Type in RowType]: RowSource<Type> } = {
  stores: {
    relation: sql`(select id, id as store_id, settings_revision as revision from stores) as stores`,
    getChangeCondition: getUndatedCondition,
    loadRows: async (executor, { storeId }) => [await getStore(executor, storeId)],
  },
  menus: {
    relation: sql`menus`,
    getChangeCondition: (scope) => sql`revision > ${scope.sinceRevision}`,
    listAddedConditions: listAddedMenuConditions,
    async loadRows(executor, { storeId }, ids) {
      const rows = await selectMenusWithTombstones(executor, storeId).where('id', 'in', ids).execute();
      return rows.map((row) => ({ ...toMenu(row), isDeleted: row.isDeleted })).map(({ items, ...menu }) => menu);
    },
  },
  menuItems: {
    relation: sql`menu_items`,
    getChangeCondition: (scope) => sql`revision > ${scope.sinceRevision}`,
    listAddedConditions: (scope) =>
      listAddedMenuConditions(scope).map(
        (isAdded): Condition => sql`
          not is_deleted and menu_id = any(array(select id from menus where store_id = ${scope.storeId} and ${isAdded}))
        `,
      ),
    loadRows: (executor, _scope, ids) =>
      executor.selectFrom('menuItems').select(MENU_ITEM_COLUMNS).select('isDeleted').where('id', 'in', ids).execute(),
  },
  orders: {
    relation: sql`orders`,
    getChangeCondition: getOrderChangeCondition,
    listAddedConditions: listAddedOrderConditions,
    loadRows: (executor, { storeId }, ids) => selectOrders(executor, storeId).where('orders.id', 'in', ids).execute(),
  },
  customers: {
    relation: sql`customers`,
    getChangeCondition: getUndatedCondition,
    loadRows: (executor, { storeId }, ids) => selectCustomers(executor, storeId).where('id', 'in', ids).execute(),
  },
  dishes: {
    relation: sql`dishes`,
    getChangeCondition: getUndatedCondition,
    listAddedConditions: listAddedDishConditions,
    loadRows: (executor, { window }, ids) => listDishesWithServings(executor, ids, window.fromDate),
  },
  standingOrders: {
    relation: sql`standing_orders`,
    getChangeCondition: getUndatedCondition,
    loadRows: (executor, { storeId }, ids) => listStandingOrders(executor, storeId, { ids }),
  },
};
