/** The storage keys that hold data of the store, apart from the replica. They are removed when a session ends. */
export const STORE_DATA_KEYS = {
  account: 'account',
  printQueue: 'print-queue',
  pasteReviews: 'paste-reviews',
} as const;
