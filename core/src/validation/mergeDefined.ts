/** Returns `target` with the fields of `changes` that are not undefined. null is a value and clears a field. */
export function mergeDefined<Target extends object>(target: Target, changes: Partial<NoInfer<Target>>): Target {
  const definedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...target, ...Object.fromEntries(definedEntries) };
}
