import type { Customer, Store } from '@chanjang/core';
import type { ImportRecord } from './importRow';
import { parseJsonBatches, type JsonBatches } from '../files/jsonBatches';

/** The data of a store from which an import is planned. */
export type Snapshot = {
  store: Store;
  revision: number;
  customers: JsonBatches;
  ledgers: JsonBatches;
  records: JsonBatches;
};

/** A customer with its import history, which includes that of the records that were merged into it. */
export type StoredCustomer = Customer & {
  /** Release 1.0.0 created the customer, and stored no ImportRecord if it did so by an import. */
  predatesImportRecords: boolean;
  hasLedger: boolean;
  openingBalances: number[];
  records: ImportRecord[];
};

type CustomerRow = Customer & Pick<StoredCustomer, 'predatesImportRecords'>;
type LedgerRow = { customerId: string; openingBalance: number | null };

/** Returns the active and the removed customers. */
export function listStoredCustomers(snapshot: Snapshot): StoredCustomer[] {
  const rows = parseJsonBatches<CustomerRow>(snapshot.customers);
  const customers = rows
    .filter(({ status }) => status !== 'merged')
    .map<StoredCustomer>((row) => Object.assign(row, { hasLedger: false, openingBalances: [], records: [] }));
  const customersById = new Map<string, StoredCustomer | undefined>(customers.map((row) => [row.id, row]));
  for (const { id, mergedIntoId } of rows) if (mergedIntoId) customersById.set(id, customersById.get(mergedIntoId));

  for (const { customerId, openingBalance } of parseJsonBatches<LedgerRow>(snapshot.ledgers)) {
    const customer = customersById.get(customerId);
    if (customer) customer.hasLedger = true;
    if (openingBalance) customer?.openingBalances.push(openingBalance);
  }
  for (const record of parseJsonBatches<ImportRecord>(snapshot.records)) {
    customersById.get(record.customerId)?.records.push(record);
  }
  return customers;
}
