import { listOtherPhones, toComparisonKey, type Customer } from '@chanjang/core';
import type { ImportRow } from './parseRows';
import { RowRefusal } from './rowRefusal';

type CustomerMatcher = {
  /** Returns undefined for a new customer. Refuses a row that is ambiguous or repeats an earlier row. */
  findCustomer: (row: ImportRow) => Customer | undefined;
  /** Records that `row` was imported as `customer`. */
  recordRow: (row: ImportRow, customer: Customer, isNew: boolean) => void;
};

/** The customers who have one name or alias. */
type Namesakes = { customers: Customer[]; customersByAddress: Map<string, Customer[]> };

function listNameKeys({ name, aliases }: Customer): string[] {
  return [name, ...aliases].map(toComparisonKey);
}

function getAddressKey({ address }: { address: string | null }): string {
  return toComparisonKey(address ?? '');
}

function hasDifferentAddress(left: { address: string | null }, right: { address: string | null }): boolean {
  return left.address !== null && right.address !== null && getAddressKey(left) !== getAddressKey(right);
}

function countRowsByName(rows: ImportRow[]): Map<string, number> {
  const rowCounts = new Map<string, number>();
  for (const nameKey of rows.map((row) => toComparisonKey(row.name))) {
    rowCounts.set(nameKey, (rowCounts.get(nameKey) ?? 0) + 1);
  }
  return rowCounts;
}

/** Matches by phone number, and otherwise by name and address. Pass the rows that have a phone number first. */
export function createCustomerMatcher(storedCustomers: Customer[], rows: ImportRow[]): CustomerMatcher {
  const rowCountsByName = countRowsByName(rows);
  const customersByPhone = new Map<string, Customer>();
  const customersByOtherPhone = new Map<string, Customer>();
  const namesakesWithPhone = new Map<string, Namesakes>();
  const namesakesWithoutPhone = new Map<string, Namesakes>();
  const rowsByCustomerId = new Map<string, ImportRow>();

  function indexCustomer(customer: Customer): void {
    if (customer.phone) customersByPhone.set(customer.phone, customer);
    for (const phone of listOtherPhones(customer.note)) customersByOtherPhone.set(phone, customer);

    const namesakesByName = customer.phone ? namesakesWithPhone : namesakesWithoutPhone;
    const addressKey = getAddressKey(customer);
    for (const nameKey of listNameKeys(customer)) {
      const namesakes: Namesakes = namesakesByName.get(nameKey) ?? { customers: [], customersByAddress: new Map() };
      const customersAtAddress = namesakes.customersByAddress.get(addressKey) ?? [];
      customersAtAddress.push(customer);
      namesakes.customers.push(customer);
      namesakes.customersByAddress.set(addressKey, customersAtAddress);
      namesakesByName.set(nameKey, namesakes);
    }
  }

  function findByPhone(row: ImportRow, phone: string): Customer | undefined {
    const phoneOwner = customersByPhone.get(phone);
    if (phoneOwner) return phoneOwner;

    // A family can share a second number, so that one matches only together with the name.
    const nameKey = toComparisonKey(row.name);
    const otherOwners = [
      customersByOtherPhone.get(phone),
      ...row.otherPhones.map((other) => customersByPhone.get(other)),
    ];
    const otherOwner = otherOwners.find((customer) => customer && listNameKeys(customer).includes(nameKey));
    if (otherOwner) return otherOwner;

    // The row supplies the phone number of the one customer who is known by this name alone.
    const namesakes = namesakesWithoutPhone.get(nameKey)?.customers ?? [];
    const isUnique = namesakes.length === 1 && rowCountsByName.get(nameKey) === 1;
    return isUnique ? namesakes.find((customer) => !hasDifferentAddress(customer, row)) : undefined;
  }

  function findByName(row: ImportRow): Customer | undefined {
    const nameKey = toComparisonKey(row.name);
    const groups = [namesakesWithoutPhone.get(nameKey), namesakesWithPhone.get(nameKey)];
    const sameAddressLists = groups.map((group) => group?.customersByAddress.get(getAddressKey(row)));
    const unknownAddressLists = groups.map((group) =>
      row.address === null ? group?.customers : group?.customersByAddress.get(''),
    );
    const changedAddressList = rowCountsByName.get(nameKey) === 1 ? namesakesWithoutPhone.get(nameKey)?.customers : [];

    const candidates = [...sameAddressLists, ...unknownAddressLists, changedAddressList].find((list) => list?.length);
    if (candidates && candidates.length > 1) throw new RowRefusal('ambiguous_name');

    // This is another person or an earlier address. Creating a customer could credit one balance twice.
    const [namesake] = namesakesWithPhone.get(nameKey)?.customers ?? [];
    const hasOwnRow = namesake && toComparisonKey(rowsByCustomerId.get(namesake.id)?.name ?? '') === nameKey;
    if (!candidates && namesake?.address && !hasOwnRow) {
      throw new RowRefusal('possible_duplicate', { value: namesake.address });
    }
    return candidates?.find((customer) => {
      const earlierRow = rowsByCustomerId.get(customer.id);
      return !earlierRow || !hasDifferentAddress(earlierRow, row);
    });
  }

  storedCustomers.forEach(indexCustomer);

  return {
    findCustomer(row) {
      const customer = row.phone ? findByPhone(row, row.phone) : findByName(row);
      const earlierRow = customer && rowsByCustomerId.get(customer.id);
      if (!earlierRow) return customer;
      throw new RowRefusal(row.phone ? 'duplicate_phone' : 'duplicate_name', { rowNumber: earlierRow.rowNumber });
    },
    recordRow(row, customer, isNew) {
      rowsByCustomerId.set(customer.id, row);
      if (isNew) indexCustomer(customer);
    },
  };
}
