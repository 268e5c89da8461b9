import {
  LIMITS,
  type ImportAnswer,
  type ImportCounts,
  type ImportedRow,
  type ImportQuestion,
  type ImportResult,
  type Locale,
} from '@chanjang/core';
import { describeLayout, type Column } from './assignColumns';
import type { Question } from './createQuestionFinder';
import type { ParsedRows } from './parseRows';
import type { ImportPlan, PlannedChange } from './planImport';
import type { ResolvedRow, RowAction } from './resolveRows';
import { RowRejection } from './rowRejection';

export type ParsedFile = ParsedRows & { columns: Column[]; ignoredSheets: string[] };

export function countChanges({ changes, unchangedCount }: ImportPlan): ImportCounts {
  const createdCount = changes.filter(({ fieldChanges }) => fieldChanges === null).length;
  return {
    createdCount,
    updatedCount: changes.length - createdCount,
    unchangedCount,
    openingBalanceTotal: changes.reduce((sum, change) => sum + change.openingBalance, 0),
  };
}

function toImportedRow({ rowNumber, customer: { name, phone, address }, openingBalance }: PlannedChange): ImportedRow {
  return { rowNumber, name, phone, address, openingBalance };
}

function toAnswer(rowNumber: number, action: RowAction): ImportAnswer {
  if (action.type === 'create') return { rowNumber, action: action.type };
  return { rowNumber, action: action.type, customerId: action.customer.id };
}

function toImportQuestion(
  { row, action }: ResolvedRow,
  { code, candidates }: Question,
  locale: Locale,
): ImportQuestion {
  return {
    rowNumber: row.rowNumber,
    name: row.name,
    phone: row.phone,
    address: row.address,
    openingBalance: row.prepaidBalance,
    code,
    message: new RowRejection(code).text[locale],
    candidates: candidates.map(({ id, name, phone, address }) => ({ id, name, phone, address })),
    answer: action && toAnswer(row.rowNumber, action),
  };
}

export function buildReport(file: ParsedFile, rows: ResolvedRow[], plan: ImportPlan, locale: Locale): ImportResult {
  return {
    ...countChanges(plan),
    ...describeLayout(file.columns),
    createdRows: plan.changes
      .flatMap((change) => (change.fieldChanges ? [] : toImportedRow(change)))
      .slice(0, LIMITS.pageSize),
    updatedRows: plan.changes
      .flatMap((change) => (change.fieldChanges ? { ...toImportedRow(change), changes: change.fieldChanges } : []))
      .slice(0, LIMITS.pageSize),
    questions: rows
      .flatMap((row) => (row.question ? toImportQuestion(row, row.question, locale) : []))
      .slice(0, LIMITS.pageSize),
    errors: [...file.rejectedRows, ...plan.rejectedRows]
      .sort((left, right) => left.rowNumber - right.rowNumber)
      .map(({ rowNumber, name, rejection }) => ({
        rowNumber,
        name,
        code: rejection.code,
        message: rejection.text[locale],
      })),
    skippedBalances: plan.skippedBalances,
    recognizedColumns: file.columns.flatMap(({ header, field }) => (field ? { header, field } : [])),
    ignoredColumns: file.columns.flatMap(({ header, field }) => (field || !header ? [] : header)),
    ignoredSheets: file.ignoredSheets,
  };
}
