import { toBusinessDate } from '../date/businessDate';
import type { Catalog, CatalogChanges } from '../dish/catalog';
import { applyDishEdit } from '../dish/editDish';
import type { UpdateDishRequest } from '../dish/requests';
import type { Dish } from '../dish/schemas';
import { DomainError } from '../error/domainError';
import { omitEnded } from '../standingOrder/schedule';
import { hasLineSize } from '../standingOrder/standingLines';
import type { EntityReader } from './entities';

/** Applies an owner's edit to `dish`, which may be new, and returns all changes of `catalog`. */
export function applyCatalogEdit(catalog: Catalog, dish: Dish, fields: UpdateDishRequest): CatalogChanges {
  const nameOwner = fields.name && catalog.findByName(fields.name);
  if (nameOwner && nameOwner.id !== dish.id) throw new DomainError('dish_name_in_use');

  const isActivated = fields.status === 'active' && catalog.findById(dish.id)?.status !== 'active';
  if (isActivated && catalog.isFull()) throw new DomainError('too_many_dishes');

  const category = fields.category && catalog.addCategory(fields.category);
  if (fields.category && !category) throw new DomainError('too_many_categories');

  catalog.setDish(applyDishEdit(dish, { ...fields, category }));
  return catalog.getChanges();
}

/** Rejects an edited `dish` that is archived, or lacks a size, while an active or paused standing order needs it. */
export function assertStandingOrdersServed(dish: Dish, entities: EntityReader, now: Date): void {
  const isUnavailable = omitEnded(entities.listStandingOrders(), toBusinessDate(now))
    .flatMap(({ lines }) => lines)
    .some((line) => line.dishId === dish.id && (dish.status === 'archived' || !hasLineSize(dish, line)));
  if (isUnavailable) throw new DomainError('dish_has_standing_orders', { name: dish.name });
}
