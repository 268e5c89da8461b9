import { createDish, setDishPhoto, updateDish } from '@chanjang/server/src/modules/catalog/changeCatalog';
import { listDishes } from '@chanjang/server/src/modules/dishes/queries';
import { encodePhoto } from '@chanjang/server/src/modules/photos/encodePhoto';
import { getStore } from '@chanjang/server/src/modules/stores/queries';
import type { MutationContext } from '@chanjang/server/src/modules/sync/executeMutation';
import { drawDishPhoto } from './drawDish';
import { SAMPLE_CATALOG } from './sampleCatalog';

/** Gives the dishes that the sample menus have created their labels and pictures, unless the shop has categories. */
export async function seedCatalog(initialContext: MutationContext): Promise<void> {
  const { transaction, store } = initialContext;
  if (store.dishCategories.length > 0) return;
  const dishIdsByName = new Map((await listDishes(transaction, store.id)).map(({ name, id }) => [name, id]));

  for (const [category, dishes] of Object.entries(SAMPLE_CATALOG)) {
    for (const [name, fields] of Object.entries(dishes)) {
      // Each dish can add a category to the store.
      const context = { ...initialContext, store: await getStore(transaction, store.id) };
      const dishId = dishIdsByName.get(name) ?? (await createDish(context, { name, price: fields.price ?? 0 }));
      await updateDish(context, dishId, { ...fields, category });
      await setDishPhoto(context, dishId, await encodePhoto(await drawDishPhoto(name)));
    }
  }
}
