import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  buildCustomer,
  LIMITS,
  listPhones,
  type Customer,
  type ImportFieldChange,
  type ImportResult,
  type Store,
} from '@chanjang/core';
import { applyRow, omitFilledFields, omitImportedValues } from './applyRow';
import { getRowKey, type ImportRecord, type ImportRow, type RowValues } from './importRow';
import { listFieldChanges } from './listFieldChanges';
import type { ResolvedRow, RowAction } from './resolveRows';
import { RowRejection, type RejectedRow } from './rowRejection';
import type { StoredCustomer } from './snapshot';

/** fieldChanges is null for a new customer. */
export type PlannedChange = {
  rowNumber: number;
  customer: Customer;
  fieldChanges: ImportFieldChange[] | null;
  openingBalance: number;
};

export type ImportPlan = {
  changes: PlannedChange[];
  unchangedCount: number;
  records: ImportRecord[];
  rejectedRows: RejectedRow[];
  skippedBalances: ImportResult['skippedBalances'];
};

/** Returns the values last imported under rowKey or, for a new key, all that were imported for `customer`. */
function listImportedValues({ records }: StoredCustomer, rowKey: string): RowValues[] {
  const rowRecords = records.filter((record) => record.rowKey === rowKey);
  return (rowRecords.length > 0 ? rowRecords : records).flatMap(({ values }) => values ?? []);
}

/** Computes the writes of each row, without writing anything. */
export function planImport(resolvedRows: ResolvedRow[], store: Store, storedCustomers: StoredCustomer[]): ImportPlan {
  const plan: ImportPlan = { changes: [], unchangedCount: 0, records: [], rejectedRows: [], skippedBalances: [] };
  const storedPhones = new Set(storedCustomers.flatMap(listPhones));
  const assignedPhones = new Set([...storedPhones, ...resolvedRows.flatMap(({ row }) => row.phone ?? [])]);
  // Several rows can describe one customer, and each continues from the result of the last.
  const plannedCustomersById = new Map<string, Customer>();

  function applyAction(row: ImportRow, action: RowAction): Customer {
    if (action.type === 'create') {
      if (row.phone && storedPhones.has(row.phone)) throw new RowRejection('phone_in_use');
      return applyRow(buildCustomer({ id: randomUUID(), name: row.name }, store), row, store, assignedPhones);
    }
    const customer = plannedCustomersById.get(action.customer.id) ?? action.customer;
    const edit = omitImportedValues(row, listImportedValues(action.customer, getRowKey(store.id, row)));
    if (action.type === 'keep') return applyRow(customer, omitFilledFields(edit, customer), store, assignedPhones);
    const phone = (action.replacesPhone && row.phone) || customer.phone;
    return applyRow({ ...customer, phone }, edit, store, assignedPhones);
  }

  function planRow(row: ImportRow, action: RowAction): void {
    const { rowNumber, prepaidBalance, ...values } = row;
    const stored = action.type === 'create' ? null : action.customer;
    if (stored && stored.status !== 'active') {
      plan.records.push({ rowKey: getRowKey(store.id, row), customerId: stored.id, values: null });
      plan.unchangedCount += 1;
      return;
    }

    const previous = stored && (plannedCustomersById.get(stored.id) ?? stored);
    const isRecorded = stored?.records.some((record) => isDeepStrictEqual(record.values, values));
    const customer = previous && isRecorded ? previous : applyAction(row, action);
    const isNoteTooLong = customer.note !== previous?.note && (customer.note ?? '').length > LIMITS.memoLength;
    if (isNoteTooLong) throw new RowRejection('combined_note_too_long');
    for (const phone of customer.otherPhones) assignedPhones.add(phone);
    if (!isRecorded) plan.records.push({ rowKey: getRowKey(store.id, row), customerId: customer.id, values });

    const currentBalance = customer.prepaidBalance;
    const openingBalance = stored?.hasLedger || currentBalance > 0 ? 0 : prepaidBalance;
    if (openingBalance !== prepaidBalance) {
      plan.skippedBalances.push({ rowNumber, name: row.name, amount: prepaidBalance, currentBalance });
    }

    const fieldChanges = previous && listFieldChanges(previous, customer);
    if (fieldChanges?.length === 0 && openingBalance === 0) {
      plan.unchangedCount += 1;
    } else {
      plan.changes.push({ rowNumber, customer, fieldChanges, openingBalance });
      plannedCustomersById.set(customer.id, { ...customer, prepaidBalance: currentBalance + openingBalance });
    }
  }

  for (const { row, action, question } of resolvedRows) {
    try {
      if (action) planRow(row, action);
      else if (question) throw new RowRejection(question.code);
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      plan.rejectedRows.push({ rowNumber: row.rowNumber, name: row.name, rejection: error });
    }
  }
  return plan;
}
