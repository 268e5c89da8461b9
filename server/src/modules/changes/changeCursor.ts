import { businessDateSchema, idSchema, offlineWindowSchema, ROW_TYPES } from '@chanjang/core';
import { z } from 'zod';

const rowKeySchema = z.object({ revision: z.int(), id: idSchema, type: z.enum(ROW_TYPES) });
/** The sort key of the feed. A row that changes between two pages moves behind the cursor, so none is skipped. */
export type RowKey = z.infer<typeof rowKeySchema>;

const pullSchema = z.object({
  /** Rows that changed after this revision are sent. */
  sinceRevision: z.int(),
  /** The fromDate of the device's window at sinceRevision. */
  sinceDate: businessDateSchema,
  /** Whether the unchanged rows of the window are sent too. */
  isSnapshot: z.boolean(),
  /** Older dates whose unchanged rows are sent too. */
  addedDates: offlineWindowSchema.shape.olderDates,
  /** The last row of the previous page. */
  lastKey: rowKeySchema.optional(),
});
/** What the pages of one pull select. */
export type Pull = z.infer<typeof pullSchema>;

const cursorSchema = z.object({
  /** The revision of the store when the page was read, and the token that identifies it in its history. */
  revision: z.int(),
  token: idSchema,
  window: offlineWindowSchema,
  /** Present while hasMore is true. */
  pull: pullSchema.optional(),
});
export type ChangeCursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: ChangeCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export const encodedCursorSchema = z.string().transform((text, context) => {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    context.issues.push({ code: 'invalid_format', format: 'cursor', input: text });
    return z.NEVER;
  }
});
