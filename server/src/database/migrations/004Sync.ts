export const SYNC_SQL = `
  create table idempotency_records (
    key text not null,
    scope text not null,
    store_id uuid not null references stores on delete cascade,
    request_hash text not null,
    entity_id text not null,
    created_at timestamptz not null,
    primary key (key, scope)
  );

  create table devices (
    store_id uuid not null references stores on delete cascade,
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    last_applied_sequence bigint not null,
    primary key (store_id, user_id, id)
  );
`;
