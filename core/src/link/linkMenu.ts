import { removeBundleItems } from '../menu/bundles';
import { getOrderingState } from '../menu/schedule';
import type { Menu, MenuItem } from '../menu/schemas';
import { calculateAvailableQty, isSoldOut } from '../menu/stock';
import type { Store } from '../store/schemas';
import type { LinkItem, LinkMenu } from './schemas';

export function buildOrderUrl(publicUrl: string, linkToken: string): string {
  return `${publicUrl}/order/${linkToken}`;
}

export function buildConfirmationPath(orderId: string): string {
  return `/confirmation/${orderId}`;
}

/** Returns `menu` as its link offers it. */
function omitHiddenItems(menu: Menu): Menu {
  const hiddenItemIds = menu.items.filter((item) => item.hiddenReason).map((item) => item.id);
  if (hiddenItemIds.length === 0) return menu;
  const items = menu.items.filter((item) => !item.hiddenReason);
  return { ...menu, items, bundles: removeBundleItems(menu.bundles, hiddenItemIds) };
}

function toLinkItem(item: MenuItem): LinkItem {
  const { id, name, description, price, salePrice } = item;
  const remainingQty = item.closingQty === null ? null : calculateAvailableQty(item);
  return { id, name, description, price, salePrice, remainingQty, soldOut: isSoldOut(item) };
}

/** The contents of a draft are not public. */
export function toLinkMenu(store: Store, menu: Menu, now: Date): LinkMenu {
  const orderingState = getOrderingState(menu, now);
  const isDraft = orderingState === 'draft';
  const { items, bundles } = omitHiddenItems(menu);
  return {
    storeName: store.name,
    isOpen: orderingState === 'open',
    orderingState,
    notice: isDraft ? null : menu.notice,
    isDeliveryEnabled: store.isDeliveryEnabled,
    defaultDeliveryFee: store.defaultDeliveryFee,
    minDeliverySubtotal: store.minDeliverySubtotal,
    freeDeliveryThreshold: store.freeDeliveryThreshold,
    items: isDraft ? [] : items.map(toLinkItem),
    bundles: isDraft ? [] : bundles,
  };
}
