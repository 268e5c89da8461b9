import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  appendToNote,
  buildCustomer,
  deduplicateAliases,
  findRegion,
  formatOtherPhone,
  LIMITS,
  toComparisonKey,
  type Customer,
  type ImportResult,
  type Store,
} from '@chanjang/core';
import { createCustomerMatcher } from './createCustomerMatcher';
import { iterateBatches } from './iterateBatches';
import type { ImportRow } from './parseRows';
import { RowRefusal, type RefusedRow } from './rowRefusal';

type StoredState = { store: Store; customers: Customer[]; customerIdsWithLedger: Set<string> };

export type PlannedChange = { rowNumber: number; customer: Customer; isNew: boolean; openingBalance: number };

export type ImportPlan = {
  changes: PlannedChange[];
  refusedRows: RefusedRow[];
  skippedBalances: ImportResult['skippedBalances'];
};

/** A new name replaces the stored one, which becomes an alias. A name that the customer already has changes nothing. */
function combineNames(customer: Customer, row: ImportRow): Pick<Customer, 'name' | 'aliases'> {
  const storedNames = [...customer.aliases, customer.name];
  const storedKeys = storedNames.map(toComparisonKey);
  const name = storedKeys.includes(toComparisonKey(row.name)) ? customer.name : row.name;
  const newAliases = row.aliases.filter((alias) => !storedKeys.includes(toComparisonKey(alias)));
  return { name, aliases: deduplicateAliases([...storedNames, ...newAliases], name) };
}

function selectRegion(customer: Customer, { region, address }: ImportRow, regions: string[]): string | null {
  if (region) return regions.find((name) => toComparisonKey(name) === toComparisonKey(region)) ?? region;
  return address === customer.address ? customer.region : (findRegion(address, regions) ?? customer.region);
}

function applyRow(customer: Customer, row: ImportRow, store: Store): Customer {
  const phone = customer.phone ?? row.phone;
  const otherPhoneLines = [row.phone, ...row.otherPhones].map((otherPhone) =>
    otherPhone && otherPhone !== phone ? formatOtherPhone(otherPhone, store.locale) : null,
  );
  const note = appendToNote(customer.note, [row.note, ...otherPhoneLines]);
  if (note && note.length > LIMITS.memoLength) throw new RowRefusal('combined_note_too_long');

  return {
    ...customer,
    ...combineNames(customer, row),
    phone,
    region: selectRegion(customer, row, store.regions),
    address: row.address ?? customer.address,
    note,
  };
}

/** Decides what each row does, without writing anything. */
export async function planImport(
  rows: ImportRow[],
  { store, customers, customerIdsWithLedger }: StoredState,
): Promise<ImportPlan> {
  const matcher = createCustomerMatcher(customers, rows);
  const plan: ImportPlan = { changes: [], refusedRows: [], skippedBalances: [] };

  function planRow(row: ImportRow): void {
    const { rowNumber, name, prepaidBalance } = row;
    const storedCustomer = matcher.findCustomer(row);
    const isNew = storedCustomer === undefined;
    const customer = applyRow(storedCustomer ?? buildCustomer({ id: randomUUID(), name }, store), row, store);
    matcher.recordRow(row, customer, isNew);

    const openingBalance = customerIdsWithLedger.has(customer.id) ? 0 : prepaidBalance;
    if (openingBalance !== prepaidBalance) {
      plan.skippedBalances.push({ rowNumber, name, amount: prepaidBalance, currentBalance: customer.prepaidBalance });
    }
    if (openingBalance > 0 || !isDeepStrictEqual(customer, storedCustomer)) {
      plan.changes.push({ rowNumber, customer, isNew, openingBalance });
    }
  }

  const rowsWithPhoneFirst = [...rows.filter((row) => row.phone), ...rows.filter((row) => !row.phone)];
  for await (const batch of iterateBatches(rowsWithPhoneFirst)) {
    for (const row of batch) {
      try {
        planRow(row);
      } catch (error) {
        if (!(error instanceof RowRefusal)) throw error;
        plan.refusedRows.push({ rowNumber: row.rowNumber, name: row.name, refusal: error });
      }
    }
  }
  return plan;
}
