import { getAuthorship, type EntityLists, type Menu, type StandingOrder } from '@chanjang/core';
import { loadCustomers, saveCustomerStatuses } from '../customers/ruleRows';
import { loadDishes } from '../dishes/loadCatalogRows';
import { selectMenus, toMenu } from '../menus/queries';
import { saveMenu } from '../menus/saveMenu';
import { selectOrders, type NumberedOrder } from '../orders/queries';
import { saveChangedOrder, saveNewOrders } from '../orders/saveOrders';
import type { MutationContext } from '../sync/executeMutation';
import { upsertStandingOrder } from './queries';

/** Keeps the statement that inserts the lines below PostgreSQL's limit of 65,535 parameters. */
const ORDER_BATCH_SIZE = 50;

/** `lines` names every dish that the standing order has before or after the rule. */
export type RuleTarget = Pick<StandingOrder, 'id' | 'customerId'> & { lines: { dishId: string }[] };

type RuleRows = EntityLists & { orders: NumberedOrder[] };

/** Returns what the rules read to create or change the orders of standingOrders between two dates, inclusive. */
export async function loadRuleRows(
  context: MutationContext,
  standingOrders: RuleTarget[],
  { from, to }: { from: string; to: string },
): Promise<RuleRows> {
  const { transaction, store } = context;
  const menuQuery = selectMenus(transaction, store.id).where((eb) => eb.between('date', from, to));
  const menus = (await menuQuery.orderBy('date').execute()).map(toMenu);
  if (standingOrders.length === 0) return { menus, orders: [] };

  const standingOrderIds = standingOrders.map(({ id }) => id);
  const customerIds = standingOrders.map(({ customerId }) => customerId);
  const dishIds = new Set(standingOrders.flatMap(({ lines }) => lines.map(({ dishId }) => dishId)));
  return {
    menus,
    customers: await loadCustomers(context, customerIds),
    dishes: await loadDishes(context, [...dishIds]),
    orders: await selectOrders(transaction, store.id)
      .where((eb) => eb.between('orders.businessDate', from, to))
      .where('orders.standingOrderId', 'in', standingOrderIds)
      .execute(),
  };
}

/** Stores a new menu day and its standing items. Saving the orders then adds their orderedQty. */
async function saveAddedItems(context: MutationContext, before: Menu | undefined, after: Menu): Promise<void> {
  const storedItems = before?.items ?? [];
  const addedItems = after.items.slice(storedItems.length).map((item) => ({ ...item, orderedQty: 0 }));
  if (before && addedItems.length === 0) return;
  await saveMenu(context, { before, after: { ...after, items: [...storedItems, ...addedItems] } });
}

/** Stores the `changes` that a rule has returned for `rows`. */
export async function saveRuleChanges(context: MutationContext, rows: RuleRows, changes: EntityLists): Promise<void> {
  const { standingOrders = [], menus = [], orders = [], customers = [] } = changes;
  const authorship = getAuthorship(context);
  for (const standingOrder of standingOrders) await upsertStandingOrder(context, standingOrder);
  for (const menu of menus) {
    await saveAddedItems(
      context,
      rows.menus?.find(({ id }) => id === menu.id),
      menu,
    );
  }
  await saveCustomerStatuses(context, rows.customers ?? [], customers);

  // A cancellation can return the balance that a later order spends, so the order of the rule is kept.
  const storedOrders = new Map(rows.orders.map((order: NumberedOrder) => [order.id, order]));
  let newOrders: typeof orders = [];
  for (const after of orders) {
    const before = storedOrders.get(after.id);
    if (before || newOrders.length === ORDER_BATCH_SIZE) {
      await saveNewOrders(context, newOrders, authorship);
      newOrders = [];
    }
    if (before) await saveChangedOrder(context, { before, after }, authorship);
    else newOrders.push(after);
  }
  await saveNewOrders(context, newOrders, authorship);
}
