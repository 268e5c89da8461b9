import type { Customer } from '@chanjang/core';
import type { StoreContext } from '../stores/storeTransaction';
import { insertCustomers, listCustomersByPhone, selectCustomers, updateCustomerRow } from './queries';

/** Returns the records with customerIds, the customers that those were merged into, and the owners of `phones`. */
export async function loadCustomers(
  context: StoreContext,
  customerIds: (string | null | undefined)[],
  phones: string[] = [],
): Promise<Customer[]> {
  const { transaction, store } = context;
  const phoneOwners = phones.length > 0 ? await listCustomersByPhone(transaction, store.id, phones) : [];
  const ids = customerIds.flatMap((id) => id ?? []);
  if (ids.length === 0) return phoneOwners;

  const records = await selectCustomers(transaction, store.id).where('id', 'in', ids).execute();
  const mergeTargetIds = records.map((record) => record.mergedIntoId);
  return [...records, ...(await loadCustomers(context, mergeTargetIds)), ...phoneOwners];
}

/** Updates each of changedCustomers that is among storedCustomers, and inserts the others. */
export async function saveCustomerProfiles(
  context: StoreContext,
  storedCustomers: Customer[],
  changedCustomers: Customer[],
): Promise<void> {
  for (const customer of changedCustomers) {
    if (storedCustomers.some(({ id }) => id === customer.id)) await updateCustomerRow(context, customer);
    else await insertCustomers(context, [customer]);
  }
}

/** Stores only `status`. The balance and statistics of changedCustomers follow from ledger entries and orders. */
export async function saveCustomerStatuses(
  context: StoreContext,
  storedCustomers: Customer[],
  changedCustomers: Customer[],
): Promise<void> {
  for (const { id, status } of changedCustomers) {
    const storedCustomer = storedCustomers.find((customer) => customer.id === id);
    if (storedCustomer && storedCustomer.status !== status) {
      await context.transaction.updateTable('customers').set({ status }).where('id', '=', id).execute();
    }
  }
}
