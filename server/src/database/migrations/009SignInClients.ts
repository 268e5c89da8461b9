/** An existing code stays valid. Its requesting client is unknown, so it gets a hash that matches no client. */
export const SIGN_IN_CLIENTS_SQL = `
  alter table sign_in_codes
    drop constraint sign_in_codes_pkey,
    add column id uuid primary key default gen_random_uuid(),
    add column client_hash text,
    add column requested_at timestamptz,
    add column is_active boolean not null default false,
    add column failed_client_hashes text[] not null default '{}';
  update sign_in_codes set
    client_hash = id,
    requested_at = expires_at - interval '10 minutes',
    is_active = not is_used,
    failed_client_hashes = array_fill(gen_random_uuid()::text, array[attempt_count]);
  alter table sign_in_codes
    alter column client_hash set not null,
    alter column requested_at set not null,
    drop column attempt_count,
    drop column is_used,
    drop column expires_at,
    drop column request_count,
    drop column request_window_ends_at;
  create index on sign_in_codes (email);
  create index on sign_in_codes (client_hash);
`;
