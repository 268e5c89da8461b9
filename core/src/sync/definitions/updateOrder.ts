import type { Customer } from '../../customer/schemas';
import type { DisplayedValue } from '../../edit/fieldEdits';
import { DomainError } from '../../error/domainError';
import { assertValidOrder, type OrderCustomer } from '../../order/buildOrder';
import { applyOrderEdit } from '../../order/editOrder';
import { isCustomerAddress } from '../../order/orderAddress';
import { listOrderEdits } from '../../order/orderEdits';
import { getOrderMenuId } from '../../order/orderFields';
import { updateOrderRequestSchema, type UpdateOrderRequest } from '../../order/requests';
import type { Order } from '../../order/schemas';
import { isFinalStatus } from '../../order/status';
import { resolveStandingItemIds } from '../../standingOrder/standingItems';
import { requireCustomer, requireCustomerForWrite } from '../customerRules';
import { buildEditEvents, type MutationDefinition, type RuleContext } from '../mutationDefinition';
import { findAmountDifference, findOverwrite, findStockDifference, listOrderConflicts } from '../orderConflicts';
import {
  applyOrderChange,
  assertDiscountApplied,
  checkStock,
  requireOrder,
  selectPrices,
  type OrderReference,
  type OrderRequest,
} from '../orderRules';

type DeviceFields = {
  order: OrderReference;
  customer: OrderCustomer | null;
  /** By the menuItemId of each of body.lines. */
  itemNames: Record<string, string>;
  expectedAmountDue: number;
  /** Missing in a mutation of release 1.0.0. */
  displayedValues?: DisplayedValue[];
};

const COMPLETED_ORDER_FIELDS: string[] = [
  'applyPrepaid',
  'customerId',
  'payerName',
  'cashReceiptNumber',
] satisfies (keyof UpdateOrderRequest)[];

/** A completed order accepts only COMPLETED_ORDER_FIELDS, and keeps a customer that it has. */
function isEditAllowed(order: Order, body: UpdateOrderRequest, { entities }: RuleContext): boolean {
  if (order.status !== 'completed') return !isFinalStatus(order.status);
  const fields = Object.entries(body).flatMap(([field, value]) => (value === undefined ? [] : field));
  if (!fields.every((field) => COMPLETED_ORDER_FIELDS.includes(field))) return false;
  if (order.customerId === null || body.customerId === undefined) return true;
  return body.customerId !== null && requireCustomer(entities, body.customerId).id === order.customerId;
}

function getCustomerAfterEdit(order: Order, { customerId }: UpdateOrderRequest, context: RuleContext): Customer | null {
  if (customerId) return requireCustomerForWrite(context, customerId);
  return customerId === null || order.customerId === null ? null : requireCustomer(context.entities, order.customerId);
}

/** The previous customer's own address is replaced with the customer, unless an offline device displayed it. */
function getAddressAfterEdit(
  order: Order,
  { address }: UpdateOrderRequest,
  customer: Customer | null,
  { entities, isSavedOffline }: RuleContext,
): string | null {
  if (address !== undefined) return address;
  if (isSavedOffline || order.customerId === null || order.customerId === customer?.id) return order.address;
  const previousCustomer = entities.findCustomer(order.customerId);
  return isCustomerAddress(order.address, previousCustomer) ? (customer?.address ?? null) : order.address;
}

export const updateOrder: MutationDefinition<OrderRequest<UpdateOrderRequest>, DeviceFields> = {
  bodySchema: updateOrderRequestSchema,
  getRoute: ({ order }) => ({ method: 'PATCH', path: `/orders/${order.id}` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ order, body }) => [
    order.id,
    body.customerId,
    ...(body.lines ?? []).map((line) => line.menuItemId),
  ],

  applyMutation(request, context) {
    const before = requireOrder(request, context);
    const menuItems = context.entities.findMenu(getOrderMenuId(before))?.items ?? [];
    const body = resolveStandingItemIds(request.body, menuItems);
    if (!isEditAllowed(before, body, context)) throw new DomainError('order_not_editable');

    const customer = getCustomerAfterEdit(before, body, context);
    const editedOrder = applyOrderEdit(before, {
      request: { ...selectPrices(body, context), address: getAddressAfterEdit(before, body, customer, context) },
      menuItems,
      customer,
      store: context.entities.store,
      editedAt: context.now.toISOString(),
    });
    assertValidOrder(editedOrder);
    assertDiscountApplied(editedOrder, body, context);
    const stockConflict = checkStock({ before, after: editedOrder }, body, context);
    const editEvents = [...before.editEvents, ...buildEditEvents(listOrderEdits(before, editedOrder), context)];
    return applyOrderChange({ before, after: { ...editedOrder, ...stockConflict, editEvents } }, context);
  },

  listConflicts: ({ id, body, customer, expectedAmountDue, displayedValues }, response) =>
    listOrderConflicts(id, response, (order) => {
      const increases = order.editEvents.filter(
        ({ mutationId, field, from, to }) => mutationId === id && field === 'qty' && Number(to) > Number(from),
      );
      const isCustomerRemoved = order.isAnonymized && customer?.status === 'active';
      return [
        findStockDifference(order, increases),
        displayedValues ? findOverwrite(order, id, displayedValues) : null,
        findAmountDifference(order, 'amountDue', expectedAmountDue),
        isCustomerRemoved
          ? {
              kind: 'customerRemoved',
              name: customer.name,
              phone: customer.phone,
              address: body.address,
              memo: body.memo,
            }
          : null,
      ];
    }),
};
