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
  XLSX_MIME_TYPE,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { readSnapshot } from '../../database/readSnapshot';
import { getMember } from '../../plugins/authentication';
import { negotiateLocale } from '../../plugins/locale';
import { getCustomer } from '../customers/queries';
import { sendChunks } from '../files/sendChunks';
import { getStore } from '../stores/queries';
import { readWithSequence } from '../sync/readWithSequence';
import { exportSettlement } from './exportSettlement';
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
    handler: (request) =>
      readSnapshot(database, (executor) => getSettlement(executor, getMember(request).storeId, request.query)),
  });

  app.get('/settlement/export', {
    config: { isHeavyRead: true },
    schema: {
      summary: 'Download the totals, order lines and payments of a date range as an .xlsx file',
      querystring: dateRangeSchema,
      produces: [XLSX_MIME_TYPE],
    },
    async handler(request, reply) {
      const store = await getStore(database, getMember(request).storeId);
      const locale = negotiateLocale(request, store.locale);
      await readSnapshot(database, async (executor) => {
        const chunks = await exportSettlement(executor, store.id, request.query, locale);
        await sendChunks(reply.type(XLSX_MIME_TYPE), chunks);
      });
    },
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
