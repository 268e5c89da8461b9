export const STANDING_CASH_RECEIPTS_SQL = `
  alter table standing_orders add cash_receipt_number text;
`;
