export const CUSTOMER_IMPORTS_SQL = `
  create table import_records (
    store_id uuid not null references stores on delete cascade,
    row_key text not null,
    customer_id uuid not null references customers on delete cascade,
    "values" json,
    primary key (store_id, row_key)
  );
  create index on import_records (customer_id);

  alter table customers add column predates_import_records boolean not null default true;
  alter table customers alter column predates_import_records set default false;
`;
