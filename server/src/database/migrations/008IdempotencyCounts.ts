/** Release 1.0.0 stored the counts of a customer import as JSON in entity_id. */
export const IDEMPOTENCY_COUNTS_SQL = `
  alter table idempotency_records add column counts jsonb;
  update idempotency_records set counts = entity_id::jsonb, entity_id = store_id where entity_id like '{%';
`;
