import { idSchema } from '@chanjang/core';
import { z } from 'zod';

/** A cursor is "<sort value>.<customer id>". */
export const customerCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('.'))
  .pipe(z.tuple([z.coerce.number<string>().int(), idSchema]));
