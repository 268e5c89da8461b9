/** References between sibling tables are deferred, so that deleting a store can cascade in any order. */
export const ORDERS_SQL = `
  create table customers (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    status text not null check (status in ('active', 'anonymized', 'deleted', 'merged')),
    merged_into_id uuid references customers deferrable initially deferred,
    name text not null,
    phone text,
    aliases text[] not null,
    region text,
    address text,
    note text,
    prepaid_balance bigint not null check (prepaid_balance >= 0),
    order_count integer not null,
    total_spent bigint not null,
    last_order_at timestamptz,
    revision bigint not null,
    unique (phone, store_id),
    check ((status = 'merged') = (merged_into_id is not null))
  );
  create index on customers (store_id, revision, id);
  create index on customers (merged_into_id) where merged_into_id is not null;

  create table orders (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    business_date date not null,
    number integer not null,
    temporary_number text,
    menu_day_id uuid references menus deferrable initially deferred,
    sale_id uuid references menus deferrable initially deferred,
    customer_id uuid references customers deferrable initially deferred,
    submitted_name text,
    source text not null,
    fulfilment text not null,
    address text,
    subtotal integer not null,
    delivery_fee integer not null,
    total integer not null,
    prepaid_applied integer not null check (prepaid_applied >= 0),
    amount_due integer not null check (amount_due >= 0),
    amount_paid bigint not null check (amount_paid >= 0),
    status text not null,
    memo text,
    raw_message text,
    has_stock_conflict boolean not null,
    has_customer_mismatch boolean not null,
    printed_hash text,
    created_by text not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    unique (store_id, business_date, number),
    check (num_nonnulls(menu_day_id, sale_id) = 1),
    check (total = subtotal + delivery_fee and amount_due = total - prepaid_applied)
  );
  create index on orders (customer_id, created_at);
  create index on orders (menu_day_id) where menu_day_id is not null;
  create index on orders (sale_id) where sale_id is not null;
  create index orders_unpaid on orders (store_id, customer_id) where status <> 'cancelled' and amount_due > amount_paid;

  create table order_lines (
    order_id uuid not null references orders on delete cascade,
    menu_item_id uuid not null references menu_items deferrable initially deferred,
    name_snapshot text not null,
    unit_price integer not null,
    qty integer not null check (qty >= 1),
    sort integer not null,
    primary key (order_id, menu_item_id)
  );
  create index on order_lines (menu_item_id);

  create table status_events (
    order_id uuid not null references orders on delete cascade,
    "from" text,
    "to" text not null,
    "by" text not null,
    "at" timestamptz not null,
    sort bigint generated always as identity,
    primary key (order_id, "to")
  );

  create table payments (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    order_id uuid not null references orders on delete cascade,
    amount integer not null check (amount <> 0),
    method text not null,
    paid_at timestamptz not null,
    created_by text not null,
    sort bigint generated always as identity
  );
  create index on payments (order_id);
  create index on payments (store_id, paid_at);

  create table prepaid_entries (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    customer_id uuid not null references customers deferrable initially deferred,
    kind text not null,
    amount bigint not null check (amount <> 0),
    method text,
    order_id uuid references orders deferrable initially deferred,
    note text,
    created_by text not null,
    created_at timestamptz not null,
    sort bigint generated always as identity
  );
  create index on prepaid_entries (customer_id, sort);
  create index on prepaid_entries (store_id, created_at);
  create index on prepaid_entries (order_id) where order_id is not null;

  create table notification_alerts (
    order_id uuid primary key references orders on delete cascade,
    store_id uuid not null references stores on delete cascade,
    failed_at timestamptz not null
  );
  create index on notification_alerts (store_id, failed_at);
`;
