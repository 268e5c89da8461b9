export const DAILY_TOTALS_SQL = `
  create table daily_order_totals (
    store_id uuid not null references stores on delete cascade,
    date date not null,
    fulfilment text not null,
    source text not null,
    order_count integer not null,
    subtotal bigint not null,
    delivery_fee bigint not null,
    total bigint not null,
    prepaid_applied bigint not null,
    amount_due bigint not null,
    amount_collected bigint not null,
    amount_outstanding bigint not null,
    refund_due bigint not null,
    primary key (store_id, date, fulfilment, source)
  );
  insert into daily_order_totals
  select store_id, business_date, fulfilment, source, count(*), sum(subtotal), sum(delivery_fee), sum(total),
    sum(prepaid_applied), sum(amount_due), sum(least(amount_due, amount_paid)),
    sum(greatest(amount_due - amount_paid, 0)), sum(greatest(amount_paid - amount_due, 0))
  from orders where status <> 'cancelled'
  group by store_id, business_date, fulfilment, source;
  insert into daily_order_totals
  select store_id, business_date, fulfilment, source, 0, 0, 0, 0, 0, 0, 0, 0, sum(amount_paid)
  from orders where status = 'cancelled'
  group by store_id, business_date, fulfilment, source
  on conflict (store_id, date, fulfilment, source) do update
  set refund_due = daily_order_totals.refund_due + excluded.refund_due;

  create table daily_item_totals (
    store_id uuid not null references stores on delete cascade,
    date date not null,
    name text not null,
    qty bigint not null,
    amount bigint not null,
    primary key (store_id, date, name)
  );
  insert into daily_item_totals
  select store_id, business_date, name_snapshot, sum(qty), sum(unit_price::bigint * qty)
  from orders join order_lines on order_id = orders.id where status <> 'cancelled'
  group by store_id, business_date, name_snapshot;

  create table daily_payment_totals (
    store_id uuid not null references stores on delete cascade,
    date date not null,
    method text not null,
    payment_count integer not null,
    amount bigint not null,
    primary key (store_id, date, method)
  );
  insert into daily_payment_totals
  select store_id, (paid_at at time zone interval '+09:00')::date as date, method, count(*), sum(amount)
  from payments
  group by store_id, date, method;

  create index prepaid_entries_with_method on prepaid_entries (store_id, created_at) where method is not null;
`;
