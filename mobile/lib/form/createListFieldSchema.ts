import { z } from 'zod';

/** A list is typed in one field, so an issue of any element is reported on that field. */
export function createListFieldSchema(
  listSchema: z.ZodType<string[] | undefined>,
  parseList: (text: string) => string[],
): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const { data = [], error } = listSchema.safeParse(parseList(text));
    for (const issue of error?.issues ?? []) context.addIssue({ ...issue, path: [], message: undefined });
    return data;
  });
}
