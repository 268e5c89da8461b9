/** Existing lines are taxable, until the owner changes the flag of a dish from an earlier date. */
export const TAX_SQL = `
  set constraints all immediate;

  alter table order_lines add is_tax_exempt boolean not null default false;

  alter table daily_order_totals
    add tax_exempt_amount bigint not null default 0,
    add taxable_amount bigint not null generated always as (total - tax_exempt_amount) stored;

  alter table orders
    add cash_receipt_amount integer not null default 0,
    add is_cash_receipt_due boolean not null default false;
  create index orders_cash_receipt_due on orders (store_id, id)
  where is_cash_receipt_due and cash_receipt_number is not null;
`;
