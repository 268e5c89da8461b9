/** orders.standing_order_id has no foreign key, which would need an index that every new order maintains. */
export const STANDING_ORDERS_SQL = `
  create table standing_orders (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    revision bigint not null,
    customer_id uuid not null references customers on delete cascade,
    status text not null check (status in ('active', 'paused', 'ended')),
    weekdays integer[] not null,
    starts_on date not null,
    ends_on date check (ends_on >= starts_on),
    skipped_dates text[] not null,
    skips_holidays boolean not null,
    source text not null,
    fulfilment text not null check (fulfilment in ('pickup', 'delivery')),
    address text,
    delivery_fee integer check (delivery_fee >= 0),
    requested_time text,
    memo text,
    lines jsonb not null
  );
  create index on standing_orders (store_id, revision, id);
  create index on standing_orders (customer_id);

  alter table orders add standing_order_id uuid;

  alter table menu_items
    drop constraint menu_items_hidden_reason_check,
    add check (hidden_reason in ('unreviewed', 'staff_only', 'standing_order'));
`;
