import {
  cashReceiptRequestSchema,
  idParamsSchema,
  idSchema,
  orderListSchema,
  orderSchema,
  pageLimitSchema,
} from '@chanjang/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { executeMutation } from '../sync/executeMutation';
import { changeOrder } from './changeOrder';
import { getOrder, readOrderPage, selectOrders } from '../orders/queries';

/** The condition of the index orders_cash_receipt_due. Anonymizing clears only the number. */
const IS_CASH_RECEIPT_DUE = sql<boolean>`orders.is_cash_receipt_due and orders.cash_receipt_number is not null`;

export function registerCashReceiptRoutes(app: App): void {
  const { database } = app.dependencies;

  app.get('/cash-receipts', {
    schema: {
      summary: 'List the orders that have a cash receipt to issue or to cancel',
      querystring: z.object({ limit: pageLimitSchema, cursor: idSchema.optional() }),
      response: { 200: orderListSchema },
    },
    handler: (request) =>
      readOrderPage(selectOrders(database, getMember(request).storeId).where(IS_CASH_RECEIPT_DUE), request.query),
  });

  app.put('/orders/:id/cash-receipt', {
    schema: {
      summary: 'Record the sum of the cash receipts that were issued for an order',
      params: idParamsSchema,
      body: cashReceiptRequestSchema,
      response: { 200: orderSchema },
    },
    handler(request) {
      const mutation = { type: 'recordCashReceipt', order: request.params, body: request.body } as const;
      return executeMutation(request, (context) => changeOrder(context, mutation), getOrder);
    },
  });
}
