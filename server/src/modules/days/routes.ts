import { dateParamsSchema, raiseProductionRequestSchema, statusBoardSchema } from '@chanjang/core';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { executeMutation } from '../sync/executeMutation';
import { getStatusBoard } from './getStatusBoard';
import { raiseProduction } from './raiseProduction';

export function registerDayRoutes(app: App): void {
  app.get('/status-board', {
    schema: {
      summary: 'Get the ordered and produced quantities of a date',
      querystring: dateParamsSchema,
      response: { 200: statusBoardSchema },
    },
    handler: (request) => getStatusBoard(app.dependencies.database, getMember(request).storeId, request.query.date),
  });

  app.post('/status-board/production', {
    schema: {
      summary: 'Raise the produced quantity of each listed item to a minimum',
      body: raiseProductionRequestSchema,
      response: { 200: statusBoardSchema },
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => raiseProduction(context, request.body),
        (executor, storeId) => getStatusBoard(executor, storeId, request.body.date),
      ),
  });
}
