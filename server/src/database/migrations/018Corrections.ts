export const CORRECTIONS_SQL = `
  set constraints all immediate;

  alter table orders add corrections jsonb not null default '[]';

  alter table payments
    add expected_amount_paid bigint not null default 0,
    add is_credit boolean not null default false,
    add voided_at timestamptz,
    add voided_by text;

  alter table prepaid_entries
    add parent_id uuid references prepaid_entries deferrable initially deferred,
    add voided_at timestamptz,
    add voided_by text;
  create index on prepaid_entries (parent_id) where parent_id is not null;

  update payments set expected_amount_paid = earlier.amount_paid
  from (select id, sum(amount) over (partition by order_id order by sort) - amount as amount_paid from payments) as earlier
  where earlier.id = payments.id and earlier.amount_paid <> 0;

  -- A bonus was inserted directly after its top-up.
  update prepaid_entries as bonus set parent_id = (
    select id from prepaid_entries
    where customer_id = bonus.customer_id and kind = 'top_up' and sort < bonus.sort
    order by sort desc limit 1
  )
  where kind = 'bonus';
`;
