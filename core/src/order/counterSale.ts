import { listMenus, type DaySnapshot } from '../day/daySnapshot';
import type { Menu, Sale } from '../menu/schemas';
import { isStandingItem } from '../standingOrder/standingItems';
import type { MutationInput } from '../sync/mutation';
import { buildCreateOrderMutation } from '../sync/orderMutations';
import { toOrderReference } from '../sync/orderRules';
import { buildOrder, type BuildOrderOptions } from './buildOrder';
import { buildPaymentMutations } from './paymentMutations';
import type { Order, PaymentMethod } from './schemas';
import { omitVoided } from './voiding';

export type CounterBasket = Pick<BuildOrderOptions, 'customer' | 'store' | 'authorship'> & {
  menus: Menu[];
  qtyByItemId: Record<string, number>;
};

type IdGenerators = { generateId: () => string; createTemporaryNumber: () => string };

/** Returns the menus whose items can be handed over on day.date. A sale for another date takes only advance orders. */
export function listCounterMenus(day: Pick<DaySnapshot, 'date' | 'menuDay'>, runningSales: Sale[]): Menu[] {
  const sales = runningSales.filter((sale) => (sale.fulfilmentDate ?? day.date) === day.date);
  return listMenus({ menuDay: day.menuDay, sales })
    .map((menu) => ({ ...menu, items: menu.items.filter((item) => !isStandingItem(item)) }))
    .filter((menu) => menu.items.length > 0);
}

/** An order belongs to one menu. Each order can spend the prepaid balance that the earlier ones leave. */
function splitBasket({ menus, qtyByItemId, customer, store, authorship }: CounterBasket): BuildOrderOptions[] {
  let prepaidBalance = customer?.prepaidBalance ?? 0;
  return menus.flatMap((menu) => {
    const lines = menu.items
      .map(({ id }) => ({ menuItemId: id, qty: qtyByItemId[id] ?? 0 }))
      .filter(({ qty }) => qty > 0);
    if (lines.length === 0) return [];
    const options: BuildOrderOptions = {
      request: { id: menu.id, source: 'instore', fulfilment: 'pickup', isCounterSale: true, lines },
      menu,
      customer: customer && { ...customer, prepaidBalance },
      store,
      authorship,
    };
    prepaidBalance -= buildOrder(options).prepaidApplied;
    return options;
  });
}

/** Returns the orders that `basket` would become, each with the id of its menu. */
export function previewCounterSale(basket: CounterBasket): Order[] {
  return splitBasket(basket).map(buildOrder);
}

/** Creates each order as completed, and pays what prepaid leaves of it. Throws a DomainError past a limit. */
export function buildCounterSaleMutations(
  basket: CounterBasket,
  method: PaymentMethod,
  { generateId, createTemporaryNumber }: IdGenerators,
): MutationInput<'createOrder' | 'recordPayment'>[] {
  return splitBasket(basket).flatMap((options) => {
    const creation = buildCreateOrderMutation({
      ...options,
      request: { ...options.request, source: 'instore', id: generateId(), temporaryNumber: createTemporaryNumber() },
    });
    const order = creation.expectedOrder;
    return [
      creation,
      ...buildPaymentMutations(order, { amount: order.amountDue, method, paidAt: order.createdAt }, generateId),
    ];
  });
}

/** Replaces each payment that has another method. The new one is first, so the order is never unpaid in between. */
export function buildMethodChangeMutations(
  order: Order,
  { method, at }: { method: PaymentMethod; at: string },
  generateId: () => string,
): MutationInput<'recordPayment' | 'voidPayment'>[] {
  const reference = toOrderReference(order);
  return omitVoided(order.payments)
    .filter((payment) => payment.amount > 0 && payment.method !== method)
    .flatMap(({ id, amount, paidAt }): MutationInput<'recordPayment' | 'voidPayment'>[] => [
      { type: 'recordPayment', order: reference, body: { id: generateId(), amount, method, paidAt } },
      { type: 'voidPayment', order: reference, paymentId: id, amount, at },
    ]);
}
