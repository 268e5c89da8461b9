import { listPhones, toComparisonKey } from '@chanjang/core';
import { createIndex } from './createIndex';
import { getAddressKey, getRowKey, hasDifferentAddress, listNameKeys, type ImportRow } from './importRow';
import type { StoredCustomer } from './snapshot';

export type RowMatches = {
  customersByRow: Map<ImportRow, StoredCustomer>;
  /** Lists the active customers with the name of `row`, except those that a row with that name has matched. */
  listUnmatchedByName: (row: ImportRow) => StoredCustomer[];
};

function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** Matches each row that identifies one customer. Only a row of an earlier import can match a removed customer. */
export function matchRows(storeId: string, rows: ImportRow[], customers: StoredCustomer[]): RowMatches {
  const activeCustomers = customers.filter(({ status }) => status === 'active');
  const listByRowKey = createIndex(customers, ({ records }) => records.map(({ rowKey }) => rowKey));
  const listByPhone = createIndex(activeCustomers, listPhones);
  const listByImportedPhone = createIndex(activeCustomers, ({ records }) =>
    records.flatMap(({ values }) => values?.phone ?? []),
  );
  const listByName = createIndex(activeCustomers, listNameKeys);
  const listRowsByName = createIndex(rows, ({ name }) => [toComparisonKey(name)]);

  const customersByRow = new Map<ImportRow, StoredCustomer>();
  // A merged customer can have one row for each of its names.
  const matchedNameKeys = new Map<StoredCustomer, string[]>();

  function listUnmatchedByName(row: ImportRow): StoredCustomer[] {
    const nameKey = toComparisonKey(row.name);
    return listByName(nameKey).filter((customer) => !matchedNameKeys.get(customer)?.includes(nameKey));
  }

  /** Two different phone numbers do not match, whatever the name and address. */
  function listWithoutPhoneConflict(row: ImportRow): StoredCustomer[] {
    return listUnmatchedByName(row).filter(({ phone }) => phone === null || row.phone === null);
  }

  function findByRowKey(row: ImportRow): StoredCustomer | undefined {
    return listByRowKey(getRowKey(storeId, row))[0];
  }

  function findByPhone(row: ImportRow): StoredCustomer | undefined {
    // A family can share the second number of a row, so that one matches only together with the name.
    const hasName = (customer: StoredCustomer): boolean => listNameKeys(customer).includes(toComparisonKey(row.name));
    return listByPhone(row.phone)[0] ?? row.otherPhones.flatMap(listByPhone).find(hasName);
  }

  function findByImportedPhone(row: ImportRow): StoredCustomer | undefined {
    return listByImportedPhone(row.phone).find((customer) => !matchedNameKeys.has(customer));
  }

  function findByNameAndAddress(row: ImportRow): StoredCustomer | undefined {
    const candidates = listWithoutPhoneConflict(row).filter(
      (customer) => getAddressKey(customer) === getAddressKey(row),
    );
    return findOnlyItem(candidates) ?? findOnlyItem(candidates.filter(({ phone }) => phone === null));
  }

  function findByName(row: ImportRow): StoredCustomer | undefined {
    if (listRowsByName(toComparisonKey(row.name)).length > 1) return undefined;
    return findOnlyItem(
      listWithoutPhoneConflict(row).filter(
        (customer) => !hasDifferentAddress(customer, row) || (customer.phone === null && row.phone === null),
      ),
    );
  }

  // Each rule runs on all rows before the next, so a weak match never takes the customer of a stronger one.
  for (const findCustomer of [findByRowKey, findByPhone, findByImportedPhone, findByNameAndAddress, findByName]) {
    for (const row of rows) {
      const customer = customersByRow.has(row) ? undefined : findCustomer(row);
      if (!customer) continue;
      customersByRow.set(row, customer);
      matchedNameKeys.set(customer, [...(matchedNameKeys.get(customer) ?? []), toComparisonKey(row.name)]);
    }
  }
  return { customersByRow, listUnmatchedByName };
}
