import { normalizePhone } from '../customer/phone';
import type { Customer } from '../customer/schemas';
import { buildSearchPattern } from '../search/searchPattern';
import { normalizeCode, normalizeText, toComparisonKey } from '../validation/normalizeText';
import { getOrderRegion } from './orderAddress';
import { calculatePaymentBalance } from './payment';
import type { Fulfilment, Order, OrderSource } from './schemas';

/** Fewer digits are an order number, which would also occur in many phone numbers and memos. */
const MIN_DIGIT_QUERY_LENGTH = 4;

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
type FindCustomer = (customerId: string | null) => Pick<Customer, 'aliases'> | undefined;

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
  return ({ customerPhone }) => digits.length >= MIN_DIGIT_QUERY_LENGTH && Boolean(customerPhone?.includes(digits));
}

/** Matches "16000" and "16,000원" to the total, the amount after prepaid, or what is still owed. */
function createAmountPredicate(query: string): OrderPredicate {
  const digits = normalizeCode(query).replace(/[,₩원]|WON/g, '');
  if (digits.length < MIN_DIGIT_QUERY_LENGTH) return () => false;
  return (order) =>
    [order.total, order.amountDue, calculatePaymentBalance(order).amountOutstanding].includes(Number(digits));
}

function createNamePredicate(query: string, findCustomer: FindCustomer): OrderPredicate {
  const pattern = buildSearchPattern(query);
  return ({ customerId, customerName, submittedName, payerName }) => {
    const aliases = findCustomer(customerId)?.aliases ?? [];
    return [customerName, submittedName, payerName, ...aliases].some((name) => name && pattern.test(name));
  };
}

/** Matches literally, because initials such as "ㄱㅁ" would occur in most memos. */
function createMemoPredicate(query: string): OrderPredicate {
  const key = toComparisonKey(query);
  if (/^\d+$/.test(key) && key.length < MIN_DIGIT_QUERY_LENGTH) return () => false;
  return ({ memo, lines }) =>
    [memo, ...lines.map((line) => line.note)].some((text) => text && toComparisonKey(text).includes(key));
}

function searchOrders(orders: Order[], query: string, findCustomer: FindCustomer): Order[] {
  if (query === '') return orders;
  const predicates = [
    createNumberPredicate(query),
    createPhonePredicate(query),
    createAmountPredicate(query),
    createNamePredicate(query, findCustomer),
    createMemoPredicate(query),
  ];
  return orders.filter((order) => predicates.some((isMatch) => isMatch(order)));
}

/** Returns the orders that match every filter, in their original order. */
export function filterOrders(orders: Order[], filters: OrderFilters, findCustomer: FindCustomer): Order[] {
  const { query, fulfilment, region, source, isUnpaidOnly } = filters;
  return searchOrders(orders, normalizeText(query), findCustomer).filter(
    (order) =>
      (fulfilment === null || order.fulfilment === fulfilment) &&
      (source === null || order.source === source) &&
      (region === null || getOrderRegion(order) === region) &&
      (!isUnpaidOnly || calculatePaymentBalance(order).amountOutstanding > 0),
  );
}
