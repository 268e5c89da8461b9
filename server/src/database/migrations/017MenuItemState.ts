/** Existing production has no date, so it counts as made before the first date of its sale. */
export const MENU_ITEM_STATE_SQL = `
  alter table menu_items
    add hidden_reason text check (hidden_reason in ('unreviewed', 'staff_only')),
    add produced_qty_by_date jsonb not null default '{}';
`;
