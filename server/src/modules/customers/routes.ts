import {
  createCustomerRequestSchema,
  customerChangesSchema,
  customerSchema,
  DomainError,
  idParamsSchema,
  idSchema,
  orderListSchema,
  pageLimitSchema,
  prepaidEntryRequestSchema,
  updateCustomerRequestSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { executeMutation } from '../sync/executeMutation';
import { readWithSequence } from '../sync/readWithSequence';
import { changePrepaidBalance } from './changePrepaidBalance';
import { createCustomer } from './createCustomer';
import { customerChangeCursorSchema, listCustomerChanges } from './listCustomerChanges';
import { listCustomerOrders } from './listCustomerOrders';
import { getCustomer } from './queries';
import { updateCustomer } from './updateCustomer';

export function registerCustomerRoutes(app: App): void {
  const response = { 200: customerSchema };

  app.get('/customer-changes', {
    schema: {
      querystring: z.object({ cursor: customerChangeCursorSchema, limit: pageLimitSchema }),
      response: { 200: customerChangesSchema },
    },
    handler: (request) =>
      readWithSequence(request, (executor, storeId) => listCustomerChanges(executor, storeId, request.query)),
  });

  app.get('/customers/:id', {
    schema: { params: idParamsSchema, response },
    async handler(request) {
      const customer = await getCustomer(app.dependencies.database, getMember(request).storeId, request.params.id);
      if (customer.status === 'deleted') throw new DomainError('not_found');
      return customer;
    },
  });

  app.get('/customers/:id/orders', {
    schema: {
      params: idParamsSchema,
      querystring: z.object({ limit: pageLimitSchema, cursor: idSchema.optional() }),
      response: { 200: orderListSchema },
    },
    handler: (request) =>
      listCustomerOrders(app.dependencies.database, getMember(request).storeId, request.params.id, request.query),
  });

  app.post('/customers', {
    schema: { body: createCustomerRequestSchema, response },
    handler: (request) => executeMutation(request, (context) => createCustomer(context, request.body), getCustomer),
  });

  app.patch('/customers/:id', {
    schema: { params: idParamsSchema, body: updateCustomerRequestSchema, response },
    handler: (request) =>
      executeMutation(request, (context) => updateCustomer(context, request.params.id, request.body), getCustomer),
  });

  app.post('/customers/:id/prepaid-entries', {
    schema: { params: idParamsSchema, body: prepaidEntryRequestSchema, response },
    handler: (request) =>
      executeMutation(
        request,
        (context) => changePrepaidBalance(context, request.params.id, request.body),
        getCustomer,
      ),
  });
}
