/** Appends `value` to the group of `key`, unless it is already the last value of that group. */
export function appendToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (!group) groups.set(key, [value]);
  else if (group.at(-1) !== value) group.push(value);
}
