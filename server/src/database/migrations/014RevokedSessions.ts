/**
 * Release 1.0.0 accepted a free-delivery threshold of 0, which made every delivery free. A fee of 0 keeps those prices.
 * It also accepted members of one store with the same display name. The owner keeps that name, and the others are numbered.
 */
export const REVOKED_SESSIONS_SQL = `
  create table revoked_sessions (
    token_hash text primary key,
    cause text not null check (cause in ('member_removed', 'store_deleted', 'account_deleted'))
  );

  update stores set free_delivery_threshold = null, default_delivery_fee = 0 where free_delivery_threshold = 0;

  update members set display_name = left(display_name, 37) || ' ' || numbered.number
  from (
    select id, row_number() over (
      partition by store_id, lower(replace(display_name, ' ', '')) order by role, active desc, id
    ) as number
    from members
  ) as numbered
  where members.id = numbered.id and numbered.number > 1;
`;
