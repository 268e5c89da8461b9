import { normalizePhone } from '../customer/phone';
import { buildSearchPattern } from '../search/searchPattern';
import { normalizeCode, normalizeText } from '../validation/normalizeText';
import { getOrderRegion } from './orderFields';
import { calculatePaymentBalance } from './payment';
import type { Fulfilment, Order, OrderSource } from './schemas';

/** Fewer digits are an order number, which would also occur in many phone numbers. */
const MIN_PHONE_QUERY_LENGTH = 4;

/** A null field matches every order. */
export type OrderFilters = {
  query: string;
  fulfilment: Fulfilment | null;
  region: string | null;
  source: OrderSource | null;
  isUnpaidOnly: boolean;
};

export const EMPTY_ORDER_FILTERS: OrderFilters = {
  query: '',
  fulfilment: null,
  region: null,
  source: null,
  isUnpaidOnly: false,
};

type OrderPredicate = (order: Order) => boolean;

/** Matches "12", "#12", the start of a temporary number such as "P-7K", and its whole code such as "7KQ2M". */
function createNumberPredicate(query: string): OrderPredicate {
  const code = normalizeCode(query);
  const hasTemporaryPrefix = /^P./.test(code);
  return ({ number, temporaryNumber }) => {
    if (code === `${number}` || code === `#${number}` || temporaryNumber === `P-${code}`) return true;
    return hasTemporaryPrefix && Boolean(temporaryNumber?.startsWith(`P-${code.slice(1)}`));
  };
}

function createPhonePredicate(query: string): OrderPredicate {
  const digits = normalizePhone(query);
  return ({ customerPhone }) => digits.length >= MIN_PHONE_QUERY_LENGTH && Boolean(customerPhone?.includes(digits));
}

function createNamePredicate(query: string): OrderPredicate {
  const pattern = buildSearchPattern(query);
  return ({ customerName, submittedName }) => [customerName, submittedName].some((name) => name && pattern.test(name));
}

function searchOrders(orders: Order[], query: string): Order[] {
  if (query === '') return orders;
  const predicates = [createNumberPredicate(query), createPhonePredicate(query), createNamePredicate(query)];
  return orders.filter((order) => predicates.some((isMatch) => isMatch(order)));
}

/** Returns the orders that match every filter, in their original order. `regions` are those of the store. */
export function filterOrders(orders: Order[], filters: OrderFilters, regions: string[]): Order[] {
  const { query, fulfilment, region, source, isUnpaidOnly } = filters;
  return searchOrders(orders, normalizeText(query)).filter(
    (order) =>
      (fulfilment === null || order.fulfilment === fulfilment) &&
      (source === null || order.source === source) &&
      (region === null || getOrderRegion(order, regions) === region) &&
      (!isUnpaidOnly || calculatePaymentBalance(order).amountOutstanding > 0),
  );
}
