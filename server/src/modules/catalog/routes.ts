import {
  createDishRequestSchema,
  dishSchema,
  idParamsSchema,
  mergeDishesRequestSchema,
  storeSchema,
  updateCategoriesRequestSchema,
  updateDishRequestSchema,
} from '@chanjang/core';
import fastifyMultipart from '@fastify/multipart';
import { z } from 'zod';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import { receivePhoto } from '../photos/receivePhoto';
import { getStore } from '../stores/queries';
import { executeMutation } from '../sync/executeMutation';
import { createDish, mergeDishes, setDishPhoto, updateCategories, updateDish } from './changeCatalog';
import { getDish, listDishes } from '../dishes/queries';

const DISH_RESPONSE = { 200: dishSchema };

/** A plugin, so that only this route accepts multipart bodies. */
async function registerPhotoUploadRoute(app: App): Promise<void> {
  await app.register(fastifyMultipart);

  app.put('/dishes/:id/photo', {
    config: { access: 'owner' },
    schema: {
      summary: 'Set the photo of a dish',
      description: 'Takes a JPEG, PNG or WebP file in the multipart field "file".',
      consumes: ['multipart/form-data'],
      params: idParamsSchema,
      response: DISH_RESPONSE,
    },
    async handler(request) {
      const dish = await getDish(app.dependencies.database, getMember(request).storeId, request.params.id);
      const photo = await receivePhoto(request);
      return executeMutation(request, (context) => setDishPhoto(context, dish.id, photo), getDish);
    },
  });
}

export function registerDishRoutes(app: App): void {
  const { database } = app.dependencies;

  app.get('/dishes', {
    schema: {
      summary: 'List the dishes of the catalog by name',
      querystring: z.object({ status: z.enum(['active', 'archived']).default('active') }),
      response: { 200: z.object({ dishes: z.array(dishSchema) }) },
    },
    async handler(request) {
      const dishes = await listDishes(database, getMember(request).storeId);
      return { dishes: dishes.filter((dish) => dish.status === request.query.status) };
    },
  });

  app.get('/dishes/:id', {
    schema: { summary: 'Get a dish', params: idParamsSchema, response: DISH_RESPONSE },
    handler: (request) => getDish(database, getMember(request).storeId, request.params.id),
  });

  app.post('/dishes', {
    config: { access: 'owner' },
    schema: {
      summary: 'Create a dish, or update the one that has the name',
      body: createDishRequestSchema,
      response: DISH_RESPONSE,
    },
    handler: (request) => executeMutation(request, (context) => createDish(context, request.body), getDish),
  });

  app.patch('/dishes/:id', {
    config: { access: 'owner' },
    schema: {
      summary: 'Edit, archive or restore a dish',
      params: idParamsSchema,
      body: updateDishRequestSchema,
      response: DISH_RESPONSE,
    },
    handler: (request) =>
      executeMutation(request, (context) => updateDish(context, request.params.id, request.body), getDish),
  });

  app.post('/dishes/:id/merge', {
    config: { access: 'owner' },
    schema: {
      summary: 'Merge a duplicate into a dish',
      params: idParamsSchema,
      body: mergeDishesRequestSchema,
      response: DISH_RESPONSE,
    },
    handler: (request) =>
      executeMutation(request, (context) => mergeDishes(context, request.params.id, request.body.sourceId), getDish),
  });

  app.register(registerPhotoUploadRoute);

  app.delete('/dishes/:id/photo', {
    config: { access: 'owner' },
    schema: { summary: 'Remove the photo of a dish', params: idParamsSchema, response: DISH_RESPONSE },
    handler: (request) =>
      executeMutation(request, (context) => setDishPhoto(context, request.params.id, null), getDish),
  });

  app.patch('/dish-categories', {
    config: { access: 'owner' },
    schema: {
      summary: 'Rename, delete or sort the categories of dishes',
      body: updateCategoriesRequestSchema,
      response: { 200: storeSchema },
    },
    handler: (request) => executeMutation(request, (context) => updateCategories(context, request.body), getStore),
  });
}
