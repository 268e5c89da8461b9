import { calculatePaymentBalance } from '../order/payment';
import type { Order } from '../order/schemas';
import { toComparisonKey } from '../validation/normalizeText';
import { listBags, type Bag } from './bags';

const PADDED_NUMBER_LENGTH = 10;

export type DeliveryStop = Bag & { address: string; amountToCollect: number };

export type DeliveryGroup = { requestedTime: string | null; region: string | null; stops: DeliveryStop[] };

export type DeliveryList = {
  groups: DeliveryGroup[];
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

function toStop(bag: Bag): DeliveryStop {
  const amountToCollect = bag.orders.reduce((sum, order) => sum + calculatePaymentBalance(order).amountOutstanding, 0);
  return { ...bag, address: bag.address ?? '', amountToCollect };
}

/** `stops` is in requestedTime order. */
function groupStops(stops: DeliveryStop[], regions: string[]): DeliveryGroup[] {
  const requestedTimes = new Set(stops.map((stop) => stop.requestedTime));
  const namedRegions = new Set([...regions, ...stops.flatMap((stop) => stop.region ?? [])]);

  return [...requestedTimes].flatMap((requestedTime) => {
    const stopsAtTime = sortByAddress(stops.filter((stop) => stop.requestedTime === requestedTime));
    return [...namedRegions, null]
      .map((region) => ({ requestedTime, region, stops: stopsAtTime.filter((stop) => stop.region === region) }))
      .filter((group) => group.stops.length > 0);
  });
}

/** Lists what is left to deliver by requestedTime, then in the order of `regions`, then by address. Null sorts last. */
export function buildDeliveryList(orders: Order[], regions: string[]): DeliveryList {
  const deliveryOrders = orders.filter((order) => order.fulfilment === 'delivery');
  const stops = listBags(deliveryOrders).map(toStop);

  return {
    groups: groupStops(stops, regions),
    stopCount: stops.length,
    amountToCollect: stops.reduce((sum, stop) => sum + stop.amountToCollect, 0),
    completedOrderCount: deliveryOrders.filter((order) => order.status === 'completed').length,
  };
}
