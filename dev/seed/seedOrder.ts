import { randomUUID } from 'node:crypto';
import {
  applyPayment,
  applyStatusChange,
  buildPayment,
  calculateAvailableQty,
  DomainError,
  getAuthorship,
  isSoldOut,
  listStatusSteps,
  ORDER_SOURCES,
  type CreateOrderRequest,
  type MenuDay,
  type Order,
  type OrderStatus,
} from '@chanjang/core';
import { createCustomer } from '@chanjang/server/src/modules/customerDirectory/createCustomer';
import { listCustomersByPhone } from '@chanjang/server/src/modules/customers/queries';
import { placeLinkOrders } from '@chanjang/server/src/modules/links/placeLinkOrders';
import { createOrder } from '@chanjang/server/src/modules/orderDesk/createOrder';
import { getOrder, type NumberedOrder } from '@chanjang/server/src/modules/orders/queries';
import { saveChangedOrder } from '@chanjang/server/src/modules/orders/saveOrders';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';
import { CUSTOMERS, getCyclicElement, LINE_NOTES, MEMOS } from './sampleData';

/** `variant` selects the customer, source, items and payment. */
type OrderPlan = { variant: number; status: OrderStatus; requestedTime: string };

function selectLines({ items }: MenuDay, variant: number): CreateOrderRequest['lines'] {
  const availableItems = items.filter((item) => !isSoldOut(item) && !item.hiddenReason);
  const selectedItems = Array.from({ length: 1 + ((variant % 11) % 4) }, (_, index) =>
    getCyclicElement(availableItems, variant * (index + 1) + index * 5),
  );
  return [...new Set(selectedItems)].map((item, index) => ({
    menuItemId: item.id,
    qty: Math.min((variant + index) % 3 === 0 ? 2 : 1, calculateAvailableQty(item) ?? Infinity),
    note: (variant + index) % 17 === 0 ? getCyclicElement(LINE_NOTES, variant) : null,
  }));
}

async function placeOrder(context: MutationContext, menuDay: MenuDay, plan: OrderPlan): Promise<NumberedOrder> {
  const { transaction, store } = context;
  const { variant, requestedTime } = plan;
  const sampleCustomer = getCyclicElement(CUSTOMERS, variant * 7);
  const { name, phone, address } = sampleCustomer;
  const source = variant % 7 < 2 ? 'link' : getCyclicElement(ORDER_SOURCES, variant);
  const isDelivery = source !== 'instore' && variant % 9 < 5;
  const fields = {
    fulfilment: isDelivery ? ('delivery' as const) : ('pickup' as const),
    address: isDelivery ? address : null,
    requestedTime: variant % 4 === 0 ? null : requestedTime,
    memo: variant % 8 === 0 ? getCyclicElement(MEMOS, variant) : null,
    lines: selectLines(menuDay, variant),
  };

  if (source === 'link') {
    const link = { token: menuDay.linkToken, storeId: store.id, menuId: menuDay.id };
    // The store's time lists would reject a requestedTime that has passed when the seed runs.
    const storeWithoutTimes = { ...store, pickupTimes: [], deliveryTimes: [] };
    const [result] = await placeLinkOrders({ ...context, store: storeWithoutTimes, recordNewPhone: () => 0 }, link, [
      { request: { ...fields, name, phone }, idempotencyKey: null, clientAddress: '127.0.0.1' },
    ]);
    if (!result || result instanceof DomainError) throw new Error('placeLinkOrders failed', { cause: result });
    return result;
  }
  const [customer] = await listCustomersByPhone(transaction, store.id, [phone]);
  const customerId = customer?.id ?? (await createCustomer(context, sampleCustomer));
  const orderId = await createOrder(context, { ...fields, source, customerId, menuDayId: menuDay.id });
  return getOrder(transaction, store.id, orderId);
}

function advanceOrder(context: MutationContext, newOrder: Order, { variant, status }: OrderPlan): Order {
  const authorship = getAuthorship(context);
  let order = newOrder;
  for (const step of listStatusSteps('new', status)) order = applyStatusChange(order, step, authorship);

  const isPaidInAdvance = (status === 'confirmed' || status === 'ready') && variant % 3 === 0;
  const isPaid = status === 'completed' ? variant % 23 !== 0 : isPaidInAdvance;
  if (!isPaid || order.amountDue === 0) return order;
  const method = getCyclicElement(['transfer', 'card', 'transfer', 'cash'] as const, variant);
  const payment = { id: randomUUID(), amount: order.amountDue, method, expectedAmountPaid: 0 };
  return applyPayment(order, buildPayment(payment, authorship));
}

/** Places an order within the stock of menuDay, and then stores its status changes and payment in one write. */
export async function seedOrder(context: MutationContext, menuDay: MenuDay, plan: OrderPlan): Promise<void> {
  const before = await placeOrder(context, menuDay, plan);
  const after = advanceOrder(context, before, plan);
  if (after !== before) await saveChangedOrder(context, { before, after }, getAuthorship(context));
}
