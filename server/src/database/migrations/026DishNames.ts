/**
 * Indexes the names and aliases of each store's dishes. A key has only digits, Hangul and ASCII letters, so it is the
 * same in every database locale, and equal for all names that toComparisonKey makes equal.
 */
export const DISH_NAMES_SQL = `
  create function to_name_keys(store_id uuid, names text[]) returns text[] language sql immutable as $$
    select array(
      select store_id::text || lower(regexp_replace(name, '[^0-9A-Za-z가-힣]', '', 'g') collate "C")
      from unnest(names) as name
    )
  $$;
  create index on dishes using gin (to_name_keys(store_id, name || aliases)) with (fastupdate = off);
`;
