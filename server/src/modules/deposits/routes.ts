import {
  allocationRequestSchema,
  confirmDepositsRequestSchema,
  depositChoicesSchema,
  depositConfirmationSchema,
  depositListQuerySchema,
  depositListSchema,
  depositSchema,
  depositSummarySchema,
  idParamsSchema,
  idSchema,
  ignoreDepositRequestSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { readSnapshot } from '../../database/readSnapshot';
import { getMember } from '../../plugins/authentication';
import { executeMutation, ID_RESPONSE, readId } from '../sync/executeMutation';
import { allocateDeposit, confirmCertainMatches } from './allocateDeposit';
import { ignoreDeposit, restoreDeposit } from './ignoreDeposit';
import { countMatchedDeposits, getDepositSummary } from './queries';
import { getDeposit, getDepositChoices, listDeposits } from './readDeposits';
import { undoAllocations } from './undoAllocations';

export function registerDepositRoutes(app: App): void {
  const { database } = app.dependencies;
  const params = idParamsSchema;
  const response = { 200: depositSchema };

  app.get('/deposits', {
    config: { isHeavyRead: true },
    schema: {
      summary: 'List deposits, latest first, with the suggestions for the unmatched ones',
      querystring: depositListQuerySchema,
      response: { 200: depositListSchema },
    },
    handler: (request) =>
      readSnapshot(database, (executor) => listDeposits(executor, getMember(request), request.query)),
  });

  app.get('/deposits/summary', {
    schema: { summary: 'Count the unmatched deposits', response: { 200: depositSummarySchema } },
    handler: (request) => getDepositSummary(database, getMember(request).storeId),
  });

  app.get('/deposits/:id/choices', {
    schema: {
      summary: "List one customer's open orders, and the suggestions for paying them with a deposit",
      params,
      querystring: z.object({ customerId: idSchema.optional().describe('Omit for the orders without a customer') }),
      response: { 200: depositChoicesSchema },
    },
    handler: (request) =>
      readSnapshot(database, (executor) =>
        getDepositChoices(executor, getMember(request).storeId, { depositId: request.params.id, ...request.query }),
      ),
  });

  app.post('/deposits/confirm', {
    schema: {
      summary: 'Allocate those of the deposits whose match is still certain',
      body: confirmDepositsRequestSchema,
      response: { 200: depositConfirmationSchema },
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => confirmCertainMatches(context, request.body.depositIds),
        (executor, storeId) => countMatchedDeposits(executor, storeId, request.body.depositIds),
      ),
  });

  app.post('/deposits/:id/allocations', {
    schema: { summary: 'Pay orders or a top-up with a deposit', params, body: allocationRequestSchema, response },
    handler: (request) =>
      executeMutation(request, (context) => allocateDeposit(context, request.params.id, request.body), getDeposit),
  });

  app.delete('/deposits/:id/allocations', {
    schema: { summary: 'Undo the allocations of a deposit', params, response },
    handler: (request) =>
      executeMutation(request, (context) => undoAllocations(context, request.params.id), getDeposit),
  });

  app.put('/deposits/:id/ignored', {
    schema: { summary: 'Ignore a deposit', params, body: ignoreDepositRequestSchema, response: ID_RESPONSE },
    handler: (request) =>
      executeMutation(request, (context) => ignoreDeposit(context, request.params.id, request.body.scope), readId),
  });

  app.delete('/deposits/:id/ignored', {
    config: { access: 'owner' },
    schema: { summary: 'Restore an ignored deposit, and stop ignoring its payer', params, response },
    handler: (request) => executeMutation(request, (context) => restoreDeposit(context, request.params.id), getDeposit),
  });
}
