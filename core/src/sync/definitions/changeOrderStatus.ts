import { DomainError } from '../../error/domainError';
import { orderStatusRequestSchema, type OrderStatusRequest } from '../../order/requests';
import { applyStatusChange, canChangeStatus, hasReachedStatus } from '../../order/status';
import { getAuthorship, type MutationDefinition } from '../mutationDefinition';
import {
  applyOrderChange,
  requireOrder,
  type BalanceChange,
  type OrderReference,
  type OrderRequest,
} from '../orderRules';

type DeviceFields = { order: OrderReference; balanceChanges: BalanceChange[] };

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
    return applyOrderChange({ before, after: applyStatusChange(before, status, getAuthorship(context, at)) }, context);
  },
};
