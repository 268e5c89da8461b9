import { z } from 'zod';

export const IMPORT_FIELDS = ['name', 'phone', 'region', 'address', 'aliases', 'note', 'prepaidBalance'] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

const rowNumberSchema = z.int().describe('As a spreadsheet shows it: from 1, with title rows and empty rows counted');

const importedRowSchema = z.object({
  rowNumber: rowNumberSchema,
  name: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  openingBalance: z.int(),
});
export type ImportedRow = z.infer<typeof importedRowSchema>;

export const importResultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int().describe('Rows that match a customer and change nothing'),
  openingBalanceTotal: z.int(),
  createdRows: z.array(importedRowSchema).describe('At most the first 500'),
  updatedRows: z.array(importedRowSchema).describe('At most the first 500'),
  errors: z.array(z.object({ rowNumber: rowNumberSchema, name: z.string(), code: z.string(), message: z.string() })),
  skippedBalances: z
    .array(z.object({ rowNumber: rowNumberSchema, name: z.string(), amount: z.int(), currentBalance: z.int() }))
    .describe('Not applied, because the customer already has ledger entries'),
  recognizedColumns: z.array(z.object({ header: z.string(), field: z.enum(IMPORT_FIELDS) })),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;
