/** Returns undefined for an unedited `value`, so that a late offline write cannot undo another device's edit. */
export function omitUnchanged<Value>(value: Value, initialValue: unknown): Value | undefined {
  return JSON.stringify(value) === JSON.stringify(initialValue) ? undefined : value;
}
