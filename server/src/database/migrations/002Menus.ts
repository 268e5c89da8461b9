export const MENUS_SQL = `
  create table menus (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    kind text not null check (kind in ('day', 'sale')),
    status text not null check (status in ('draft', 'open', 'closed')),
    link_token text not null,
    notice text,
    date date,
    cutoff_at timestamptz,
    title text,
    starts_at timestamptz,
    ends_at timestamptz,
    fulfilment_date date,
    unique (store_id, date),
    check ((kind = 'day') = (date is not null)),
    check ((kind = 'sale') = (num_nonnulls(title, starts_at, ends_at) = 3))
  );
  create index on menus (store_id, ends_at) where kind = 'sale';
  create index on menus (store_id, fulfilment_date) where kind = 'sale';

  create table menu_items (
    id uuid primary key,
    menu_id uuid not null references menus on delete cascade,
    name text not null,
    description text,
    price integer not null check (price >= 0),
    sale_price integer check (sale_price >= 0),
    closing_qty integer check (closing_qty >= 0),
    ordered_qty integer not null check (ordered_qty >= 0),
    produced_qty integer not null check (produced_qty >= 0),
    moved_qty integer not null default 0 check (moved_qty >= 0),
    source_item_id uuid references menu_items deferrable initially deferred,
    sold_out boolean not null,
    sort integer not null,
    is_deleted boolean not null default false
  );
  create index on menu_items (menu_id);
  create index on menu_items (source_item_id) where source_item_id is not null;

  create table links (
    token text primary key,
    store_id uuid not null references stores on delete cascade,
    menu_id uuid references menus on delete cascade,
    is_revoked boolean not null default false
  );
  create index on links (menu_id);
  create index on links (store_id);
`;
