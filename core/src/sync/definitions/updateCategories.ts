import { findCategory } from '../../dish/catalog';
import { updateCategoriesRequestSchema, type UpdateCategoriesRequest } from '../../dish/requests';
import type { MutationDefinition } from '../mutationDefinition';

/** Names that the store lacks are ignored, and categories that `body` does not name remain. */
export const updateCategories: MutationDefinition<{ body: UpdateCategoriesRequest }> = {
  bodySchema: updateCategoriesRequestSchema,
  getRoute: () => ({ method: 'PATCH', path: '/dish-categories' }),
  listCreatedIds: () => [],
  listReferencedIds: () => [],

  applyMutation({ body: { renamed, deletedName, sortedNames = [] } }, { entities: { store, listDishes } }) {
    const otherNames = store.dishCategories.filter((name) => name !== renamed?.from && name !== deletedName);

    function getNewName(name: string | null): string | null {
      if (name === renamed?.from) return findCategory(otherNames, renamed.to) ?? renamed.to;
      return name === deletedName ? null : name;
    }

    const names = store.dishCategories.flatMap((name) => getNewName(name) ?? []);
    const dishCategories = [...new Set([...sortedNames.filter((name) => names.includes(name)), ...names])];
    const dishes = listDishes().flatMap((dish) => {
      const category = getNewName(dish.category);
      return category === dish.category ? [] : { ...dish, category };
    });
    return { stores: [{ ...store, dishCategories }], dishes };
  },
};
