export const SKIPPED_MESSAGES_SQL = `
  alter table menus add skipped_message_keys text[] not null default '{}';
`;
