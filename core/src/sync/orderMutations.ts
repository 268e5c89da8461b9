import { toDisplayedValue } from '../edit/fieldEdits';
import { assertValidOrder, buildOrder, type BuildOrderOptions } from '../order/buildOrder';
import { countCustomerChanges } from '../order/customerChanges';
import { applyOrderEdit, type OrderEditOptions } from '../order/editOrder';
import type { LineChange } from '../order/lines';
import { listOrderEdits } from '../order/orderEdits';
import type { CreateOrderRequest } from '../order/requests';
import type { Order, OrderStatus } from '../order/schemas';
import { isFinalStatus, listStatusSteps } from '../order/status';
import type { MutationInput } from './mutation';
import { toDisplayedOrder } from './orderConflicts';
import { toOrderReference } from './orderRules';

/** Adds the prices that the device shows, which the server honours if the mutation is replayed as saved offline. */
function addUnitPrices<Line extends LineChange>(inputs: Line[], order: Order): Line[] {
  const unitPrices = new Map(order.lines.map((line) => [line.menuItemId, line.unitPrice]));
  return inputs.map((input) => ({ ...input, unitPrice: unitPrices.get(input.menuItemId) }));
}

/** The menu and customer ids of the request come from `menu` and `customer`. Throws a DomainError past a limit. */
export function buildCreateOrderMutation(
  options: BuildOrderOptions & { request: CreateOrderRequest & { temporaryNumber: string } },
): MutationInput<'createOrder'> {
  const expectedOrder = buildOrder(options);
  assertValidOrder(expectedOrder);
  const { menuDayId, saleId, customerId, address, deliveryFee, isDeliveryFeeManual, bundles, createdAt } =
    expectedOrder;
  const lines = addUnitPrices(options.request.lines, expectedOrder);
  return {
    type: 'createOrder',
    body: {
      ...options.request,
      menuDayId,
      saleId,
      customerId,
      address,
      deliveryFee,
      isDeliveryFeeManual,
      bundles,
      createdAt,
      lines,
    },
    expectedOrder,
  };
}

/** options.request lists the changed fields only. Throws a DomainError past a limit. */
export function buildUpdateOrderMutation(order: Order, options: OrderEditOptions): MutationInput<'updateOrder'> {
  const { request, customer } = options;
  const expectedOrder = applyOrderEdit(order, options);
  assertValidOrder(expectedOrder);
  const changedLines = [...order.lines, ...expectedOrder.lines].filter((line) =>
    request.lines?.some(({ menuItemId }) => menuItemId === line.menuItemId),
  );
  const { deliveryFee, isDeliveryFeeManual } = expectedOrder;
  const displayedFee = request.fulfilment === 'delivery' &&
    order.fulfilment === 'pickup' && { deliveryFee, isDeliveryFeeManual };
  return {
    type: 'updateOrder',
    order: toOrderReference(order),
    body: { ...request, ...displayedFee, lines: request.lines && addUnitPrices(request.lines, expectedOrder) },
    customer,
    itemNames: Object.fromEntries(changedLines.map((line) => [line.menuItemId, line.nameSnapshot])),
    expectedAmountDue: expectedOrder.amountDue,
    displayedValues: listOrderEdits(order, expectedOrder).map(toDisplayedValue),
  };
}

/** Returns one mutation for each step from order.status to targetStatus. */
export function buildStatusMutations(
  order: Order,
  targetStatus: OrderStatus,
  at: string,
): MutationInput<'changeOrderStatus'>[] {
  return listStatusSteps(order.status, targetStatus).map((status) => ({
    type: 'changeOrderStatus',
    order: toOrderReference(order),
    body: { status, at, customerChangeCount: status === 'confirmed' ? countCustomerChanges(order) : undefined },
    displayedOrder: isFinalStatus(status) ? toDisplayedOrder(order) : undefined,
  }));
}
