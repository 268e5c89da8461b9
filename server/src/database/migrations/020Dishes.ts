// The size patterns are those of splitItemName in core as of this migration.
const UNIT = 'kg|g|ml|l|키로|그램|리터|인분|인용|인|개입|개|마리|포기|팩|장|줄|구';
const ATTACHED_SIZE = `特?[大中小]|[0-9]{1,4}(?:[.,/~-][0-9]{1,3})? ?(?:${UNIT})`;
const SIZE_WORD =
  '특?[대중소]자?|특|곱[빼배]기|보통|미니|라지|스몰|[반한] ?(?:마리|포기|판)|small|medium|large|regular|xl|[sml]';
const SIZE = `(?:${ATTACHED_SIZE}|${SIZE_WORD})(?: ?사이즈)?`;
const SIZE_SUFFIX = `(?i)(?<=\\S)(?: ?[(（[] ?${SIZE} ?[)）\\]]|[ /_-]+${SIZE}|(?<=[가-힣])(?:${ATTACHED_SIZE}))$`;

/**
 * Builds each store's catalog from its menu items. A dish has the values and sizes of its latest menu day, or else of
 * its latest sale. It is archived if all its items were deleted, or if 1,000 other dishes were served later, and omitted
 * if 5,000 were. That leaves half of each catalog limit for new dishes.
 */
export const DISHES_SQL = `
  set constraints all immediate;

  alter table stores add dish_categories text[] not null default '{}', add usual_cutoff jsonb;

  create table photos (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    large bytea not null,
    thumbnail bytea not null
  );
  alter table photos alter large set storage external, alter thumbnail set storage external;
  create index on photos (store_id);

  create table dishes (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    revision bigint not null,
    status text not null check (status in ('active', 'archived', 'merged')),
    merged_into_id uuid,
    name text not null,
    category text,
    description text,
    price integer not null check (price >= 0),
    closing_qty integer check (closing_qty >= 0),
    sizes jsonb not null default '[]',
    is_sold_without_size boolean not null default false,
    follows_menus boolean not null default true,
    followed_date date,
    origin text,
    allergens text[] not null default '{}',
    is_tax_exempt boolean not null default false,
    aliases text[] not null default '{}',
    photo_id uuid references photos deferrable initially deferred,
    check ((status = 'merged') = (merged_into_id is not null))
  );
  create index on dishes (store_id, revision, id);
  create index on dishes (photo_id) where photo_id is not null;

  create temporary table named_items as
  select
    menu_items.*, date, name_suffix, dish_name,
    md5(menus.store_id || lower(regexp_replace(dish_name, '\\s', '', 'g')))::uuid as dish_id,
    nullif(
      translate(regexp_replace(name_suffix, '^[ /_(（[-]+|자?(?: ?사이즈)?[ )）\\]]*$', '', 'g'), '特大中小', '특대중소'), ''
    ) as size_label
  from menu_items
  join menus on menus.id = menu_id
  join (
    select name, name_suffix, left(name, length(name) - length(name_suffix)) as dish_name
    from (select distinct name from menu_items) as names, coalesce(substring(name from '${SIZE_SUFFIX}'), '') as name_suffix
    offset 0
  ) as split_names using (name);

  with latest_items as (
    select distinct on (dish_id)
      named_items.*, max(coalesce(menus.date, ends_at::date)) over (partition by dish_id) as served_date
    from named_items join menus on menus.id = menu_id
    order by dish_id, named_items.is_deleted, menus.date desc nulls last, starts_at desc, size_label is not null, sort
  ), ranked_items as (
    select *, row_number() over (partition by store_id order by is_deleted, served_date desc) as rank from latest_items
  ), latest_sizes as (
    select distinct on (dish_id, lower(replace(named_items.size_label, ' ', ''))) named_items.*
    from named_items join latest_items using (dish_id, menu_id, is_deleted)
    where named_items.size_label is not null
  ), size_lists as (
    select dish_id, jsonb_agg(
      jsonb_build_object(
        'label', size_label, 'nameSuffix', name_suffix, 'price', price,
        'closingQty', case when date is not null then closing_qty end
      ) order by sort
    ) as sizes
    from latest_sizes group by dish_id
  )
  insert into dishes (
    id, store_id, revision, status, name, description, price, closing_qty, sizes, is_sold_without_size, followed_date
  )
  select
    dish_id, store_id, 0,
    case when is_deleted or rank > 1000 then 'archived' else 'active' end,
    dish_name, description, price, case when date is not null and size_label is null then closing_qty end,
    coalesce(jsonb_path_query_array(sizes, '$[0 to 9]'), '[]'), sizes is not null and size_label is null, date
  from ranked_items left join size_lists using (dish_id)
  where rank <= 5000;

  alter table menu_items add dish_id uuid, add size_label text;
  update menu_items set dish_id = named_items.dish_id, size_label = named_items.size_label
  from named_items join dishes on dishes.id = named_items.dish_id where named_items.id = menu_items.id;
  alter table menu_items add foreign key (dish_id) references dishes deferrable initially deferred;
  create index on menu_items (dish_id);

  drop table named_items;
`;
