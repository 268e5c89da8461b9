/** An existing link order gets the token of its idempotency record, if that record has not expired. */
export const ORDER_PAGE_SQL = `
  set constraints all immediate;

  alter table stores
    add is_delivery_restricted boolean not null default false,
    add pickup_times text[] not null default '{}',
    add delivery_times text[] not null default '{}',
    add business_info jsonb,
    add terms text,
    add refund_policy text,
    add privacy_policy text,
    add logo_photo_id uuid;

  alter table orders add link_token text;
  update orders set link_token = links.token
  from idempotency_records join links on links.token = scope
  where orders.id::text = entity_id::text;

  alter table pending_notifications
    add kind text not null default 'created',
    drop constraint pending_notifications_pkey,
    add primary key (order_id, sort);
  alter table notification_alerts add kind text not null default 'created';
`;
