export const DEPOSITS_SQL = `
  create table deposits (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    deposited_at timestamptz not null,
    time_precision text not null,
    amount bigint not null check (amount > 0),
    remaining_amount bigint not null check (remaining_amount between 0 and amount),
    payer_name text,
    holder_name text,
    payer_key text,
    fingerprint text,
    fingerprint_key_id text not null,
    header_hash text,
    duplicate_of_id uuid references deposits on delete set null,
    is_payer_ignored boolean not null,
    status text not null check (status in ('unmatched', 'matched', 'ignored')),
    check ((status = 'matched') = (remaining_amount = 0))
  );
  create index on deposits (store_id, status, deposited_at, id);
  create index on deposits (store_id, deposited_at, id);
  create index on deposits (store_id, payer_key, deposited_at);
  create index on deposits (store_id, payer_key) where is_payer_ignored;
  create index on deposits (fingerprint) where fingerprint is not null;
  create index on deposits (duplicate_of_id) where duplicate_of_id is not null;

  create table deposit_allocations (
    deposit_id uuid not null references deposits on delete cascade,
    sort bigint generated always as identity,
    payment_id uuid unique references payments deferrable initially deferred,
    prepaid_entry_id uuid unique references prepaid_entries deferrable initially deferred,
    amount bigint not null check (amount > 0),
    is_recorded boolean not null,
    waived_amount integer not null default 0,
    correction_id uuid,
    created_by text not null,
    created_at timestamptz not null,
    primary key (deposit_id, sort),
    check (num_nonnulls(payment_id, prepaid_entry_id) = 1)
  );

  -- An allocation has no customer of its own, so it follows a merge and a change of its order's customer.
  create view deposit_shares as
  select
    deposit_allocations.*,
    (select order_id from payments where id = payment_id) as order_id,
    coalesce(
      (select customer_id from payments join orders on orders.id = order_id where payments.id = payment_id),
      (
        select coalesce(merged_into_id, customer_id) from prepaid_entries join customers on customers.id = customer_id
        where prepaid_entries.id = prepaid_entry_id
      )
    ) as customer_id
  from deposit_allocations;

  create table bank_layouts (
    store_id uuid not null references stores on delete cascade,
    header_hash text not null,
    columns jsonb not null,
    primary key (store_id, header_hash)
  );
`;
