import { DomainError } from '../error/domainError';
import { getOrderingState } from '../menu/schedule';
import { getMenuIdFields } from '../order/orderFields';
import { applyOrderCreation } from '../sync/applyOrderCreation';
import { requireEntity } from '../sync/entities';
import type { RuleContext } from '../sync/mutationDefinition';
import type { OrderEntities } from '../sync/orderRules';
import {
  assertDeliveryAllowed,
  assertItemsVisible,
  assertOrderAsDisplayed,
  assertTimeOffered,
  CUSTOMER_CONTEXT,
  requireDeliveryRegion,
} from './linkRules';
import type { LinkOrderRequest } from './schemas';

type LinkOrder = { orderId: string; menuId: string; customerId: string; request: LinkOrderRequest };

/** Creates the order for a link submission, with the preconditions that bind only customers. */
export function applyLinkOrder(
  { orderId, menuId, customerId, request }: LinkOrder,
  { entities, now }: Pick<RuleContext, 'entities' | 'now'>,
): OrderEntities {
  const menu = requireEntity(entities.findMenu(menuId));
  if (getOrderingState(menu, now) !== 'open') throw new DomainError('ordering_closed');
  assertItemsVisible(menu, request.lines);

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
  assertDeliveryAllowed(order, entities.store);
  const region = requireDeliveryRegion(order, request.region ?? null, entities.store);
  assertTimeOffered(order, entities.store, now);
  assertOrderAsDisplayed(order, request);
  return { ...changes, orders: [{ ...order, region }] };
}
