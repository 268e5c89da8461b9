import {
  formatBusinessDate,
  formatDateTime,
  getClosingTime,
  getOrderBusinessDate,
  listDeliveryRegions,
  listOfferedTimes,
  toLinkMenu,
  type Fulfilment,
  type LinkItem,
  type LinkMenu,
  type Locale,
  type Menu,
  type Store,
} from '@chanjang/core';
import type { PublicDish, PublicStore } from '../modules/links/queries';
import type { ChangedOrder } from './orderForm/displayedMenu';
import { PAGE_TEXTS } from './text/pageTexts';

export type ItemView = LinkItem & { sizeLabel?: string | null; dish?: PublicDish };

/** The public part of a menu day or sale, with its schedule formatted. */
export type MenuView = Omit<LinkMenu, 'items' | 'storeName'> & {
  id: string;
  kind: Menu['kind'];
  title: string;
  store: PublicStore;
  items: ItemView[];
  categories: string[];
  openingTime: string | null;
  closingTime: string | null;
  fulfilmentDate: string | null;
  /** As HH:mm. */
  offeredTimes: Record<Fulfilment, string[]>;
  /** Empty unless delivery is restricted. */
  deliveryRegions: string[];
  /** Set when the form changes an order instead of placing one. */
  changedOrder?: ChangedOrder;
};

type MenuSource = { store: Store; menu: Menu; dishes: PublicDish[] };

const SUMMARY_ITEM_COUNT = 5;

export function toMenuView({ store, menu, dishes }: MenuSource, now: Date, locale: Locale): MenuView {
  const sale = menu.kind === 'sale' ? menu : null;
  const closesAt = getClosingTime(menu);
  const businessDate = getOrderBusinessDate(menu, now);
  const linkMenu = toLinkMenu(store, menu, now);
  const dishesById = new Map<string | null, PublicDish>(dishes.map((dish) => [dish.id, dish]));
  const detailsByItemId = new Map(
    menu.items.map(({ id, dishId, sizeLabel }) => [id, { sizeLabel, dish: dishesById.get(dishId) }]),
  );
  return {
    ...linkMenu,
    id: menu.id,
    kind: menu.kind,
    title:
      menu.kind === 'sale' ? menu.title : PAGE_TEXTS[locale].menu.getDayTitle(formatBusinessDate(menu.date, locale)),
    store,
    items: linkMenu.items.map((item) => ({ ...item, ...detailsByItemId.get(item.id) })),
    categories: store.dishCategories,
    openingTime: sale ? formatDateTime(sale.startsAt, locale) : null,
    closingTime: closesAt ? formatDateTime(closesAt, locale) : null,
    fulfilmentDate: sale?.fulfilmentDate ? formatBusinessDate(sale.fulfilmentDate, locale) : null,
    offeredTimes: {
      pickup: listOfferedTimes(store, { fulfilment: 'pickup', businessDate }, now),
      delivery: listOfferedTimes(store, { fulfilment: 'delivery', businessDate }, now),
    },
    deliveryRegions: listDeliveryRegions(store),
  };
}

/** Has no stock counts, because chat services cache a link preview. */
export function summarizeItems(items: LinkItem[]): string {
  const names = items.slice(0, SUMMARY_ITEM_COUNT).map((item) => item.name);
  return names.join(', ') + (items.length > names.length ? ' …' : '');
}

/** Returns the photo of the first item that has one and can be ordered. */
export function findPhotoId(items: ItemView[]): string | null {
  return items.find((item) => item.dish?.photoId && !item.soldOut)?.dish?.photoId ?? null;
}
