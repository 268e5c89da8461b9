import type { Customer } from '../customer/schemas';
import { DomainError } from '../error/domainError';
import type { Menu } from '../menu/schemas';
import { applyStockChanges, assertNoShortages, findStockShortages } from '../menu/stock';
import { anonymizeOrder } from '../order/anonymizeOrder';
import { omitDevicePrices, type PricedRequest } from '../order/devicePrices';
import {
  calculateBalanceChanges,
  calculateCreditChange,
  calculateOrderCountChanges,
  calculateSpendingChanges,
  calculateStockChanges,
  type OrderChange,
} from '../order/orderEffects';
import { getOrderMenuId } from '../order/orderFields';
import type { Order } from '../order/schemas';
import { buildStockConflict, type StockConflict } from '../order/stockConflict';
import { addToBalance } from './customerRules';
import { requireEntity, type EntityLists, type EntityReader } from './entities';
import { assertOwner, type RuleContext } from './mutationDefinition';

/** The request of a mutation that changes an existing order. */
export type OrderRequest<Body> = { order: { id: string }; body: Body };

export type OrderReference = Pick<Order, 'id' | 'businessDate' | 'number' | 'temporaryNumber'>;

export type OrderEntities = EntityLists & { orders: [Order] };

export function toOrderReference({ id, businessDate, number, temporaryNumber }: OrderReference): OrderReference {
  return { id, businessDate, number, temporaryNumber };
}

export function requireOrder(request: { order: { id: string } }, { entities }: RuleContext): Order {
  return requireEntity(entities.findOrder(request.order.id));
}

/** Only a request that was saved offline keeps the prices that the device displayed. */
export function selectPrices<Body extends PricedRequest>(body: Body, { isSavedOffline }: RuleContext): Body {
  return isSavedOffline ? body : omitDevicePrices(body);
}

/** Throws if the items of `order` cost less than the requested discount. An offline device may not have known that. */
export function assertDiscountApplied(
  order: Order,
  { manualDiscount = 0 }: { manualDiscount?: number },
  { isSavedOffline }: RuleContext,
): void {
  if (manualDiscount > order.manualDiscount && !isSavedOffline) {
    throw new DomainError('discount_exceeds_items', { amount: order.manualDiscount });
  }
}

/**
 * Checks the quantities that `change` adds. A shortage is rejected, unless it is overridden or was saved offline.
 * Returns the order's stock conflict after the change: a removed quantity lowers the shortfall of its item.
 */
export function checkStock(
  change: OrderChange,
  { overrideStock }: { overrideStock?: boolean },
  { entities, member, isSavedOffline }: RuleContext,
): StockConflict {
  const stockChanges = calculateStockChanges([change]);
  const getAddedQty = (menuItemId: string): number => stockChanges.get(menuItemId) ?? 0;
  const shortages = findStockShortages(entities.findMenu(getOrderMenuId(change.after))?.items ?? [], stockChanges);
  if (overrideStock && shortages.length > 0) assertOwner(member);
  if (!overrideStock && !isSavedOffline) assertNoShortages(shortages);

  const earlierShortfalls = change.after.stockShortfalls.map((shortfall) => ({
    ...shortfall,
    qty: shortfall.qty + Math.min(0, getAddedQty(shortfall.menuItemId)),
  }));
  const newShortfalls = shortages.map(({ menuItemId, name, remainingQty }) => ({
    menuItemId,
    name,
    qty: getAddedQty(menuItemId) - remainingQty,
  }));
  return buildStockConflict(overrideStock ? earlierShortfalls : [...earlierShortfalls, ...newShortfalls]);
}

function listChangedMenus(change: OrderChange, entities: EntityReader): Menu[] {
  const stockChanges = calculateStockChanges([change]);
  const menu = stockChanges.size > 0 && entities.findMenu(getOrderMenuId(change.after));
  return menu ? [{ ...menu, items: applyStockChanges(menu.items, stockChanges) }] : [];
}

function listChangedCustomers(change: OrderChange, entities: EntityReader): Customer[] {
  const balanceChanges = calculateBalanceChanges([change]);
  const { customerId, createdAt } = change.after;
  const creditChange = calculateCreditChange(change);
  if (customerId && creditChange) balanceChanges.set(customerId, (balanceChanges.get(customerId) ?? 0) + creditChange);
  const orderCountChanges = calculateOrderCountChanges([change]);
  const spendingChanges = calculateSpendingChanges([change]);
  const customerIds = new Set([...balanceChanges.keys(), ...orderCountChanges.keys(), ...spendingChanges.keys()]);

  return [...customerIds].flatMap((id) => {
    const customer = entities.findCustomer(id);
    if (!customer) return [];
    // Only the server has the earlier orders, so only it can move lastOrderAt back after a cancellation.
    const isLatestOrder = orderCountChanges.get(id) === 1 && createdAt > (customer.lastOrderAt ?? '');
    return {
      ...addToBalance(customer, balanceChanges.get(id) ?? 0),
      orderCount: customer.orderCount + (orderCountChanges.get(id) ?? 0),
      totalSpent: customer.totalSpent + (spendingChanges.get(id) ?? 0),
      lastOrderAt: isLatestOrder ? createdAt : customer.lastOrderAt,
    };
  });
}

/** Returns the order after `change`, with the menu and customers whose stock, balance or statistics it changes. */
export function applyOrderChange(change: OrderChange, { entities, now }: RuleContext): OrderEntities {
  // A late offline write must not restore the personal data of a removed customer.
  const order = change.after.isAnonymized ? anonymizeOrder(change.after) : change.after;
  return {
    orders: [{ ...order, updatedAt: now.toISOString() }],
    menus: listChangedMenus(change, entities),
    customers: listChangedCustomers(change, entities),
  };
}
