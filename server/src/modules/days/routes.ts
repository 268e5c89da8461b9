import { buildStatusBoard, dateParamsSchema, daySnapshotSchema, statusBoardSchema } from '@chanjang/core';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { readWithSequence } from '../sync/readWithSequence';
import { getDay, getDayMenus } from './getDay';

export function registerDayRoutes(app: App): void {
  app.get('/days/:date', {
    schema: { params: dateParamsSchema, response: { 200: daySnapshotSchema } },
    handler: (request) =>
      readWithSequence(request, (executor, storeId) => getDay(executor, storeId, request.params.date)),
  });

  app.get('/status-board', {
    schema: { querystring: dateParamsSchema, response: { 200: statusBoardSchema } },
    handler: async (request) =>
      buildStatusBoard(await getDayMenus(app.dependencies.database, getMember(request).storeId, request.query.date)),
  });
}
