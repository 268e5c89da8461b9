import { z } from 'zod';
import type { LocalizedText } from '../locale/locale';
import { createTextSchema } from '../validation/fields';
import { LIMITS } from '../validation/limits';

const columnIndexSchema = z.int().min(0).max(LIMITS.importColumns);

/** The index of each column of a bank file that is read. */
export const bankColumnsSchema = z
  .object({
    date: columnIndexSchema,
    amount: columnIndexSchema,
    payer: columnIndexSchema,
    time: columnIndexSchema,
    withdrawal: columnIndexSchema,
    direction: columnIndexSchema,
    balance: columnIndexSchema,
    holder: columnIndexSchema,
  })
  .partial({ time: true, withdrawal: true, direction: true, balance: true, holder: true });
export type BankColumns = z.infer<typeof bankColumnsSchema>;
export type BankField = keyof BankColumns;

const bankTableSchema = z.object({
  headers: z.array(z.object({ index: z.int(), header: z.string(), example: z.string() })),
  columns: bankColumnsSchema.partial(),
});
/** What the owner needs to assign the columns of a file. */
export type BankTable = z.infer<typeof bankTableSchema>;

const DEPOSIT_ERROR_CODES = [
  'invalid_time',
  'invalid_amount',
  'reversed_deposit',
  'shifted_cells',
  'unread_sheet',
  'unknown_alert',
] as const;
export type DepositErrorCode = (typeof DEPOSIT_ERROR_CODES)[number];

export const DEPOSIT_ERROR_TEXTS: Record<DepositErrorCode, LocalizedText> = {
  invalid_time: {
    en: 'The date or time is not written like 2027-01-05 14:03',
    ko: '날짜나 시간이 2027-01-05 14:03 같은 형식이 아니에요',
  },
  invalid_amount: { en: 'The amount is not written like 32,000', ko: '금액이 32,000 같은 형식이 아니에요' },
  reversed_deposit: {
    en: 'The bank took a deposit back. Undo or ignore that deposit',
    ko: '은행에서 취소된 입금이에요. 해당 입금을 되돌리거나 제외해 주세요',
  },
  shifted_cells: { en: 'The row has more cells than the header', ko: '제목 행보다 칸이 많아요' },
  unread_sheet: {
    en: 'This sheet was not read. Save it as its own file',
    ko: '읽지 않은 시트예요. 별도 파일로 저장해 주세요',
  },
  unknown_alert: { en: 'This is not a deposit alert of a known bank', ko: '읽을 수 있는 입금 알림이 아니에요' },
};

const depositImportErrorSchema = z.object({
  code: z.enum(DEPOSIT_ERROR_CODES),
  rowNumber: z.int().nullable().describe('null for an alert or a sheet'),
  text: z.string().describe('The start of the text that was not read'),
  message: z.string(),
});
export type DepositImportError = z.infer<typeof depositImportErrorSchema>;

export const depositImportCountsSchema = z.object({
  createdCount: z.int(),
  duplicateCount: z.int(),
  ignoredCount: z.int().describe('The created deposits whose payer is always ignored'),
});
export type DepositImportCounts = z.infer<typeof depositImportCountsSchema>;

export const depositImportResultSchema = depositImportCountsSchema.extend({
  errorCount: z.int(),
  errors: z.array(depositImportErrorSchema).describe(`The first ${LIMITS.pageSize}`),
  assignedTable: bankTableSchema.optional().describe('Set when the owner has assigned the columns of the file'),
});
export type DepositImportResult = z.infer<typeof depositImportResultSchema>;

export const depositTextRequestSchema = z.object({ text: createTextSchema(LIMITS.pastedThreadLength).min(1) });
