/** Release 1.0.0 kept each unsent notification in a job. A new database does not have the job table yet. */
export const PENDING_NOTIFICATIONS_SQL = `
  create table pending_notifications (
    order_id uuid primary key references orders on delete cascade,
    store_id uuid not null references stores on delete cascade,
    sort bigint generated always as identity,
    queued_at timestamptz not null default now(),
    next_attempt_at timestamptz not null default now(),
    failure_count integer not null default 0,
    rate_limit_count integer not null default 0
  );
  create index on pending_notifications (store_id, sort);

  do $$ begin
    if to_regclass('graphile_worker._private_jobs') is not null then
      insert into pending_notifications (order_id, store_id)
      select id, store_id from orders
      where id in (select (payload ->> 'orderId')::uuid from graphile_worker._private_jobs)
      order by created_at, number;
    end if;
  end $$;
`;
