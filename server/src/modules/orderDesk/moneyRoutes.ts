import {
  correctionRequestSchema,
  idParamsSchema,
  idSchema,
  orderSchema,
  paymentRequestSchema,
  voidQuerySchema,
} from '@chanjang/core';
import type { App } from '../../app';
import { executeMutation } from '../sync/executeMutation';
import { correctOrder, recordPayment, voidOrderEntry } from './moneyEntries';
import { getOrder } from '../orders/queries';

export function registerOrderMoneyRoutes(app: App): void {
  const response = { 200: orderSchema };

  app.post('/orders/:id/payments', {
    schema: { summary: 'Record a payment or a refund', params: idParamsSchema, body: paymentRequestSchema, response },
    handler: (request) =>
      executeMutation(request, (context) => recordPayment(context, request.params.id, request.body), getOrder),
  });

  app.delete('/orders/:id/payments/:paymentId', {
    schema: {
      summary: 'Void a payment or a refund',
      params: idParamsSchema.extend({ paymentId: idSchema }),
      querystring: voidQuerySchema,
      response,
    },
    handler(request) {
      const { id, paymentId } = request.params;
      const mutation = { type: 'voidPayment', order: { id }, paymentId, ...request.query } as const;
      return executeMutation(request, (context) => voidOrderEntry(context, mutation), getOrder);
    },
  });

  app.post('/orders/:id/corrections', {
    schema: {
      summary: 'Lower the total of a completed order, and return what was paid for that part',
      params: idParamsSchema,
      body: correctionRequestSchema,
      response,
    },
    handler: (request) =>
      executeMutation(request, (context) => correctOrder(context, request.params.id, request.body), getOrder),
  });

  app.delete('/orders/:id/corrections/:correctionId', {
    schema: {
      summary: 'Void a correction and its refund',
      params: idParamsSchema.extend({ correctionId: idSchema }),
      querystring: voidQuerySchema,
      response,
    },
    handler(request) {
      const { id, correctionId } = request.params;
      const mutation = { type: 'voidCorrection', order: { id }, correctionId, ...request.query } as const;
      return executeMutation(request, (context) => voidOrderEntry(context, mutation), getOrder);
    },
  });
}
