export const ACCOUNTS_SQL = `
  create table users (
    id uuid primary key,
    email text not null unique,
    created_at timestamptz not null
  );

  create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    attempt_count integer not null,
    is_used boolean not null,
    expires_at timestamptz not null,
    request_count integer not null,
    request_window_ends_at timestamptz not null
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table stores (
    id uuid primary key,
    name text not null,
    regions text[] not null,
    locale text not null default 'en',
    link_token text not null,
    phone text,
    bank_account text,
    is_delivery_enabled boolean not null default true,
    default_delivery_fee integer not null default 0,
    min_delivery_subtotal integer not null default 0,
    free_delivery_threshold integer,
    notify_chat_id text,
    revision bigint not null default 0,
    created_at timestamptz not null
  );

  create table members (
    id uuid primary key,
    store_id uuid not null references stores on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('owner', 'staff')),
    display_name text not null,
    active boolean not null,
    unique (store_id, user_id)
  );
  create unique index members_one_store_per_user on members (user_id) where active;

  create table invites (
    code text primary key,
    store_id uuid not null references stores on delete cascade,
    expires_at timestamptz not null,
    used_by uuid references users on delete cascade
  );

  create table passkeys (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    name text not null,
    credential_id text not null unique,
    public_key bytea not null,
    sign_count bigint not null,
    created_at timestamptz not null
  );
  create index on passkeys (user_id);

  create table passkey_challenges (
    challenge text primary key,
    user_id uuid references users on delete cascade,
    expires_at timestamptz not null
  );
`;
