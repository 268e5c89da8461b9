export const LINK_LIMITS_SQL = `
  alter table stores
    add column are_links_paused boolean not null default false,
    add column max_link_order_total integer;
`;
