import { getOrderCustomerName } from '../order/orderFields';
import { calculatePaymentBalance } from '../order/payment';
import type { Order } from '../order/schemas';
import { isFinalStatus } from '../order/status';
import { toComparisonKey } from '../validation/normalizeText';

const PADDED_NUMBER_LENGTH = 10;

/** The undelivered orders of one customer under one name at one address. Several people can share a phone number. */
export type DeliveryStop = {
  key: string;
  region: string | null;
  address: string;
  customerName: string | null;
  customerPhone: string | null;
  orders: Order[];
  amountToCollect: number;
};

export type DeliveryList = {
  groups: { region: string | null; stops: DeliveryStop[] }[];
  stopCount: number;
  amountToCollect: number;
  completedOrderCount: number;
};

/** Pads numbers, so that 902 sorts before 1001, and drops a leading "city region", which only some customers type. */
function toAddressSortKey({ address, region }: DeliveryStop): string {
  const words = address.normalize('NFKC').split(/\s+/);
  const prefixLength = words.findIndex((word) => word === region) + 1;
  const isPrefix = !/\d/.test(words.slice(0, Math.max(prefixLength - 1, 0)).join(''));
  const text = words.slice(isPrefix ? prefixLength : 0).join(' ');
  return toComparisonKey(text.replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0')));
}

function sortByAddress(stops: DeliveryStop[]): DeliveryStop[] {
  return stops
    .map((stop) => ({ stop, sortKey: toAddressSortKey(stop) }))
    .sort((left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey))
    .map(({ stop }) => stop);
}

function groupIntoStops(orders: Order[]): DeliveryStop[] {
  const stopsByKey = new Map<string, DeliveryStop>();
  for (const order of orders) {
    const address = order.address ?? '';
    const customerName = getOrderCustomerName(order);
    const key = toComparisonKey([order.customerId ?? order.id, customerName, address].join('/'));
    const stop = stopsByKey.get(key) ?? {
      key,
      region: order.region,
      address,
      customerName,
      customerPhone: order.customerPhone,
      orders: [],
      amountToCollect: 0,
    };
    stop.orders.push(order);
    stop.amountToCollect += calculatePaymentBalance(order).amountOutstanding;
    stopsByKey.set(key, stop);
  }
  return [...stopsByKey.values()];
}

/** Lists what is left to deliver, in the order of `regions` and then by address. Stops without a region come last. */
export function buildDeliveryList(orders: Order[], regions: string[]): DeliveryList {
  const deliveryOrders = orders.filter((order) => order.fulfilment === 'delivery');
  const openOrders = deliveryOrders.filter((order) => !isFinalStatus(order.status));
  const stops = sortByAddress(groupIntoStops(openOrders));
  const namedRegions = new Set([...regions, ...stops.flatMap((stop) => stop.region ?? [])]);

  return {
    groups: [...namedRegions, null]
      .map((region) => ({ region, stops: stops.filter((stop) => stop.region === region) }))
      .filter((group) => group.stops.length > 0),
    stopCount: stops.length,
    amountToCollect: stops.reduce((sum, stop) => sum + stop.amountToCollect, 0),
    completedOrderCount: deliveryOrders.filter((order) => order.status === 'completed').length,
  };
}
