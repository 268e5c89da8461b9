import { dateParamsSchema, statusBoardSchema } from '@chanjang/core';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { getStatusBoard } from './getStatusBoard';

export function registerDayRoutes(app: App): void {
  app.get('/status-board', {
    schema: {
      summary: 'Get the ordered and produced quantities of a date',
      querystring: dateParamsSchema,
      response: { 200: statusBoardSchema },
    },
    handler: (request) => getStatusBoard(app.dependencies.database, getMember(request).storeId, request.query.date),
  });
}
