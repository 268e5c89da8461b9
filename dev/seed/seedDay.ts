import {
  countDaysBetween,
  DomainError,
  listStatusSteps,
  ORDER_SOURCES,
  toTimestamp,
  type MenuDay,
  type Order,
  type OrderStatus,
} from '@chanjang/core';
import { createCustomer } from '@chanjang/server/src/modules/customers/createCustomer';
import { listCustomersByPhone } from '@chanjang/server/src/modules/customers/queries';
import { placeLinkOrders } from '@chanjang/server/src/modules/links/placeLinkOrders';
import { getMenuDay } from '@chanjang/server/src/modules/menus/queries';
import { saveMenuDay } from '@chanjang/server/src/modules/menus/saveMenuDay';
import { updateMenuItem } from '@chanjang/server/src/modules/menus/updateMenuItem';
import { changeOrder } from '@chanjang/server/src/modules/orders/changeOrder';
import { recordPayment } from '@chanjang/server/src/modules/orders/moneyEntries';
import { createOrder } from '@chanjang/server/src/modules/orders/createOrder';
import { getOrder } from '@chanjang/server/src/modules/orders/queries';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';
import { CUSTOMERS, DISHES, getCyclicElement, MEMOS } from './sampleData';

const ITEMS_PER_DAY = 12;
const MAX_BUNDLED_PRICE = 4500;
const ORDER_INTERVAL_MS = 7 * 60_000;
const OPEN_DAY_STATUSES: OrderStatus[] = ['completed', 'ready', 'confirmed', 'confirmed', 'new'];

/** `variant` selects the customer, source and items. Returns null when a link order finds an item sold out. */
async function seedOrder(context: MutationContext, menuDay: MenuDay, variant: number): Promise<Order | null> {
  const { transaction, store } = context;
  const sampleCustomer = getCyclicElement(CUSTOMERS, variant * 7);
  const { name, phone, address } = sampleCustomer;
  const source = variant % 7 < 2 ? 'link' : getCyclicElement(ORDER_SOURCES, variant);
  const isDelivery = source !== 'instore' && variant % 9 < 5;
  const fields = {
    fulfilment: isDelivery ? ('delivery' as const) : ('pickup' as const),
    address: isDelivery ? address : null,
    memo: variant % 7 === 0 ? getCyclicElement(MEMOS, variant) : null,
    lines: Array.from({ length: 1 + ((variant % 11) % 4) }, (_, index) => ({
      menuItemId: getCyclicElement(menuDay.items, variant + index * 5).id,
      qty: (variant + index) % 3 === 0 ? 2 : 1,
    })),
  };

  if (source === 'link') {
    const link = { token: menuDay.linkToken, storeId: store.id, menuId: menuDay.id };
    const [result] = await placeLinkOrders({ ...context, recordNewPhone: () => 0 }, link, [
      { request: { ...fields, name, phone }, idempotencyKey: null, clientAddress: '127.0.0.1' },
    ]);
    return !result || result instanceof DomainError ? null : result;
  }
  const [customer] = await listCustomersByPhone(transaction, store.id, [phone]);
  const customerId = customer?.id ?? (await createCustomer(context, sampleCustomer));
  const orderId = await createOrder(context, {
    ...fields,
    source,
    customerId,
    menuDayId: menuDay.id,
    overrideStock: true,
  });
  return getOrder(transaction, store.id, orderId);
}

async function advanceOrder(
  context: MutationContext,
  order: Order,
  targetStatus: OrderStatus,
  variant: number,
): Promise<void> {
  for (const status of listStatusSteps('new', targetStatus)) {
    await changeOrder(context, { type: 'changeOrderStatus', order, body: { status } });
  }
  const isPaid = targetStatus === 'completed' && order.amountDue > 0 && variant % 23 !== 0;
  if (!isPaid) return;
  const method = getCyclicElement(['transfer', 'card', 'transfer', 'cash'] as const, variant);
  await recordPayment(context, order.id, { amount: order.amountDue, method });
}

/** Seeds a menu with orders placed before context.now. An open day is in progress; any other day is finished. */
export async function seedDay(context: MutationContext, date: string, isOpen: boolean): Promise<void> {
  const { transaction, store, now } = context;
  const dayIndex = countDaysBetween('2020-01-01', date);
  const items = Array.from({ length: ITEMS_PER_DAY }, (_, index) => getCyclicElement(DISHES, dayIndex * 5 + index));
  const menuDayId = await saveMenuDay(context, date, { status: 'open', cutoffAt: toTimestamp(date, '23:59'), items });
  const menuDay = await getMenuDay(transaction, store.id, menuDayId);
  const menuItemIds = menuDay.items.filter(({ price }) => price <= MAX_BUNDLED_PRICE).map(({ id }) => id);
  await saveMenuDay(context, date, { bundles: [{ qty: 3, price: 10_000, menuItemIds }] });

  const orderCount = 14 + ((dayIndex * 7) % 11);
  for (let index = 0; index < orderCount; index++) {
    const variant = dayIndex * 31 + index;
    const orderContext = { ...context, now: new Date(now.getTime() - (orderCount - index) * ORDER_INTERVAL_MS) };
    const order = await seedOrder(orderContext, menuDay, variant);
    const openDayStatus = getCyclicElement(
      OPEN_DAY_STATUSES,
      Math.floor((index * OPEN_DAY_STATUSES.length) / orderCount),
    );
    const finalStatus = variant % 29 === 0 ? 'cancelled' : 'completed';
    if (order) await advanceOrder(context, order, isOpen ? openDayStatus : finalStatus, variant);
  }

  for (const item of (await getMenuDay(transaction, store.id, menuDayId)).items) {
    const delta = isOpen ? (item.sort * 3) % 10 : item.orderedQty;
    await updateMenuItem(context, { type: 'addProduction', menuItemId: item.id, body: { delta } });
  }
  if (!isOpen) await saveMenuDay(context, date, { status: 'closed' });
}
