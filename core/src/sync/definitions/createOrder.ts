import { getOrderMenuId } from '../../order/orderFields';
import { createOrderRequestSchema, type CreateOrderRequest } from '../../order/requests';
import type { Order } from '../../order/schemas';
import { applyOrderCreation } from '../applyOrderCreation';
import type { MutationDefinition } from '../mutationDefinition';
import { findAmountDifference, findStockDifference, listOrderConflicts } from '../orderConflicts';

type Request = { body: CreateOrderRequest & { id: string } };
type DeviceFields = { expectedOrder: Order };

export const createOrder: MutationDefinition<Request, DeviceFields> = {
  bodySchema: createOrderRequestSchema,
  getRoute: () => ({ method: 'POST', path: '/orders' }),
  isCreation: true,
  listCreatedIds: ({ body }) => [body.id],
  listReferencedIds: ({ body }) => [
    body.customerId,
    getOrderMenuId(body),
    ...body.lines.map((line) => line.menuItemId),
  ],
  applyMutation: ({ body }, context) => (context.entities.findOrder(body.id) ? {} : applyOrderCreation(body, context)),
  getFallbackEntities: ({ expectedOrder }) => ({ orders: [expectedOrder] }),

  listConflicts({ id, expectedOrder }, response) {
    const { customerName: name, customerPhone: phone, address, memo, amountDue, total } = expectedOrder;
    return listOrderConflicts(id, response, (order) => [
      findStockDifference(order, expectedOrder.lines),
      findAmountDifference(order, 'amountDue', amountDue) ?? findAmountDifference(order, 'total', total),
      order.isAnonymized ? { kind: 'customerRemoved', name, phone, address, memo } : null,
    ]);
  },
};
