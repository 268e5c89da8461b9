export const ORDER_DETAILS_SQL = `
  alter table orders
    add column requested_time text,
    add column payer_name text,
    add column cash_receipt_number text;
`;
