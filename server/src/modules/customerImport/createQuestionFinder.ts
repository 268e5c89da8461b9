import { toComparisonKey, type ImportQuestion } from '@chanjang/core';
import { createIndex } from './createIndex';
import { getAddressKey, hasDifferentAddress, listNameKeys, type ImportRow } from './importRow';
import type { RowMatches } from './matchRows';
import type { StoredCustomer } from './snapshot';

const MAX_CANDIDATE_COUNT = 5;

export type Question = { code: ImportQuestion['code']; candidates: StoredCustomer[] };

function mayHaveBeenImported({ records, predatesImportRecords }: StoredCustomer): boolean {
  return records.length > 0 || predatesImportRecords;
}

function toQuestion(code: Question['code'], ...candidateLists: StoredCustomer[][]): Question | undefined {
  const candidates = new Set(candidateLists.flatMap((list) => list.slice(0, MAX_CANDIDATE_COUNT)));
  return candidates.size === 0 ? undefined : { code, candidates: [...candidates].slice(0, MAX_CANDIDATE_COUNT) };
}

/**
 * The returned function takes a row without a match, and returns a question if the row may describe a stored customer.
 * Creating a customer for such a row could credit one balance twice.
 */
export function createQuestionFinder(
  customers: StoredCustomer[],
  { customersByRow, listUnmatchedByName }: RowMatches,
): (row: ImportRow) => Question | undefined {
  const matchedCustomers = new Set(customersByRow.values());
  const absentCustomers = customers.filter(
    (customer) => customer.status === 'active' && mayHaveBeenImported(customer) && !matchedCustomers.has(customer),
  );
  const listByNameAndAddress = createIndex(customers, (customer) =>
    customer.address ? listNameKeys(customer).map((nameKey) => `${nameKey} ${getAddressKey(customer)}`) : [],
  );
  const listAbsentByAddress = createIndex(absentCustomers, (customer) =>
    customer.address ? [getAddressKey(customer)] : [],
  );
  const listAbsentByBalance = createIndex(absentCustomers, ({ phone, openingBalances, predatesImportRecords }) =>
    phone === null || predatesImportRecords ? openingBalances : [],
  );
  // The opening balance is all that remains of a customer whom release 1.0.0 imported and who was then deleted.
  const listRemovedByBalance = createIndex(customers, ({ status, predatesImportRecords, records, openingBalances }) =>
    status !== 'active' && predatesImportRecords && records.length === 0 ? openingBalances : [],
  );

  function findPhoneQuestion(row: ImportRow): Question | undefined {
    const importedCustomers = listUnmatchedByName(row).filter(
      (customer) =>
        mayHaveBeenImported(customer) &&
        (customer.openingBalances.includes(row.prepaidBalance) || !hasDifferentAddress(customer, row)),
    );
    const customersAtAddress = listByNameAndAddress(`${toComparisonKey(row.name)} ${getAddressKey(row)}`);
    return toQuestion('different_phone', customersAtAddress, importedCustomers);
  }

  function findNameQuestion(row: ImportRow): Question | undefined {
    const customersWithName = listUnmatchedByName(row);
    const renamedCustomers = row.address
      ? listAbsentByAddress(getAddressKey(row))
      : listAbsentByBalance(row.prepaidBalance);
    return (
      toQuestion(customersWithName.length > 1 ? 'ambiguous_name' : 'possible_duplicate', customersWithName) ??
      toQuestion('different_name', renamedCustomers)
    );
  }

  return (row) =>
    (row.phone ? findPhoneQuestion(row) : findNameQuestion(row)) ??
    toQuestion('deleted_customer', listRemovedByBalance(row.prepaidBalance).slice(0, 1));
}
