import { listPhones } from '../customer/phone';
import type { Customer } from '../customer/schemas';
import type { Order } from '../order/schemas';
import { appendToGroup } from '../paste/text/appendToGroup';
import { canBeTruncated, isPhoneEnding, isUnitNumber, listPayerKeys, splitPayerKey } from './payerNames';
import type { OrderLabel, PayableOrder } from './schemas';

const MIN_PARTIAL_NAME_LENGTH = 2;

/** A part of a name that more debtors share says nothing about the payer. */
const MAX_SIMILAR_DEBTOR_COUNT = 20;

export type OpenOrder = PayableOrder & Pick<Order, 'customerId' | 'payerName' | 'address' | 'createdAt'>;

/** A transfer that staff recorded by hand and that has no deposit yet. `order` is null for a top-up. */
export type RecordedTransfer = { customerId: string | null; order: OrderLabel | null; amount: number; at: string };

export type PayingCustomer = Pick<Customer, 'id' | 'name' | 'aliases' | 'phone' | 'otherPhones' | 'address'> & {
  /** The payers of this customer's confirmed deposits. */
  payerKeys: string[];
};

export type Receivables = { orders: OpenOrder[]; transfers: RecordedTransfer[]; customers: PayingCustomer[] };

/** A customer, or one order without a customer. `orders` is oldest first. */
export type Debtor = { customer: PayingCustomer | null; orders: OpenOrder[]; transfers: RecordedTransfer[] };

/** The payer's name is that of each of `identified`, and only resembles that of each of `similar`. */
export type PayerDebtors = { identified: Debtor[]; similar: Debtor[] };

function compareOrders(left: OrderLabel, right: OrderLabel): number {
  return left.businessDate.localeCompare(right.businessDate) || left.number - right.number;
}

export function groupByDebtor({ orders, transfers, customers }: Receivables): Debtor[] {
  const debtors = new Map<string | undefined, Debtor>(
    customers.map((customer) => [customer.id, { customer, orders: [], transfers: [] }]),
  );

  function getDebtor(customerId: string | null, order: OrderLabel | null): Debtor {
    const key = customerId ?? order?.orderId;
    const debtor = debtors.get(key) ?? { customer: null, orders: [], transfers: [] };
    debtors.set(key, debtor);
    return debtor;
  }

  for (const order of [...orders].sort(compareOrders)) getDebtor(order.customerId, order).orders.push(order);
  for (const transfer of transfers) getDebtor(transfer.customerId, transfer.order).transfers.push(transfer);
  return [...debtors.values()];
}

function listDebtorKeys({ customer, orders }: Debtor): string[] {
  const customerNames = customer ? [customer.name, ...customer.aliases, ...customer.payerKeys] : [];
  return listPayerKeys([...customerNames, ...orders.flatMap((order) => order.payerName ?? [])]);
}

function hasDigits({ customer, orders }: Debtor, digits: string): boolean {
  const addresses = [customer, ...orders].flatMap((owner) => owner?.address ?? []);
  return (
    listPhones(customer ?? {}).some((phone) => isPhoneEnding(digits, phone)) ||
    addresses.some((address) => isUnitNumber(digits, address))
  );
}

function listPrefixes(key: string): string[] {
  return Array.from({ length: key.length + 1 }, (_, length) => key.slice(0, length)).slice(MIN_PARTIAL_NAME_LENGTH);
}

function listSubstrings(key: string): string[] {
  return Array.from({ length: key.length }, (_, start) => listPrefixes(key.slice(start))).flat();
}

/** Returns a function whose cost does not depend on the number of debtors. */
export function createDebtorFinder(debtors: Debtor[]): (payerNames: (string | null)[]) => PayerDebtors {
  const debtorsByKey = new Map<string, Debtor[]>();
  const debtorsByPrefix = new Map<string, Debtor[]>();
  for (const debtor of debtors) {
    for (const key of listDebtorKeys(debtor)) {
      appendToGroup(debtorsByKey, key, debtor);
      for (const prefix of listPrefixes(key)) appendToGroup(debtorsByPrefix, prefix, debtor);
    }
  }
  const findByKey = (key: string): Debtor[] => debtorsByKey.get(key) ?? [];
  const findByPrefix = (prefix: string): Debtor[] => debtorsByPrefix.get(prefix) ?? [];

  function findIdentified(payerKey: string, isLongName: boolean): Debtor[] {
    const { nameKey, digits } = splitPayerKey(payerKey);
    const namedDebtors = findByKey(payerKey);
    // The whole name of one debtor can also be the truncated name of another.
    const debtorsByName = isLongName && namedDebtors.length > 0 ? findByPrefix(payerKey) : namedDebtors;
    return [...debtorsByName, ...findByKey(nameKey).filter((debtor) => hasDigits(debtor, digits))];
  }

  function findSimilar(payerKey: string): Debtor[] {
    const groups = [findByPrefix(payerKey), ...listSubstrings(payerKey).map(findByKey)];
    return groups.filter((group) => group.length <= MAX_SIMILAR_DEBTOR_COUNT).flat();
  }

  return (payerNames) => {
    const payerKeys = listPayerKeys(payerNames);
    const isLongName = payerNames.some(canBeTruncated);
    const identified = new Set(payerKeys.flatMap((payerKey) => findIdentified(payerKey, isLongName)));
    const similar = [...new Set(payerKeys.flatMap(findSimilar))].filter((debtor) => !identified.has(debtor));
    return { identified: [...identified], similar };
  };
}
