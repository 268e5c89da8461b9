import {
  businessDateSchema,
  copyMenuDayRequestSchema,
  dateParamsSchema,
  deriveMenuDayId,
  idParamsSchema,
  menuDayListSchema,
  menuDaySchema,
  menuItemSchema,
  pageLimitSchema,
  productionRequestSchema,
  saleSchema,
  saveMenuDayRequestSchema,
  skippedMessagesRequestSchema,
  soldOutRequestSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { toPage } from '../../database/rows';
import { getMember } from '../../plugins/authentication';
import { executeMutation } from '../sync/executeMutation';
import { copyMenuDay } from './copyMenuDay';
import { getMenuItem } from '../menus/itemQueries';
import { getMenu, getMenuDay, listMenuDays } from '../menus/queries';
import { saveMenuDay } from './saveMenuDay';
import { setMessagesSkipped } from './setMessagesSkipped';
import { updateMenuItem } from '../menus/updateMenuItem';

export function registerMenuRoutes(app: App): void {
  const { database } = app.dependencies;

  app.get('/menu-days', {
    schema: {
      summary: 'List menu days, newest first',
      querystring: z.object({
        limit: pageLimitSchema,
        cursor: businessDateSchema.optional().describe('Lists earlier dates'),
      }),
      response: { 200: menuDayListSchema },
    },
    async handler(request) {
      const { limit, cursor } = request.query;
      const menuDays = await listMenuDays(database, getMember(request).storeId, {
        beforeDate: cursor,
        limit: limit + 1,
      });
      const { rows, nextCursor } = toPage(menuDays, limit, (menuDay) => menuDay.date);
      return { menuDays: rows, nextCursor };
    },
  });

  app.get('/menu-days/:date', {
    schema: { summary: 'Get the menu of a date', params: dateParamsSchema, response: { 200: menuDaySchema } },
    handler(request) {
      const { storeId } = getMember(request);
      return getMenuDay(database, storeId, deriveMenuDayId(storeId, request.params.date));
    },
  });

  app.put('/menu-days/:date', {
    config: { access: 'owner' },
    schema: {
      summary: 'Create or edit the menu of a date',
      params: dateParamsSchema,
      body: saveMenuDayRequestSchema,
      response: { 200: menuDaySchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => saveMenuDay(context, request.params.date, request.body), getMenuDay),
  });

  app.post('/menu-days/:id/copy', {
    config: { access: 'owner' },
    schema: {
      summary: 'Copy a menu day to another date',
      params: idParamsSchema,
      body: copyMenuDayRequestSchema,
      response: { 200: menuDaySchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => copyMenuDay(context, request.params.id, request.body), getMenuDay),
  });

  app.patch('/menus/:id/skipped-messages', {
    schema: {
      summary: 'Skip pasted messages on a menu day or sale, or include them again',
      params: idParamsSchema,
      body: skippedMessagesRequestSchema,
      response: { 200: z.discriminatedUnion('kind', [menuDaySchema, saleSchema]) },
    },
    handler: (request) =>
      executeMutation(request, (context) => setMessagesSkipped(context, request.params.id, request.body), getMenu),
  });

  app.patch('/menu-items/:id', {
    schema: {
      summary: 'Set whether an item is sold out',
      params: idParamsSchema,
      body: soldOutRequestSchema,
      response: { 200: menuItemSchema },
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) => updateMenuItem(context, { type: 'setSoldOut', menuItemId: request.params.id, body: request.body }),
        getMenuItem,
      ),
  });

  app.post('/menu-items/:id/production', {
    schema: {
      summary: 'Add to the produced quantity of an item',
      params: idParamsSchema,
      body: productionRequestSchema,
      response: { 200: menuItemSchema },
    },
    handler: (request) =>
      executeMutation(
        request,
        (context) =>
          updateMenuItem(context, { type: 'addProduction', menuItemId: request.params.id, body: request.body }),
        getMenuItem,
      ),
  });
}
