/** An existing fee counts as typed when it differs from the store's fee for that order. Only open orders need the flag. */
export const PRICES_SQL = `
  alter table menus add bundles jsonb not null default '[]';

  alter table order_lines
    add free_qty integer not null default 0,
    add custom_unit_price integer check (custom_unit_price >= 0),
    add note text,
    add constraint order_lines_free_qty_check check (free_qty between 0 and qty);

  alter table orders
    add is_delivery_fee_manual boolean not null default false,
    add bundles jsonb not null default '[]',
    add manual_discount integer not null default 0 check (manual_discount >= 0),
    add discount integer not null default 0,
    add correction_amount integer not null default 0 check (correction_amount >= 0),
    drop constraint orders_check1,
    add constraint orders_amounts_check check (
      discount between manual_discount and subtotal
      and total = greatest(0, subtotal + delivery_fee - discount - correction_amount)
      and amount_due = total - prepaid_applied
    );

  alter table daily_order_totals
    add discount bigint not null default 0,
    add correction_amount bigint not null default 0;

  update orders set is_delivery_fee_manual = true
  from stores
  where stores.id = store_id and fulfilment = 'delivery' and status not in ('completed', 'cancelled')
    and delivery_fee <> case when subtotal >= free_delivery_threshold then 0 else default_delivery_fee end;
`;
