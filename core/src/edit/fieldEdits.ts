import { z } from 'zod';

const editValueSchema = z.union([z.string(), z.number(), z.array(z.string()), z.null()]);
export type EditValue = z.infer<typeof editValueSchema>;

export const editEventSchema = z.object({
  field: z.string().describe('The name of the field in the entity or, with menuItemId, in the line'),
  menuItemId: z.string().optional(),
  itemName: z.string().optional(),
  from: editValueSchema,
  to: editValueSchema,
  by: z.string(),
  at: z.string(),
  mutationId: z.string().nullable().describe('The Idempotency-Key of the edit'),
});
export type EditEvent = z.infer<typeof editEventSchema>;

export type FieldEdit = Omit<EditEvent, 'by' | 'at' | 'mutationId'>;

/** `from` is the value that a device displayed when its user began to change the field. */
export type DisplayedValue = Pick<FieldEdit, 'field' | 'menuItemId' | 'from'>;

export function isSameValue(first: EditValue, second: EditValue): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function isSameField(first: DisplayedValue, second: DisplayedValue): boolean {
  return first.field === second.field && first.menuItemId === second.menuItemId;
}

/** Skips a field that `before` lacks, as it does when an earlier release stored it. */
export function listFieldEdits<Field extends string>(
  fields: readonly Field[],
  before: Partial<Record<NoInfer<Field>, EditValue>>,
  after: Record<NoInfer<Field>, EditValue>,
): FieldEdit[] {
  return fields.flatMap((field) => {
    const [from, to] = [before[field], after[field]];
    return from === undefined || isSameValue(from, to) ? [] : { field, from, to };
  });
}

export function toDisplayedValue({ field, menuItemId, from }: DisplayedValue): DisplayedValue {
  return { field, menuItemId, from };
}

/** Returns the edits of mutationId that replaced a value which is not among displayedValues. */
export function listOverwrites(
  events: EditEvent[],
  mutationId: string,
  displayedValues: DisplayedValue[],
): FieldEdit[] {
  return events
    .filter((event) => event.mutationId === mutationId)
    .filter(
      (event) => !displayedValues.some((value) => isSameField(value, event) && isSameValue(value.from, event.from)),
    )
    .map(({ field, menuItemId, itemName, from, to }) => ({ field, menuItemId, itemName, from, to }));
}

/** Returns the request fields that undo `edits`. */
export function toRestoredFields(edits: FieldEdit[]): Record<string, EditValue> {
  return Object.fromEntries(edits.map(({ field, from }) => [field, from]));
}
