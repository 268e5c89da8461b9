import {
  formatBusinessDate,
  formatDateTime,
  getClosingTime,
  toLinkMenu,
  type LinkItem,
  type LinkMenu,
  type Locale,
  type Menu,
  type Store,
} from '@chanjang/core';
import { PAGE_TEXTS } from './text/pageTexts';

/** The public part of a menu day or sale, with its dates and times formatted. */
export type MenuView = LinkMenu & {
  id: string;
  kind: Menu['kind'];
  title: string;
  storePhone: string | null;
  openingTime: string | null;
  closingTime: string | null;
  fulfilmentDate: string | null;
};

const SUMMARY_ITEM_COUNT = 5;

export function toMenuView(store: Store, menu: Menu, now: Date, locale: Locale): MenuView {
  const sale = menu.kind === 'sale' ? menu : null;
  const closesAt = getClosingTime(menu);
  return {
    ...toLinkMenu(store, menu, now),
    id: menu.id,
    kind: menu.kind,
    title:
      menu.kind === 'sale' ? menu.title : PAGE_TEXTS[locale].menu.getDayTitle(formatBusinessDate(menu.date, locale)),
    storePhone: store.phone,
    openingTime: sale ? formatDateTime(sale.startsAt, locale) : null,
    closingTime: closesAt ? formatDateTime(closesAt, locale) : null,
    fulfilmentDate: sale?.fulfilmentDate ? formatBusinessDate(sale.fulfilmentDate, locale) : null,
  };
}

/** Has no stock counts, because chat services cache a link preview. */
export function summarizeItems(items: LinkItem[]): string {
  const names = items.slice(0, SUMMARY_ITEM_COUNT).map((item) => item.name);
  return names.join(', ') + (items.length > names.length ? ' …' : '');
}
