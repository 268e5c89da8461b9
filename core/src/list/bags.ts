import { getOrderCustomerName } from '../order/orderFields';
import type { Fulfilment, Order } from '../order/schemas';
import { compareRequestedTimes } from '../order/sortOrders';
import { isFinalStatus } from '../order/status';
import { toComparisonKey } from '../validation/normalizeText';

/** The open orders that one person receives together. */
export type Bag = {
  key: string;
  customerName: string | null;
  customerPhone: string | null;
  fulfilment: Fulfilment;
  /** Null for pickup. */
  address: string | null;
  region: string | null;
  requestedTime: string | null;
  orders: Order[];
};

function getDeliveryAddress({ fulfilment, address }: Order): string | null {
  return fulfilment === 'delivery' ? address : null;
}

/** Includes the name, because several people can share a phone number and so a customerId. */
function getRecipientKey(order: Order): string {
  const fields = [
    order.customerId ?? order.id,
    getOrderCustomerName(order),
    order.fulfilment,
    getDeliveryAddress(order),
  ];
  return toComparisonKey(fields.join('/'));
}

function createBag(order: Order): Bag {
  const { id, customerPhone, fulfilment, region, requestedTime } = order;
  return {
    key: id,
    customerName: getOrderCustomerName(order),
    customerPhone,
    fulfilment,
    address: getDeliveryAddress(order),
    region,
    requestedTime,
    orders: [order],
  };
}

/**
 * Groups the open `orders` by recipient and requestedTime, earliest first. An order without a requestedTime joins the
 * recipient's earliest bag.
 */
export function listBags(orders: Order[]): Bag[] {
  const openOrders = orders.filter((order) => !isFinalStatus(order.status)).sort(compareRequestedTimes);
  const bags: Bag[] = [];
  const bagsByRecipient = new Map<string, Bag[]>();

  for (const order of openOrders) {
    const recipientKey = getRecipientKey(order);
    const recipientBags = bagsByRecipient.get(recipientKey) ?? [];
    const existingBag = recipientBags.find(
      ({ requestedTime }) => order.requestedTime === null || order.requestedTime === requestedTime,
    );
    if (existingBag) {
      existingBag.orders.push(order);
    } else {
      const bag = createBag(order);
      bags.push(bag);
      bagsByRecipient.set(recipientKey, [...recipientBags, bag]);
    }
  }
  return bags;
}

export function isBagReady({ orders }: Bag): boolean {
  return orders.every((order) => order.status === 'ready');
}
