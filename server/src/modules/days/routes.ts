import { buildStatusBoard, dateParamsSchema, statusBoardSchema } from '@chanjang/core';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { getDayMenus } from './getDay';

export function registerDayRoutes(app: App): void {
  app.get('/status-board', {
    schema: { querystring: dateParamsSchema, response: { 200: statusBoardSchema } },
    handler: async (request) =>
      buildStatusBoard(await getDayMenus(app.dependencies.database, getMember(request).storeId, request.query.date)),
  });
}
