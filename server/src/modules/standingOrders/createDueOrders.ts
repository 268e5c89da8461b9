import { randomBytes } from 'node:crypto';
import {
  addCalendarDays,
  applyDueOrderCreation,
  applyDueOrders,
  createEntityReader,
  deriveDueOrderId,
  deriveMenuDayId,
  generateLinkToken,
  isDueOn,
  toBusinessDate,
  type CreateDueOrdersRequest,
  type StandingOrder,
} from '@chanjang/core';
import { addLink } from '../stores/linkQueries';
import { getMenuDay } from '../menus/queries';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { listStandingOrders } from './queries';
import { loadRuleRows, saveRuleChanges } from './ruleRows';

/** The number of days before and after today in which createDisplayedOrder searches. */
const SEARCH_DAY_COUNT = 14;

async function listStandingOrdersDueOn(
  { transaction, store }: MutationContext,
  date: string,
): Promise<StandingOrder[]> {
  return (await listStandingOrders(transaction, store.id)).filter((standingOrder) => isDueOn(standingOrder, date));
}

/** Call it in the transaction that opens the menu day of `date`, so that no link order can take the stock first. */
export async function fillOpenedMenuDay(context: MutationContext, date: string): Promise<void> {
  const { transaction, store } = context;
  const standingOrders = await listStandingOrdersDueOn(context, date);
  if (standingOrders.length === 0) return;

  const menuDay = await getMenuDay(transaction, store.id, deriveMenuDayId(store.id, date));
  const rows = await loadRuleRows(context, standingOrders, { from: date, to: date });
  const entities = createEntityReader(store, { ...rows, standingOrders });
  await saveRuleChanges(context, rows, applyDueOrders(menuDay, { ...context, entities }).changes);
}

/** Returns the id of the menu day. */
export async function createDueOrders(
  context: MutationContext,
  date: string,
  { linkToken }: CreateDueOrdersRequest,
): Promise<string> {
  const { transaction, store } = context;
  const standingOrders = await listStandingOrdersDueOn(context, date);
  const rows = await loadRuleRows(context, standingOrders, { from: date, to: date });
  const body = { linkToken: linkToken ?? generateLinkToken(randomBytes) };
  const changes = applyRule(context, { type: 'createDueOrders', date, body }, { ...rows, standingOrders });
  await saveRuleChanges(context, rows, changes);

  const menuId = deriveMenuDayId(store.id, date);
  if (linkToken) await addLink(transaction, { token: linkToken, storeId: store.id, menuId });
  return menuId;
}

/**
 * A device that opened a menu day offline has displayed the orders that were due by its copy of the schedules. If it has
 * worked on one, that order is created even though another device has since paused or skipped it.
 */
export async function createDisplayedOrder(context: MutationContext, orderId: string): Promise<void> {
  const { transaction, store, now } = context;
  const firstDate = addCalendarDays(toBusinessDate(now), -SEARCH_DAY_COUNT);
  const dates = Array.from({ length: 2 * SEARCH_DAY_COUNT + 1 }, (_, index) => addCalendarDays(firstDate, index));

  for (const standingOrder of await listStandingOrders(transaction, store.id)) {
    const date = dates.find((candidate) => deriveDueOrderId(standingOrder.id, candidate) === orderId);
    if (!date) continue;
    const menuDay = await getMenuDay(transaction, store.id, deriveMenuDayId(store.id, date));
    const rows = await loadRuleRows(context, [standingOrder], { from: date, to: date });
    const entities = createEntityReader(store, rows);
    return saveRuleChanges(context, rows, applyDueOrderCreation(standingOrder, menuDay, { ...context, entities }));
  }
}
