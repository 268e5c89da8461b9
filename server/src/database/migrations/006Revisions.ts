/** Existing rows get revision 0. The columns keep no default, so an insert without a revision fails. */
export const REVISIONS_SQL = `
  create table store_revisions (
    store_id uuid not null references stores on delete cascade,
    revision bigint not null,
    token uuid not null default gen_random_uuid(),
    created_at timestamptz not null default now(),
    primary key (store_id, revision)
  );

  alter table stores add column settings_revision bigint not null default 0;

  alter table menus add column revision bigint not null default 0, add column is_deleted boolean not null default false;
  alter table menus alter column revision drop default;
  create index on menus (store_id, revision, id);

  alter table menu_items add column store_id uuid, add column revision bigint not null default 0;
  update menu_items set store_id = menus.store_id from menus where menus.id = menu_id;
  alter table menu_items alter column store_id set not null, alter column revision drop default;
  create index on menu_items (store_id, revision, id);

  alter table orders add column revision bigint not null default 0;
  alter table orders alter column revision drop default;
  create index on orders (store_id, revision, id);
  create index orders_unsettled on orders (store_id, business_date, number)
    where amount_paid <> case when status = 'cancelled' then 0 else amount_due end;
`;
