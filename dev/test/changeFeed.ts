import { ROW_TYPES } from '@chanjang/core';

/** Returns the rows of `pages` by type, each in its last version. */
export function mergePages(pages) {
  const mergeRows = (type) => [...new Map(pages.flatMap((page) => page[type]).map((row) => [row.id, row])).values()];
  return Object.fromEntries(ROW_TYPES.map((type) => [type, mergeRows(type)]));
}

/** Reads every page of GET /changes, and returns the last one with the rows of all. */
export async function pullChanges(client, query = {}, headers?) {
  const pages = [await client.get(`/changes?${new URLSearchParams(query)}`, headers)];
  while (pages.at(-1).hasMore) pages.push(await client.get(`/changes?cursor=${pages.at(-1).cursor}`, headers));
  return { ...pages.at(-1), ...mergePages(pages) };
}
