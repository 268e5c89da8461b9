import type { Bundle } from './schemas';

/** A bundle that is left without items is removed too. */
export function removeBundleItems(bundles: Bundle[], itemIds: string[]): Bundle[] {
  return bundles
    .map((bundle) => ({ ...bundle, menuItemIds: bundle.menuItemIds.filter((itemId) => !itemIds.includes(itemId)) }))
    .filter((bundle) => bundle.menuItemIds.length > 0);
}
