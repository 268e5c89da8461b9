import {
  dateRangeSchema,
  idParamsSchema,
  idSchema,
  integerCursorSchema,
  pageLimitSchema,
  settlementSchema,
  statementSchema,
  toBusinessDate,
  unpaidBalanceListSchema,
  unpaidOrderListSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { getCustomer } from '../customers/queries';
import { readWithSequence } from '../sync/readWithSequence';
import { getSettlement } from './getSettlement';
import { getStatement } from './getStatement';
import { listUnpaidBalances, listUnpaidOrders } from './unpaidQueries';

export function registerSettlementRoutes(app: App): void {
  const { database, clock } = app.dependencies;

  app.get('/settlement', {
    config: { isHeavyRead: true },
    schema: {
      summary: 'Get the totals of a date range',
      querystring: dateRangeSchema,
      response: { 200: settlementSchema },
    },
    handler: (request) => getSettlement(database, getMember(request).storeId, request.query),
  });

  app.get('/customers/:id/statement', {
    schema: {
      summary: "Get a customer's orders of a date range, and what is owed at its end",
      params: idParamsSchema,
      querystring: dateRangeSchema,
      response: { 200: statementSchema },
    },
    handler: (request) =>
      getStatement(database, getMember(request).storeId, { ...request.query, customerId: request.params.id }),
  });

  app.get('/unpaid-balances', {
    config: { isHeavyRead: true },
    schema: {
      summary: 'List the outstanding amount of each customer, for business dates through today',
      querystring: z.object({ limit: pageLimitSchema, cursor: integerCursorSchema }),
      response: { 200: unpaidBalanceListSchema },
    },
    handler: (request) =>
      listUnpaidBalances(database, getMember(request).storeId, {
        ...request.query,
        today: toBusinessDate(clock.now()),
      }),
  });

  app.get('/unpaid-orders', {
    schema: {
      summary: "List a customer's orders that have an outstanding amount",
      querystring: z.object({
        customerId: idSchema.optional().describe('Omit it for the orders that have no customer'),
        limit: pageLimitSchema,
        cursor: idSchema.optional(),
      }),
      response: { 200: unpaidOrderListSchema },
    },
    handler: (request) =>
      readWithSequence(request, async (executor, storeId) => {
        const { customerId } = request.query;
        const customer = customerId ? await getCustomer(executor, storeId, customerId) : null;
        return listUnpaidOrders(executor, storeId, { ...request.query, customerId: customer?.id ?? null });
      }),
  });
}
