import type { Bundle } from './schemas';

export function findItemBundle(bundles: Bundle[], itemId: string): Bundle | undefined {
  return bundles.find((bundle) => bundle.menuItemIds.includes(itemId));
}

/** A bundle that is left without items is removed too. */
export function removeBundleItems(bundles: Bundle[], itemIds: string[]): Bundle[] {
  return bundles
    .map((bundle) => ({ ...bundle, menuItemIds: bundle.menuItemIds.filter((itemId) => !itemIds.includes(itemId)) }))
    .filter((bundle) => bundle.menuItemIds.length > 0);
}
