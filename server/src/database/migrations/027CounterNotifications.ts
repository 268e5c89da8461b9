export const COUNTER_NOTIFICATIONS_SQL = `
  alter table stores add column notifies_counter_sales boolean not null default true;
`;
