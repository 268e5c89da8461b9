import { getOrderingState } from '../menu/schedule';
import type { Menu, MenuItem } from '../menu/schemas';
import { calculateAvailableQty, isSoldOut } from '../menu/stock';
import type { Store } from '../store/schemas';
import type { LinkItem, LinkMenu } from './schemas';

export function buildOrderUrl(publicUrl: string, linkToken: string): string {
  return `${publicUrl}/order/${linkToken}`;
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
  return {
    storeName: store.name,
    isOpen: orderingState === 'open',
    orderingState,
    notice: isDraft ? null : menu.notice,
    isDeliveryEnabled: store.isDeliveryEnabled,
    defaultDeliveryFee: store.defaultDeliveryFee,
    minDeliverySubtotal: store.minDeliverySubtotal,
    freeDeliveryThreshold: store.freeDeliveryThreshold,
    items: isDraft ? [] : menu.items.map(toLinkItem),
    bundles: isDraft ? [] : menu.bundles,
  };
}
