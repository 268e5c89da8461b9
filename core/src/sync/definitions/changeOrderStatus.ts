import { DomainError } from '../../error/domainError';
import { countCustomerChanges } from '../../order/customerChanges';
import { orderStatusRequestSchema, type OrderStatusRequest } from '../../order/requests';
import type { Order } from '../../order/schemas';
import { applyStatusChange, canChangeStatus, hasReachedStatus, isFinalStatus } from '../../order/status';
import { buildStockConflict } from '../../order/stockConflict';
import { getAuthorship, type MutationDefinition, type RuleContext } from '../mutationDefinition';
import { findFinalStatusDifference, listOrderConflicts, type DisplayedOrder } from '../orderConflicts';
import { applyOrderChange, requireOrder, type OrderReference, type OrderRequest } from '../orderRules';

type DeviceFields = {
  order: OrderReference;
  /** Set for a final status, which locks the order. */
  displayedOrder?: DisplayedOrder;
};

/** Without customerChangeCount, an online request means the stored order, and one that was saved offline has seen no change. */
function hasUnseenCustomerChange(order: Order, body: OrderStatusRequest, { isSavedOffline }: RuleContext): boolean {
  if (body.customerChangeCount === undefined && !isSavedOffline) return false;
  return countCustomerChanges(order) > (body.customerChangeCount ?? 0);
}

export const changeOrderStatus: MutationDefinition<OrderRequest<OrderStatusRequest>, DeviceFields> = {
  bodySchema: orderStatusRequestSchema,
  getRoute: ({ order }) => ({ method: 'PATCH', path: `/orders/${order.id}/status` }),
  listCreatedIds: () => [],
  listReferencedIds: ({ order }) => [order.id],

  applyMutation(request, context) {
    const { status, at } = request.body;
    const before = requireOrder(request, context);
    if (hasReachedStatus(before, status)) return {};
    if (!canChangeStatus(before.status, status)) throw new DomainError('invalid_status_transition');
    if (status === 'confirmed' && hasUnseenCustomerChange(before, request.body, context)) {
      throw new DomainError('changed_by_customer');
    }

    const order = applyStatusChange(before, status, getAuthorship(context, at));
    return applyOrderChange(
      { before, after: isFinalStatus(status) ? { ...order, ...buildStockConflict([]) } : order },
      context,
    );
  },

  listConflicts: ({ id, displayedOrder }, response) =>
    displayedOrder
      ? listOrderConflicts(id, response, (order) => [findFinalStatusDifference(order, displayedOrder)])
      : [],
};
