import {
  createEntityReader,
  openCatalog,
  type CreateDishRequest,
  type UpdateCategoriesRequest,
  type UpdateDishRequest,
} from '@chanjang/core';
import type { EncodedPhoto } from '../photos/encodePhoto';
import { deletePhoto, insertPhoto } from '../photos/queries';
import { listStandingOrders, upsertStandingOrder } from '../standingOrders/queries';
import { applyRule } from '../sync/applyRule';
import type { MutationContext } from '../sync/executeMutation';
import { applyTaxFlag } from './applyTaxFlag';
import { loadCatalogRows, loadDishes } from '../dishes/loadCatalogRows';
import { getDish, listDishes, moveMenuItems, saveCatalog } from '../dishes/queries';

export async function createDish(context: MutationContext, request: CreateDishRequest): Promise<string> {
  const rows = await loadCatalogRows(
    context,
    [request.name],
    await loadDishes(context, request.id ? [request.id] : []),
  );
  const catalog = openCatalog(createEntityReader(context.store, rows));
  const id = request.id ?? catalog.findByName(request.name)?.id ?? catalog.getUnusedId(request.name);
  await saveCatalog(context, applyRule(context, { type: 'createDish', body: { ...request, id } }, rows));
  return id;
}

/** Returns the id of the store. */
export async function updateCategories(context: MutationContext, body: UpdateCategoriesRequest): Promise<string> {
  const dishes = await listDishes(context.transaction, context.store.id);
  await saveCatalog(context, applyRule(context, { type: 'updateCategories', body }, { dishes }));
  return context.store.id;
}

export async function updateDish(context: MutationContext, dishId: string, body: UpdateDishRequest): Promise<string> {
  const dishes = await loadDishes(context, [dishId]);
  // A new name must be unique, and restoring a dish counts the active ones.
  const isSingleDish = !body.name && body.status !== 'active';
  const rows = isSingleDish ? { dishes } : await loadCatalogRows(context, body.name ? [body.name] : [], dishes);
  const standingOrders = await listStandingOrders(context.transaction, context.store.id);
  await saveCatalog(context, applyRule(context, { type: 'updateDish', dishId, body }, { ...rows, standingOrders }));
  if (body.taxChangeFrom) {
    await applyTaxFlag(context, await getDish(context.transaction, context.store.id, dishId), body.taxChangeFrom);
  }
  return dishId;
}

export async function mergeDishes(context: MutationContext, targetId: string, sourceId: string): Promise<string> {
  const { transaction, store } = context;
  const target = await getDish(transaction, store.id, targetId);
  const source = await getDish(transaction, store.id, sourceId);
  if (source.id === target.id) return target.id;

  const request = { type: 'mergeDishes', dishId: target.id, body: { sourceId: source.id } } as const;
  const rows = {
    dishes: await listDishes(transaction, store.id),
    standingOrders: await listStandingOrders(transaction, store.id),
  };
  const changes = applyRule(context, request, rows);
  await saveCatalog(context, changes);
  for (const standingOrder of changes.standingOrders) await upsertStandingOrder(context, standingOrder);
  await moveMenuItems(transaction, source.id, target.id);
  if (target.photoId) await deletePhoto(transaction, source.photoId);
  context.publishChange({ topic: 'menus' });
  return target.id;
}

/** null removes the photo. */
export async function setDishPhoto(
  context: MutationContext,
  dishId: string,
  photo: EncodedPhoto | null,
): Promise<string> {
  const { transaction, store } = context;
  const dish = await getDish(transaction, store.id, dishId);
  const photoId = photo && (await insertPhoto(transaction, store.id, photo));
  await saveCatalog(context, { dishes: [{ ...dish, photoId }], stores: [] });
  await deletePhoto(transaction, dish.photoId);
  return dish.id;
}
