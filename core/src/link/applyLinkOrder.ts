import { DomainError } from '../error/domainError';
import { getOrderingState } from '../menu/schedule';
import type { Menu } from '../menu/schemas';
import { getMenuIdFields } from '../order/orderFields';
import { priceBasket } from '../order/pricing';
import { CUSTOMER_AUTHOR, type Order } from '../order/schemas';
import type { Store } from '../store/schemas';
import { applyOrderCreation } from '../sync/applyOrderCreation';
import { requireEntity } from '../sync/entities';
import type { RuleContext } from '../sync/mutationDefinition';
import type { OrderEntities } from '../sync/orderRules';
import type { LinkOrderRequest } from './schemas';

type LinkOrder = { orderId: string; menuId: string; customerId: string; request: LinkOrderRequest };

/** A customer can neither override a shortage nor claim that an order was saved offline. */
const CUSTOMER_CONTEXT: Omit<RuleContext, 'entities' | 'now'> = {
  member: { userId: CUSTOMER_AUTHOR, role: 'staff' },
  mutationId: null,
  isSavedOffline: false,
};

function assertDeliveryAllowed(order: Order, store: Store): void {
  if (!store.isDeliveryEnabled) throw new DomainError('delivery_unavailable');
  if (priceBasket(order).netSubtotal < store.minDeliverySubtotal) {
    throw new DomainError('below_delivery_minimum', { amount: store.minDeliverySubtotal });
  }
}

function assertItemsVisible({ items }: Menu, { lines }: LinkOrderRequest): void {
  const hiddenItem = items.find((item) => item.hiddenReason && lines.some((line) => line.menuItemId === item.id));
  if (hiddenItem) throw new DomainError('item_not_found', { menuItemId: hiddenItem.id });
}

function assertItemNamesUnchanged({ lines }: Order, expectedNames: Record<string, string> = {}): void {
  for (const { menuItemId, nameSnapshot } of lines) {
    const expectedName = expectedNames[menuItemId] ?? nameSnapshot;
    if (expectedName !== nameSnapshot) throw new DomainError('item_renamed', { menuItemId, name: nameSnapshot });
  }
}

/** Creates the order for a link submission, with the preconditions that bind only customers. */
export function applyLinkOrder(
  { orderId, menuId, customerId, request }: LinkOrder,
  { entities, now }: Pick<RuleContext, 'entities' | 'now'>,
): OrderEntities {
  const menu = requireEntity(entities.findMenu(menuId));
  if (getOrderingState(menu, now) !== 'open') throw new DomainError('ordering_closed');
  assertItemsVisible(menu, request);

  const { name: submittedName, fulfilment, address, memo, requestedTime, payerName, cashReceiptNumber } = request;
  const lines = request.lines.map(({ menuItemId, qty }) => ({ menuItemId, qty }));
  const changes = applyOrderCreation(
    {
      id: orderId,
      ...getMenuIdFields(menu),
      source: 'link',
      customerId,
      submittedName,
      fulfilment,
      address,
      memo,
      requestedTime,
      payerName,
      cashReceiptNumber,
      lines,
    },
    { ...CUSTOMER_CONTEXT, entities, now },
  );

  const [order] = changes.orders;
  assertItemNamesUnchanged(order, request.expectedItemNames);
  if (fulfilment === 'delivery') assertDeliveryAllowed(order, entities.store);
  if (request.expectedTotal !== undefined && request.expectedTotal !== order.total) {
    throw new DomainError('total_changed', { amount: order.total });
  }
  return changes;
}
