import {
  createSaleRequestSchema,
  idParamsSchema,
  pageLimitSchema,
  saleDetailSchema,
  saleListSchema,
  saleSchema,
  updateSaleRequestSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { executeMutation, ID_RESPONSE, readId } from '../sync/executeMutation';
import { readWithSequence } from '../sync/readWithSequence';
import { createSale } from './createSale';
import { deleteSale } from './deleteSale';
import { getSale, listSaleOrders, listSales, saleCursorSchema } from './queries';
import { updateSale } from './updateSale';

export function registerSaleRoutes(app: App): void {
  app.get('/sales', {
    schema: {
      summary: 'List sales, latest end first',
      querystring: z.object({ limit: pageLimitSchema, cursor: saleCursorSchema.optional() }),
      response: { 200: saleListSchema },
    },
    handler: (request) => readWithSequence(request, (executor, storeId) => listSales(executor, storeId, request.query)),
  });

  app.get('/sales/:id', {
    schema: { summary: 'Get a sale with its orders', params: idParamsSchema, response: { 200: saleDetailSchema } },
    handler: (request) =>
      readWithSequence(request, async (executor, storeId) => ({
        ...(await getSale(executor, storeId, request.params.id)),
        orders: await listSaleOrders(executor, storeId, request.params.id),
      })),
  });

  app.post('/sales', {
    config: { access: 'owner' },
    schema: { summary: 'Create a sale', body: createSaleRequestSchema, response: { 200: saleSchema } },
    handler: (request) => executeMutation(request, (context) => createSale(context, request.body), getSale),
  });

  app.patch('/sales/:id', {
    config: { access: 'owner' },
    schema: {
      summary: 'Edit a sale',
      params: idParamsSchema,
      body: updateSaleRequestSchema,
      response: { 200: saleSchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => updateSale(context, request.params.id, request.body), getSale),
  });

  app.delete('/sales/:id', {
    config: { access: 'owner' },
    schema: { summary: 'Delete a sale that has no orders', params: idParamsSchema, response: ID_RESPONSE },
    handler: (request) => executeMutation(request, (context) => deleteSale(context, request.params.id), readId),
  });
}
