import { DEFAULT_LINE_OPTIONS, mergeDefined, type LineChange, type LineOptions } from '@chanjang/core';

/** By menu item id. Each option is its own field. */
export type LineOptionsById = Record<string, Partial<LineOptions>>;

const OPTION_NAMES = ['freeQty', 'customUnitPrice', 'note'] as const;

export function toLineOptions(lines: LineChange[]): LineOptionsById {
  return Object.fromEntries(
    lines.map(({ menuItemId, freeQty, customUnitPrice, note }) => [menuItemId, { freeQty, customUnitPrice, note }]),
  );
}

export function mergeLineOptions(base: LineOptionsById = {}, overrides: LineOptionsById = {}): LineOptionsById {
  const mergedEntries = Object.entries(overrides).map(([itemId, options]) => [
    itemId,
    mergeDefined(base[itemId] ?? {}, options),
  ]);
  return { ...base, ...Object.fromEntries(mergedEntries) };
}

/** Returns the options that differ from `base`. An option that `base` lacks is compared with its default. */
export function diffLineOptions(optionsById: LineOptionsById = {}, base: LineOptionsById = {}): LineOptionsById {
  const changesById: LineOptionsById = {};
  for (const [itemId, options] of Object.entries(optionsById)) {
    const baseOptions = mergeDefined(DEFAULT_LINE_OPTIONS, base[itemId] ?? {});
    const names = OPTION_NAMES.filter((name) => options[name] !== undefined && options[name] !== baseOptions[name]);
    if (names.length > 0) changesById[itemId] = Object.fromEntries(names.map((name) => [name, options[name]]));
  }
  return changesById;
}
