import { toComparisonKey, type ImportAnswer } from '@chanjang/core';
import { createQuestionFinder, type Question } from './createQuestionFinder';
import { hasDifferentAddress, listNameKeys, type ImportRow } from './importRow';
import { matchRows } from './matchRows';
import type { StoredCustomer } from './snapshot';

export type RowAction =
  | { type: 'create' }
  | { type: 'keep'; customer: StoredCustomer }
  | { type: 'update'; customer: StoredCustomer; replacesPhone: boolean };

/** `action` is null for a question without an answer. */
export type ResolvedRow = { row: ImportRow; action: RowAction | null; question?: Question };

/** Without an ImportRecord, nothing shows whether the row or the stored value is the newer one. */
function mayRevertEdit(row: ImportRow, customer: StoredCustomer): boolean {
  if (!customer.predatesImportRecords || customer.records.length > 0) return false;
  const hasDifferentRegion =
    row.region !== null && customer.region !== null && toComparisonKey(row.region) !== toComparisonKey(customer.region);
  return (
    hasDifferentRegion ||
    hasDifferentAddress(row, customer) ||
    !listNameKeys(customer).includes(toComparisonKey(row.name))
  );
}

/** Decides for each row which customer it describes, or which question the owner must answer first. */
export function resolveRows(
  storeId: string,
  rows: ImportRow[],
  customers: StoredCustomer[],
  answers: ImportAnswer[],
): ResolvedRow[] {
  const matches = matchRows(storeId, rows, customers);
  const findQuestion = createQuestionFinder(customers, matches);
  const answersByRowNumber = new Map(answers.map((answer) => [answer.rowNumber, answer]));
  const customersWithRow = new Set(matches.customersByRow.values());

  function applyAnswer(row: ImportRow, question: Question, defaultAction: RowAction | null = null): ResolvedRow {
    const answer = answersByRowNumber.get(row.rowNumber);
    if (answer?.action === 'create') return { row, question, action: { type: 'create' } };
    const customer = question.candidates.find(({ id }) => id === answer?.customerId);
    if (!answer || !customer) return { row, question, action: defaultAction };

    // A customer with two rows keeps the phone numbers of both.
    const replacesPhone = !customersWithRow.has(customer);
    customersWithRow.add(customer);
    return { row, question, action: { type: answer.action, customer, replacesPhone } };
  }

  return rows.map((row) => {
    const customer = matches.customersByRow.get(row);
    if (!customer) {
      const question = findQuestion(row);
      return question ? applyAnswer(row, question) : { row, action: { type: 'create' } };
    }
    if (customer.status !== 'active') {
      return applyAnswer(row, { code: 'deleted_customer', candidates: [customer] }, { type: 'keep', customer });
    }
    // The row of a second phone number can describe a relative.
    if (row.phone && customer.otherPhones.includes(row.phone)) return { row, action: { type: 'keep', customer } };
    if (mayRevertEdit(row, customer)) return applyAnswer(row, { code: 'different_values', candidates: [customer] });
    return { row, action: { type: 'update', customer, replacesPhone: false } };
  });
}
