export const SYNC_HEADERS = {
  idempotencyKey: 'idempotency-key',
  /** A UUID. On a read it selects lastAppliedSequence; on a write it owns the sequence number. */
  deviceId: 'x-device-id',
  sequence: 'x-mutation-sequence',
  /** "true" when the device has already reported the mutation to the user as saved. */
  savedOffline: 'x-saved-offline',
} as const;

export const CHANGE_TOPICS = ['orders', 'menus', 'customers', 'dishes', 'standingOrders', 'deposits', 'store'] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/**
 * Names what has changed. The data of a server-sent "change" event is an array of these.
 * 'orders' and 'menus' concern the business date `date`, or any date when it is absent.
 * `deviceId` is the device whose queued mutation caused the change.
 */
export type ChangeEvent = { topic: ChangeTopic; date?: string; deviceId?: string };

/** The server sends a "change" event with an empty array on connection and then at this interval. */
export const EVENT_HEARTBEAT_INTERVAL_MS = 15_000;
