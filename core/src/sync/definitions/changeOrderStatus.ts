import { DomainError } from '../../error/domainError';
import { orderStatusRequestSchema, type OrderStatusRequest } from '../../order/requests';
import { applyStatusChange, canChangeStatus, hasReachedStatus, isFinalStatus } from '../../order/status';
import { buildStockConflict } from '../../order/stockConflict';
import { getAuthorship, type MutationDefinition } from '../mutationDefinition';
import { findFinalStatusDifference, listOrderConflicts, type DisplayedOrder } from '../orderConflicts';
import { applyOrderChange, requireOrder, type OrderReference, type OrderRequest } from '../orderRules';

type DeviceFields = {
  order: OrderReference;
  /** Set for a final status, which locks the order. */
  displayedOrder?: DisplayedOrder;
};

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
