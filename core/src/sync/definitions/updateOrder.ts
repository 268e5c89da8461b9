import type { Customer } from '../../customer/schemas';
import { DomainError } from '../../error/domainError';
import { assertValidOrder, type OrderCustomer } from '../../order/buildOrder';
import { applyOrderEdit } from '../../order/editOrder';
import { getOrderMenuId } from '../../order/orderFields';
import { updateOrderRequestSchema, type UpdateOrderRequest } from '../../order/requests';
import type { Order } from '../../order/schemas';
import { isFinalStatus } from '../../order/status';
import { listOrderConflicts } from '../conflicts';
import { requireCustomer, requireCustomerForWrite } from '../customerRules';
import type { MutationDefinition, RuleContext } from '../mutationDefinition';
import {
  applyOrderChange,
  checkStock,
  requireOrder,
  selectPrices,
  type BalanceChange,
  type OrderReference,
  type OrderRequest,
} from '../orderRules';

type DeviceFields = {
  order: OrderReference;
  customer: OrderCustomer | null;
  /** By the menuItemId of each of body.lines. */
  itemNames: Record<string, string>;
  expectedAmountDue: number;
  balanceChanges: BalanceChange[];
};

function getCustomerAfterEdit(order: Order, { customerId }: UpdateOrderRequest, context: RuleContext): Customer | null {
  if (customerId) return requireCustomerForWrite(context, customerId);
  return customerId === null || order.customerId === null ? null : requireCustomer(context.entities, order.customerId);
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
    const { body } = request;
    const before = requireOrder(request, context);
    if (isFinalStatus(before.status)) throw new DomainError('order_not_editable');

    const editedOrder = applyOrderEdit(before, {
      request: selectPrices(body, context),
      menuItems: context.entities.findMenu(getOrderMenuId(before))?.items ?? [],
      customer: getCustomerAfterEdit(before, body, context),
      store: context.entities.store,
      editedAt: context.now.toISOString(),
    });
    assertValidOrder(editedOrder);
    const { hasStockConflict } = checkStock({ before, after: editedOrder }, body, context);
    const after = { ...editedOrder, hasStockConflict: before.hasStockConflict || hasStockConflict };
    return applyOrderChange({ before, after }, context);
  },

  listConflicts({ body, expectedAmountDue }, response) {
    const hasLines = body.lines?.some(({ qty = 0 }) => qty > 0) ?? false;
    return listOrderConflicts({ amountDue: expectedAmountDue, hasLines }, response);
  },
};
