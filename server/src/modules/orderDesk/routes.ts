import {
  createOrderRequestSchema,
  dateParamsSchema,
  idParamsSchema,
  integerCursorSchema,
  markPrintedRequestSchema,
  orderListSchema,
  orderSchema,
  orderStatusRequestSchema,
  pageLimitSchema,
  updateOrderRequestSchema,
} from '@chanjang/core';
import type { App } from '../../app';
import { toPage } from '../../database/rows';
import { getMember } from '../../plugins/authentication';
import { executeMutation } from '../sync/executeMutation';
import { changeOrder, updateOrder } from './changeOrder';
import { createOrder } from './createOrder';
import { getOrder, listOrdersOnDate } from '../orders/queries';

const orderListQuerySchema = dateParamsSchema.extend({
  limit: pageLimitSchema,
  cursor: integerCursorSchema,
});

export function registerOrderRoutes(app: App): void {
  const { database } = app.dependencies;
  const response = { 200: orderSchema };

  app.get('/orders', {
    schema: {
      summary: 'List the orders of a business date',
      querystring: orderListQuerySchema,
      response: { 200: orderListSchema },
    },
    async handler(request) {
      const { date, limit, cursor } = request.query;
      const { storeId } = getMember(request);
      const orders = await listOrdersOnDate(database, storeId, { date, afterNumber: cursor, limit: limit + 1 });
      const { rows, nextCursor } = toPage(orders, limit, (order) => String(order.number));
      return { orders: rows, nextCursor };
    },
  });

  app.get('/orders/:id', {
    schema: { summary: 'Read an order', params: idParamsSchema, response },
    handler: (request) => getOrder(database, getMember(request).storeId, request.params.id),
  });

  app.post('/orders', {
    schema: { summary: 'Create an order', body: createOrderRequestSchema, response },
    handler: (request) => executeMutation(request, (context) => createOrder(context, request.body), getOrder),
  });

  app.patch('/orders/:id', {
    schema: {
      summary: 'Change the listed fields of an order',
      params: idParamsSchema,
      body: updateOrderRequestSchema,
      response,
    },
    handler: (request) =>
      executeMutation(request, (context) => updateOrder(context, request.params.id, request.body), getOrder),
  });

  app.patch('/orders/:id/status', {
    schema: {
      summary: 'Move an order one status step, or cancel it',
      params: idParamsSchema,
      body: orderStatusRequestSchema,
      response,
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) =>
          changeOrder(
            context,
            { type: 'changeOrderStatus', order: request.params, body: request.body },
            { deviceTime: request.body.at },
          ),
        getOrder,
      ),
  });

  app.put('/orders/:id/printed', {
    schema: {
      summary: 'Record that the slip of an order was printed',
      params: idParamsSchema,
      body: markPrintedRequestSchema,
      response,
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => changeOrder(context, { type: 'markPrinted', order: request.params, body: request.body }),
        getOrder,
      ),
  });

  app.delete('/orders/:id/stock-conflict', {
    schema: { summary: 'Mark the stock conflict of an order as resolved', params: idParamsSchema, response },
    handler: (request) =>
      executeMutation(
        request,
        (context) => changeOrder(context, { type: 'resolveStockConflict', order: request.params }),
        getOrder,
      ),
  });
}
