import {
  createDueOrdersRequestSchema,
  createStandingOrderRequestSchema,
  dateParamsSchema,
  idParamsSchema,
  LAST_HOLIDAY_YEAR,
  menuDaySchema,
  standingOrderSchema,
  updateStandingOrderRequestSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import type { Executor } from '../../database/connection';
import { getMember } from '../../plugins/authentication';
import { getMenuDay } from '../menus/queries';
import { executeMutation } from '../sync/executeMutation';
import { createStandingOrder, updateStandingOrder } from './changeStandingOrder';
import { createDueOrders } from './createDueOrders';
import { getStandingOrder, listStandingOrders } from './queries';

const responseSchema = standingOrderSchema.extend({
  lastHolidayYear: z.int().describe('The server has no holidays for later years, so skipsHolidays skips none there'),
});

async function readResponse(executor: Executor, storeId: string, id: string): Promise<z.infer<typeof responseSchema>> {
  return { ...(await getStandingOrder(executor, storeId, id)), lastHolidayYear: LAST_HOLIDAY_YEAR };
}

export function registerStandingOrderRoutes(app: App): void {
  const { database } = app.dependencies;

  app.get('/standing-orders', {
    schema: {
      summary: 'List the standing orders, including ended ones',
      response: { 200: z.object({ standingOrders: z.array(standingOrderSchema) }) },
    },
    handler: async (request) => ({ standingOrders: await listStandingOrders(database, getMember(request).storeId) }),
  });

  app.get('/standing-orders/:id', {
    schema: { summary: 'Get a standing order', params: idParamsSchema, response: { 200: responseSchema } },
    handler: (request) => readResponse(database, getMember(request).storeId, request.params.id),
  });

  app.post('/standing-orders', {
    schema: {
      summary: 'Create a standing order, and its orders on open menu days',
      body: createStandingOrderRequestSchema,
      response: { 200: responseSchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => createStandingOrder(context, request.body), readResponse),
  });

  app.patch('/standing-orders/:id', {
    schema: {
      summary: 'Edit, pause, resume or end a standing order',
      params: idParamsSchema,
      body: updateStandingOrderRequestSchema,
      response: { 200: responseSchema },
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => updateStandingOrder(context, request.params.id, request.body),
        readResponse,
      ),
  });

  app.post('/menu-days/:date/due-orders', {
    schema: {
      summary: "Create a date's orders from the standing orders, without opening its link",
      params: dateParamsSchema,
      body: createDueOrdersRequestSchema,
      response: { 200: menuDaySchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => createDueOrders(context, request.params.date, request.body), getMenuDay),
  });
}
