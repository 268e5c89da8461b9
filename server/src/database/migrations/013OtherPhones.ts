/**
 * Release 1.0.0 kept further phone numbers as lines of the note. A number moves unless it identifies another customer,
 * and its line is removed unless the line has more text.
 */
export const OTHER_PHONES_SQL = `
  -- A deferred check of the updated rows would block a later alter table in this transaction.
  set constraints all immediate;

  alter table customers add column other_phones text[] not null default '{}';
  create index on customers using gin (other_phones) with (fastupdate = off) where other_phones <> '{}';

  with noted_phones as (
    select distinct on (store_id, digits) id, digits, ordinality
    from customers,
      regexp_matches(note, '^(?:Other phone|다른 번호): ([0-9-]+)', 'gn') with ordinality as matches (captures),
      replace(captures[1], '-', '') as digits
    where length(digits) between 9 and 11
      and not exists (select from customers as owners where owners.store_id = customers.store_id and owners.phone = digits)
    order by store_id, digits, order_count desc, id
  )
  update customers set
    phone = coalesce(phone, phones[1]),
    other_phones = case when phone is null then phones[2:] else phones end,
    note = (
      select nullif(btrim(string_agg(line, chr(10) order by ordinality), chr(10)), '')
      from unnest(string_to_array(note, chr(10))) with ordinality as lines (line)
      where replace(regexp_replace(line, '^(Other phone|다른 번호): ', ''), '-', '') <> all(phones)
    )
  from (select id, array_agg(digits order by ordinality) as phones from noted_phones group by id) as moved
  where customers.id = moved.id;
`;
