/** find_region is findRegion of core as of this migration: the longest region that matches whole words. */
export const ORDER_REGIONS_SQL = `
  set constraints all immediate;

  create function pg_temp.to_key(name text) returns text language sql immutable as $$
    select regexp_replace(lower(name), '[^[:alnum:]가-힣]', '', 'g')
  $$;

  -- PostgreSQL caches 32 compiled patterns and a store can have 100 regions, so strpos selects the candidates first.
  create function pg_temp.find_region(address text, regions text[]) returns text language sql immutable as $$
    with candidates as materialized (
      select region, ordinality, key
      from pg_temp.to_key(address) as address_key,
        unnest(regions) with ordinality as names (region), pg_temp.to_key(region) as key
      where key <> '' and strpos(address_key, key) > 0
    )
    select region from candidates
    where lower(address) ~ (
      '(?<![[:alnum:]가-힣])'
      || array_to_string(regexp_split_to_array(key, ''), '[^[:alnum:]가-힣]*')
      || case when key ~ '[0-9]$' then '(?![[:alnum:]가-힣])' else '(?![[:alpha:]가-힣]|[0-9]+(번?길|로))' end
    )
    order by length(key) desc, ordinality
    limit 1
  $$;

  -- Release 1.0.0 also took a region from the start of a word. A region that is not in the address was chosen by staff.
  update customers set region = coalesce(pg_temp.find_region(address, stores.regions), region)
  from stores
  where stores.id = store_id and address is not null
    and (region is null or strpos(pg_temp.to_key(address), pg_temp.to_key(region)) > 0)
    and pg_temp.find_region(address, array[region]) is null;

  alter table orders add column region text;
  with address_regions as materialized (
    select store_id, address, pg_temp.find_region(address, regions) as region
    from (select distinct store_id, address from orders where fulfilment = 'delivery') as addresses
    join stores on stores.id = store_id
  )
  update orders set region = coalesce(
    address_regions.region,
    (
      select region from customers
      where id = orders.customer_id and pg_temp.to_key(address) = pg_temp.to_key(orders.address)
    )
  )
  from address_regions
  where (orders.store_id, orders.address) = (address_regions.store_id, address_regions.address)
    and fulfilment = 'delivery';

  drop function pg_temp.find_region, pg_temp.to_key;
`;
