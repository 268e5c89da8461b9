import { isSaleOnDate, toBusinessDate, type Sale } from '@chanjang/core';
import { type Href, router } from 'expo-router';

/** Returns a business date whose DaySnapshot includes `sale`, and `today` if it is one. */
export function getSaleDate(sale: Sale, today: string): string {
  return isSaleOnDate(sale, today) ? today : (sale.fulfilmentDate ?? toBusinessDate(sale.startsAt));
}

export function getSaleRoute(id: string): Href {
  return { pathname: '/sales/[id]', params: { id } };
}

export function openSale({ id }: Sale): void {
  router.navigate(getSaleRoute(id));
}

/** `date` comes from getSaleDate and only locates `sale`. The order's businessDate follows getOrderBusinessDate. */
export function openNewSaleOrder(sale: Sale, date: string): void {
  router.navigate({ pathname: '/orders/new', params: { date, menuId: sale.id } });
}
