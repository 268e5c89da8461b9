import { z } from 'zod';
import { idSchema } from '../validation/fields';
import { LIMITS } from '../validation/limits';

export const PROFILE_FIELDS = ['name', 'phone', 'region', 'address', 'aliases', 'note'] as const;
export const IMPORT_FIELDS = [...PROFILE_FIELDS, 'prepaidBalance'] as const;

/** What a column can hold: a field of the customer, or one of the parts into which contact exports split a field. */
export const COLUMN_FIELDS = [
  ...IMPORT_FIELDS,
  'familyName',
  'givenName',
  'middleName',
  'city',
  'otherAddress',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

const rowNumberSchema = z.int().describe('As a spreadsheet shows it: from 1, with title rows and empty rows counted');

const columnAssignmentSchema = z.object({
  index: z.int().min(0),
  field: z.enum(COLUMN_FIELDS).nullable().describe('null for a column that is not read'),
});

const importAnswerSchema = z.discriminatedUnion('action', [
  z.object({ rowNumber: rowNumberSchema, action: z.literal('create') }),
  z.object({
    rowNumber: rowNumberSchema,
    action: z.enum(['update', 'keep']).describe("update applies the row's values; keep only fills empty fields"),
    customerId: idSchema.describe('One of the candidates'),
  }),
]);
export type ImportAnswer = z.infer<typeof importAnswerSchema>;

export const importOptionsSchema = z.strictObject({
  hasHeader: z.boolean().optional().describe('Applies only to a file in which no header is recognized'),
  columns: z.array(columnAssignmentSchema).max(LIMITS.importColumns).optional(),
  answers: z.array(importAnswerSchema).max(LIMITS.pageSize).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importLayoutSchema = z.object({
  hasHeader: z.boolean(),
  isHeaderRecognized: z.boolean(),
  columns: z
    .array(columnAssignmentSchema.extend({ header: z.string(), example: z.string() }))
    .describe('The columns that have a value'),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const contactSchema = z.object({ name: z.string(), phone: z.string().nullable(), address: z.string().nullable() });

const importedRowSchema = contactSchema.extend({ rowNumber: rowNumberSchema, openingBalance: z.int() });
export type ImportedRow = z.infer<typeof importedRowSchema>;

const fieldChangeSchema = z.object({
  field: z.enum(PROFILE_FIELDS),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type ImportFieldChange = z.infer<typeof fieldChangeSchema>;

const importQuestionSchema = importedRowSchema.extend({
  code: z.enum([
    'different_phone',
    'different_name',
    'different_values',
    'possible_duplicate',
    'ambiguous_name',
    'deleted_customer',
  ]),
  message: z.string(),
  candidates: z.array(contactSchema.extend({ id: z.string() })).describe('The customers that the row may describe'),
  answer: importAnswerSchema.nullable().describe('While it is null, the row is skipped and listed in errors'),
});
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

export const importCountsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int().describe('Rows that match a customer and change nothing'),
  openingBalanceTotal: z.int(),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

export const importResultSchema = z.object({
  ...importCountsSchema.shape,
  ...importLayoutSchema.shape,
  createdRows: z.array(importedRowSchema).describe('At most the first 500'),
  updatedRows: z
    .array(importedRowSchema.extend({ changes: z.array(fieldChangeSchema) }))
    .describe('At most the first 500'),
  questions: z.array(importQuestionSchema).describe('At most the first 500'),
  errors: z.array(z.object({ rowNumber: rowNumberSchema, name: z.string(), code: z.string(), message: z.string() })),
  skippedBalances: z
    .array(z.object({ rowNumber: rowNumberSchema, name: z.string(), amount: z.int(), currentBalance: z.int() }))
    .describe('Not applied, because the customer already has ledger entries'),
  recognizedColumns: z.array(z.object({ header: z.string(), field: z.enum(COLUMN_FIELDS) })),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;
