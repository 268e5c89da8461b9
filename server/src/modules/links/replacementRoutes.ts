import { idParamsSchema, menuDaySchema, saleSchema, storeSchema } from '@chanjang/core';
import type { App } from '../../app';
import { getMenuDay } from '../menus/queries';
import { getSale } from '../sales/queries';
import { getStore } from '../stores/queries';
import { executeMutation } from '../sync/executeMutation';
import { replaceMenuLink, replaceStoreLink } from './replaceLink';

export function registerLinkReplacementRoutes(app: App): void {
  app.post('/stores/:id/replace-link', {
    config: { access: 'owner' },
    schema: {
      summary: 'Revoke the store link and create another',
      params: idParamsSchema,
      response: { 200: storeSchema },
    },
    handler: (request) => executeMutation(request, (context) => replaceStoreLink(context, request.params.id), getStore),
  });

  app.post('/menu-days/:id/replace-link', {
    config: { access: 'owner' },
    schema: {
      summary: 'Revoke the links of a menu day and create another',
      params: idParamsSchema,
      response: { 200: menuDaySchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => replaceMenuLink(context, 'day', request.params.id), getMenuDay),
  });

  app.post('/sales/:id/replace-link', {
    config: { access: 'owner' },
    schema: {
      summary: 'Revoke the link of a sale and create another',
      params: idParamsSchema,
      response: { 200: saleSchema },
    },
    handler: (request) =>
      executeMutation(request, (context) => replaceMenuLink(context, 'sale', request.params.id), getSale),
  });
}
