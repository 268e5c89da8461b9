import type { Customer } from '../customer/schemas';
import { DomainError } from '../error/domainError';
import { getOrderingState } from '../menu/schedule';
import type { Menu } from '../menu/schemas';
import { assertNoShortages, findStockShortages } from '../menu/stock';
import { assertValidOrder, buildOrder } from '../order/buildOrder';
import { isCustomerMismatch } from '../order/customerMismatch';
import { calculateStockChanges } from '../order/orderEffects';
import { priceBasket } from '../order/pricing';
import { CUSTOMER_AUTHOR, type Order } from '../order/schemas';
import type { Store } from '../store/schemas';
import type { LinkOrderRequest } from './schemas';

type LinkOrderOptions = {
  orderId: string;
  request: LinkOrderRequest;
  menu: Menu;
  customer: Customer;
  store: Store;
  now: Date;
};

function assertDeliveryAllowed(order: Order, store: Store): void {
  if (!store.isDeliveryEnabled) throw new DomainError('delivery_unavailable');
  if (priceBasket(order).netSubtotal < store.minDeliverySubtotal) {
    throw new DomainError('below_delivery_minimum', { amount: store.minDeliverySubtotal });
  }
}

function assertItemNamesUnchanged({ lines }: Order, expectedNames: Record<string, string> = {}): void {
  for (const { menuItemId, nameSnapshot } of lines) {
    const expectedName = expectedNames[menuItemId] ?? nameSnapshot;
    if (expectedName !== nameSnapshot) throw new DomainError('item_renamed', { menuItemId, name: nameSnapshot });
  }
}

/** Computes the order for a link submission, or throws the DomainError that rejects it. */
export function buildLinkOrder({ orderId, request, menu, customer, store, now }: LinkOrderOptions): Order {
  if (getOrderingState(menu, now) !== 'open') throw new DomainError('ordering_closed');

  const { fulfilment, address, memo } = request;
  const lines = request.lines.map(({ menuItemId, qty }) => ({ menuItemId, qty }));
  const hasCustomerMismatch = isCustomerMismatch(request, customer);
  const order = buildOrder({
    request: { id: orderId, source: 'link', fulfilment, address, memo, lines },
    menu,
    customer: hasCustomerMismatch ? { ...customer, prepaidBalance: 0 } : customer,
    store,
    authorship: { by: CUSTOMER_AUTHOR, at: now.toISOString() },
  });

  assertValidOrder(order);
  assertItemNamesUnchanged(order, request.expectedItemNames);
  assertNoShortages(findStockShortages(menu.items, calculateStockChanges([{ before: null, after: order }])));
  if (fulfilment === 'delivery') assertDeliveryAllowed(order, store);
  if (request.expectedTotal !== undefined && request.expectedTotal !== order.total) {
    throw new DomainError('total_changed', { amount: order.total });
  }
  return { ...order, submittedName: request.name, hasCustomerMismatch };
}
