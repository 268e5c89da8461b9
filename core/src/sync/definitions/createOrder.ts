import { assertValidOrder, buildOrder } from '../../order/buildOrder';
import { getOrderMenuId } from '../../order/orderFields';
import { createOrderRequestSchema, type CreateOrderRequest } from '../../order/requests';
import type { Order } from '../../order/schemas';
import { listOrderConflicts } from '../conflicts';
import { requireCustomerForWrite } from '../customerRules';
import { requireEntity } from '../entities';
import { getAuthorship, type MutationDefinition } from '../mutationDefinition';
import { applyOrderChange, checkStock, selectPrices, type BalanceChange } from '../orderRules';

type Request = { body: CreateOrderRequest & { id: string } };
type DeviceFields = { expectedOrder: Order; balanceChanges: BalanceChange[] };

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

  applyMutation({ body }, context) {
    const { entities } = context;
    if (entities.findOrder(body.id)) return {};

    const order = buildOrder({
      request: selectPrices(body, context),
      menu: requireEntity(entities.findMenu(getOrderMenuId(body))),
      customer: body.customerId ? requireCustomerForWrite(context, body.customerId) : null,
      store: entities.store,
      authorship: getAuthorship(context, body.createdAt),
    });
    assertValidOrder(order);
    const stockFields = checkStock({ before: null, after: order }, body, context);
    return applyOrderChange({ before: null, after: { ...order, ...stockFields } }, context);
  },

  getFallbackEntities: ({ expectedOrder }) => ({ orders: [expectedOrder] }),
  listConflicts: ({ expectedOrder }, response) => listOrderConflicts({ ...expectedOrder, hasLines: true }, response),
};
