/** Each element is a JSON array of rows. The event loop handles one batch at a time, in about a millisecond. */
export type JsonBatches = string[];

export const BATCH_SIZE = 250;

export function toJsonBatches(rows: object[]): JsonBatches {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, index) =>
    JSON.stringify(rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)),
  );
}

export function parseJsonBatches<Row>(batches: JsonBatches): Row[] {
  return batches.flatMap((batch): Row[] => JSON.parse(batch));
}
