export const CONFLICTS_SQL = `
  alter table customers add column last_edits jsonb not null default '{}';

  alter table orders
    add column is_anonymized boolean not null default false,
    add column edit_events jsonb not null default '[]',
    add column stock_shortfalls jsonb not null default '[]';
  create index on orders using gin (edit_events jsonb_path_ops) where edit_events <> '[]';
  create index on orders (store_id) where has_stock_conflict;

  update orders set is_anonymized = true
  where customer_id in (select id from customers where status in ('anonymized', 'deleted'));

  update orders set stock_shortfalls = (
    select coalesce(jsonb_agg(jsonb_build_object('menuItemId', id, 'name', name_snapshot, 'qty', shortfall)), '[]')
    from order_lines
    join menu_items on menu_items.id = menu_item_id
    cross join lateral (
      select case when sold_out then qty else least(qty, coalesce(ordered_qty + moved_qty - closing_qty, 0)) end
    ) as shortfalls (shortfall)
    where order_id = orders.id and shortfall > 0
  )
  where has_stock_conflict;
`;
