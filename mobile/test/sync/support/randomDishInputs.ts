import { randomUUID } from 'node:crypto';
import { listDishItems } from '@chanjang/core';
import { buildMenuChange } from './mutationInputs';

/** Few names, so that two phones often create, rename and merge the same dishes. */
export const DISH_NAMES = ['Namul', 'na mul', 'Namul(L)', 'Jorim'];
const CATEGORIES = ['Soups', 'Sides'];

function listDishBuilders(random, dishes, date) {
  const [dish, source] = [random.pickElement(dishes), random.pickElement(dishes)];
  const fields = { dishId: dish.id, dishName: dish.name };
  const edits = [
    { name: random.pickElement(DISH_NAMES) },
    { addedAlias: random.pickElement(DISH_NAMES) },
    { status: random.pickElement(['active', 'archived']) },
    { category: random.pickElement(CATEGORIES), sizes: [{ label: 'L', price: 9000 }] },
  ];
  return [
    () => ({ ...fields, type: 'updateDish', body: random.pickElement(edits) }),
    () => ({ ...fields, type: 'mergeDishes', sourceName: source.name, body: { sourceId: source.id } }),
    () => buildMenuChange(date, { items: listDishItems(dish).map((item) => ({ ...item, id: randomUUID() })) }),
  ];
}

/** Returns a change to the catalog, or the addition of one of its dishes to the menu of `date`. */
export function buildRandomDishInput(random, phone, date) {
  const dishes = phone
    .getReplica()
    .dishes.listAll()
    .filter(({ status }) => status !== 'merged');
  const [name, category] = [random.pickElement(DISH_NAMES), random.pickElement(CATEGORIES)];
  const categoryEdits = [
    { renamed: { from: category, to: random.pickElement(CATEGORIES) } },
    { deletedName: category },
  ];

  const buildInput = random.pickElement([
    () => ({ type: 'createDish', body: { id: randomUUID(), name, category, price: 4000 } }),
    () => ({ type: 'updateCategories', body: random.pickElement(categoryEdits) }),
    ...listDishBuilders(random, dishes, date),
  ]);
  return buildInput();
}
