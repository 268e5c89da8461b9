import {
  createCustomerRequestSchema,
  customerListSchema,
  customerSchema,
  DomainError,
  editedCustomerSchema,
  idParamsSchema,
  idSchema,
  ledgerPageSchema,
  mostOrderedItemsSchema,
  orderListSchema,
  pageLimitSchema,
  prepaidEntryRequestSchema,
  updateCustomerRequestSchema,
  voidQuerySchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { executeMutation } from '../sync/executeMutation';
import { changePrepaidBalance, voidPrepaidEntry } from './changePrepaidBalance';
import { createCustomer } from './createCustomer';
import { getEditedCustomer } from '../customers/editHistory';
import { listCustomerOrders } from './listCustomerOrders';
import { customerListQuerySchema, listCustomers } from './listCustomers';
import { listLedgerEntries } from './listLedgerEntries';
import { listMostOrderedItems } from './listMostOrderedItems';
import { mergeCustomers } from './mergeCustomers';
import { getCustomer } from '../customers/queries';
import { removeCustomer } from './removeCustomer';
import { updateCustomer } from './updateCustomer';

export function registerCustomerRoutes(app: App): void {
  const { database } = app.dependencies;
  const response = { 200: customerSchema };

  app.get('/customers', {
    schema: {
      summary: 'List or search customers',
      querystring: customerListQuerySchema,
      response: { 200: customerListSchema },
    },
    handler: (request) => listCustomers(database, getMember(request).storeId, request.query),
  });

  app.get('/customers/:id', {
    schema: {
      summary: 'Get a customer',
      params: idParamsSchema,
      response,
    },
    async handler(request) {
      const customer = await getCustomer(database, getMember(request).storeId, request.params.id);
      if (customer.status === 'deleted') throw new DomainError('not_found');
      return customer;
    },
  });

  app.get('/customers/:id/orders', {
    schema: {
      summary: 'List the orders of a customer',
      params: idParamsSchema,
      querystring: z.object({ limit: pageLimitSchema, cursor: idSchema.optional() }),
      response: { 200: orderListSchema },
    },
    handler: (request) => listCustomerOrders(database, getMember(request).storeId, request.params.id, request.query),
  });

  app.get('/customers/:id/prepaid-entries', {
    schema: {
      summary: 'List the prepaid ledger of a customer',
      params: idParamsSchema,
      querystring: z.object({ limit: pageLimitSchema, cursor: z.coerce.number().int().optional() }),
      response: { 200: ledgerPageSchema },
    },
    handler: (request) => listLedgerEntries(database, getMember(request).storeId, request.params.id, request.query),
  });

  app.get('/customers/:id/most-ordered-items', {
    schema: {
      summary: 'List the items that a customer has ordered most',
      params: idParamsSchema,
      response: { 200: mostOrderedItemsSchema },
    },
    handler: (request) => listMostOrderedItems(database, getMember(request).storeId, request.params.id),
  });

  app.post('/customers', {
    schema: {
      summary: 'Create a customer',
      body: createCustomerRequestSchema,
      response,
    },
    handler: (request) => executeMutation(request, (context) => createCustomer(context, request.body), getCustomer),
  });

  app.patch('/customers/:id', {
    schema: {
      summary: 'Change the listed fields of a customer',
      params: idParamsSchema,
      body: updateCustomerRequestSchema,
      response: { 200: editedCustomerSchema },
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => updateCustomer(context, request.params.id, request.body),
        getEditedCustomer,
      ),
  });

  app.delete('/customers/:id', {
    config: { access: 'owner' },
    schema: {
      summary: 'Delete a customer, or anonymize one who has orders',
      params: idParamsSchema,
      response,
    },
    handler: (request) =>
      executeMutation(request, (context) => removeCustomer(context, request.params.id), getCustomer),
  });

  app.post('/customers/:id/merge', {
    config: { access: 'owner' },
    schema: {
      summary: 'Merge the customer sourceId into this one',
      params: idParamsSchema,
      body: z.object({ sourceId: idSchema }),
      response,
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => mergeCustomers(context, request.params.id, request.body.sourceId),
        getCustomer,
      ),
  });

  app.post('/customers/:id/prepaid-entries', {
    schema: {
      summary: 'Record a top-up, a withdrawal or an adjustment',
      params: idParamsSchema,
      body: prepaidEntryRequestSchema,
      response,
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => changePrepaidBalance(context, request.params.id, request.body),
        getCustomer,
      ),
  });

  app.delete('/customers/:id/prepaid-entries/:entryId', {
    schema: {
      summary: 'Void a top-up with its bonus, or a withdrawal',
      params: idParamsSchema.extend({ entryId: idSchema }),
      querystring: voidQuerySchema,
      response,
    },
    handler(request) {
      const { id: customerId, entryId } = request.params;
      return executeMutation(
        request,
        (context) => voidPrepaidEntry(context, { customerId, entryId, ...request.query }),
        getCustomer,
      );
    },
  });
}
