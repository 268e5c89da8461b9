import {
  appendLineNote,
  buildDeliveryList,
  buildPackingList,
  formatBusinessDate,
  formatNumber,
  formatOrderNumber,
  formatPhone,
  formatWon,
  FULFILMENTS,
  sumLineQty,
  type DaySnapshot,
  type DeliveryStop,
  type Locale,
  type Order,
  type PackingItem,
  type Store,
} from '@chanjang/core';

import { resources } from '../../locales';
import type { Slip, SlipBlock } from './types';

type ListStore = Pick<Store, 'name' | 'locale' | 'regions'>;

/** Has no space before a quantity, so that word wrapping keeps it beside its item. */
function formatCompactLines({ lines }: Order): string {
  return lines.map((line) => appendLineNote(`${line.nameSnapshot}×${line.qty}`, line.note)).join(', ');
}

function buildHeader(title: string, date: string, store: ListStore): SlipBlock[] {
  return [
    { type: 'text', text: title, style: 'large', isCentered: true },
    { type: 'text', text: `${store.name} · ${formatBusinessDate(date, store.locale)}`, isCentered: true },
    { type: 'rule' },
  ];
}

/** Returns "Pickup 1 · Delivery 2", without a fulfilment whose quantity is 0. */
export function formatQtyByFulfilment({ qtyByFulfilment }: PackingItem, locale: Locale): string {
  const labels = resources[locale].common.fulfilment;
  return FULFILMENTS.filter((fulfilment) => qtyByFulfilment[fulfilment] > 0)
    .map((fulfilment) => `${labels[fulfilment]} ${formatNumber(qtyByFulfilment[fulfilment])}`)
    .join(' · ');
}

function buildPackingItem(item: PackingItem, locale: Locale): SlipBlock[] {
  const { name, saleTitle, qty } = item;
  return [
    { type: 'row', label: saleTitle ? `${name} (${saleTitle})` : name, value: formatNumber(qty), style: 'bold' },
    { type: 'text', text: `> ${formatQtyByFulfilment(item, locale)}` },
  ];
}

function buildPackingListSlip(day: DaySnapshot, store: ListStore): Slip {
  const { packing } = resources[store.locale].lists;
  const { items, orderCount } = buildPackingList(day);
  return [
    ...buildHeader(packing.title, day.date, store),
    ...items.flatMap((item) => buildPackingItem(item, store.locale)),
    { type: 'rule' },
    { type: 'row', label: packing.totalQty, value: formatNumber(sumLineQty(items)), style: 'bold' },
    { type: 'row', label: packing.orderCount, value: formatNumber(orderCount) },
  ];
}

function buildStop(stop: DeliveryStop, locale: Locale): SlipBlock[] {
  const { common, lists, slip } = resources[locale];
  const amountText = stop.amountToCollect > 0 ? formatWon(stop.amountToCollect, locale) : common.paymentStatus.paid;
  const blocks: SlipBlock[] = [{ type: 'text', text: stop.address, style: 'bold' }];

  if (stop.customerName) {
    blocks.push({ type: 'row', label: stop.customerName, value: formatPhone(stop.customerPhone ?? '') });
  }
  for (const order of stop.orders) {
    blocks.push({ type: 'text', text: `${formatOrderNumber(order)} ${formatCompactLines(order)}` });
    if (order.memo) blocks.push({ type: 'text', text: `${slip.memo}: ${order.memo}` });
  }
  blocks.push({ type: 'row', label: lists.delivery.toCollect, value: amountText, style: 'bold' }, { type: 'rule' });
  return blocks;
}

function buildDeliveryListSlip(day: DaySnapshot, store: ListStore): Slip {
  const { delivery } = resources[store.locale].lists;
  const { groups, stopCount, amountToCollect } = buildDeliveryList(day.orders, store.regions);
  return [
    ...buildHeader(delivery.title, day.date, store),
    ...groups.flatMap(({ region, stops }): SlipBlock[] => [
      { type: 'text', text: `[${region ?? delivery.noRegion}]`, style: 'large' },
      ...stops.flatMap((stop) => buildStop(stop, store.locale)),
    ]),
    { type: 'row', label: delivery.stopCount, value: formatNumber(stopCount) },
    { type: 'row', label: delivery.totalToCollect, value: formatWon(amountToCollect, store.locale), style: 'bold' },
  ];
}

export const LIST_TYPES = ['packingList', 'deliveryList'] as const;
export type ListType = (typeof LIST_TYPES)[number];

export function buildListSlip(type: ListType, day: DaySnapshot, store: ListStore): Slip {
  return type === 'packingList' ? buildPackingListSlip(day, store) : buildDeliveryListSlip(day, store);
}
