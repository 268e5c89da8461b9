import {
  appendLineNote,
  buildDeliveryList,
  buildPackingList,
  formatBusinessDate,
  formatFulfilment,
  formatNumber,
  formatOrderNumber,
  formatPhone,
  formatTimeOfDay,
  formatWon,
  FULFILMENTS,
  isBagReady,
  listBags,
  sumLineQty,
  type Bag,
  type DaySnapshot,
  type DeliveryGroup,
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

function buildOrderContents(order: Order, locale: Locale): SlipBlock[] {
  const blocks: SlipBlock[] = [{ type: 'text', text: `${formatOrderNumber(order)} ${formatCompactLines(order)}` }];
  if (order.memo) blocks.push({ type: 'text', text: `${resources[locale].slip.memo}: ${order.memo}` });
  return blocks;
}

function buildBag(bag: Bag, locale: Locale): SlipBlock[] {
  const name = bag.customerName ?? resources[locale].orders.unnamedCustomer;
  const checkbox = isBagReady(bag) ? '[V]' : '[ ]';
  return [
    { type: 'text', text: `${checkbox} ${name} · ${formatFulfilment(bag, locale)}`, style: 'bold' },
    ...bag.orders.flatMap((order) => buildOrderContents(order, locale)),
    { type: 'rule' },
  ];
}

function buildBagListSlip(day: DaySnapshot, store: ListStore): Slip {
  const labels = resources[store.locale].lists.bags;
  const bags = listBags(day.orders);
  return [
    ...buildHeader(labels.title, day.date, store),
    ...bags.flatMap((bag) => buildBag(bag, store.locale)),
    { type: 'row', label: labels.bagCount, value: formatNumber(bags.length), style: 'bold' },
  ];
}

/** Returns "5:30 PM 중동", or the region alone when requestedTime is null. */
export function formatDeliveryGroup({ requestedTime, region }: DeliveryGroup, locale: Locale): string {
  const regionLabel = region ?? resources[locale].lists.delivery.noRegion;
  return requestedTime === null ? regionLabel : `${formatTimeOfDay(requestedTime, locale)} ${regionLabel}`;
}

function buildStop(stop: DeliveryStop, locale: Locale): SlipBlock[] {
  const { common, lists } = resources[locale];
  const amountText = stop.amountToCollect > 0 ? formatWon(stop.amountToCollect, locale) : common.paymentStatus.paid;
  const blocks: SlipBlock[] = [{ type: 'text', text: stop.address, style: 'bold' }];

  if (stop.customerName) {
    blocks.push({ type: 'row', label: stop.customerName, value: formatPhone(stop.customerPhone ?? '') });
  }
  blocks.push(...stop.orders.flatMap((order) => buildOrderContents(order, locale)));
  blocks.push({ type: 'row', label: lists.delivery.toCollect, value: amountText, style: 'bold' }, { type: 'rule' });
  return blocks;
}

function buildDeliveryListSlip(day: DaySnapshot, store: ListStore): Slip {
  const { delivery } = resources[store.locale].lists;
  const { groups, stopCount, amountToCollect } = buildDeliveryList(day.orders, store.regions);
  return [
    ...buildHeader(delivery.title, day.date, store),
    ...groups.flatMap((group): SlipBlock[] => [
      { type: 'text', text: `[${formatDeliveryGroup(group, store.locale)}]`, style: 'large' },
      ...group.stops.flatMap((stop) => buildStop(stop, store.locale)),
    ]),
    { type: 'row', label: delivery.stopCount, value: formatNumber(stopCount) },
    { type: 'row', label: delivery.totalToCollect, value: formatWon(amountToCollect, store.locale), style: 'bold' },
  ];
}

export const LIST_TYPES = ['packingList', 'bagList', 'deliveryList'] as const;
export type ListType = (typeof LIST_TYPES)[number];

const SLIP_BUILDERS: Record<ListType, (day: DaySnapshot, store: ListStore) => Slip> = {
  packingList: buildPackingListSlip,
  bagList: buildBagListSlip,
  deliveryList: buildDeliveryListSlip,
};

export function buildListSlip(type: ListType, day: DaySnapshot, store: ListStore): Slip {
  return SLIP_BUILDERS[type](day, store);
}
