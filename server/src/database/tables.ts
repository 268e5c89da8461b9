import type {
  BankColumns,
  Bundle,
  Customer,
  Deposit,
  Dish,
  DishSize,
  EditEvent,
  Invite,
  Member,
  Menu,
  MenuItem,
  NotificationKind,
  Order,
  OrderGroup,
  OrderLine,
  Passkey,
  Payment,
  PhotoUrls,
  PrepaidEntry,
  StandingLine,
  StandingOrder,
  StatusEvent,
  RevocationCause,
  Store,
} from '@chanjang/core';
import type { ColumnType, Generated, GeneratedAlways, JSONColumnType } from 'kysely';

type WithDefaults<Row, Key extends keyof Row> = Omit<Row, Key> & { [Column in Key]: Generated<Row[Column]> };

/** Preserves insertion order, which timestamps from different devices do not. */
type InsertionOrder = { sort: GeneratedAlways<number> };

/** The revision of the store when the row last changed. An insert must give it; createRevisionPlugin updates it. */
type Replicated = { revision: ColumnType<number, number, never> };

/** A client hash is the HMAC of an IP address. failedClientHashes has one element for each wrong attempt. */
type SignInCodeTable = {
  id: string;
  email: string;
  codeHash: string;
  clientHash: string;
  requestedAt: string;
  /** True from when the mail has been sent until the code is used or replaced. */
  isActive: Generated<boolean>;
  failedClientHashes: Generated<string[]>;
};

type PendingNotificationTable = InsertionOrder & {
  orderId: string;
  storeId: string;
  kind: NotificationKind;
  queuedAt: Generated<string>;
  nextAttemptAt: Generated<string>;
  failureCount: Generated<number>;
  rateLimitCount: Generated<number>;
};

/** `revision` increases with each write transaction of the store. */
type StoreTable = WithDefaults<
  Store & { revision: number },
  | 'locale'
  | 'areLinksPaused'
  | 'notifiesCounterSales'
  | 'isDeliveryEnabled'
  | 'isDeliveryRestricted'
  | 'pickupTimes'
  | 'deliveryTimes'
  | 'defaultDeliveryFee'
  | 'minDeliverySubtotal'
  | 'dishCategories'
  | 'revision'
>;

/** Holds menu days and sales. linkToken is the token to display; `links` has all tokens that resolve. */
export type MenuTable = Pick<
  Menu,
  'id' | 'storeId' | 'kind' | 'status' | 'linkToken' | 'notice' | 'skippedMessageKeys'
> & {
  date: string | null;
  cutoffAt: string | null;
  title: string | null;
  startsAt: string | null;
  endsAt: string | null;
  fulfilmentDate: string | null;
  bundles: JSONColumnType<Bundle[]>;
};

type OrderJsonColumn = 'bundles' | 'corrections' | 'editEvents' | 'stockShortfalls';

export type OrderTable = Omit<
  Order,
  | 'number'
  | 'customerName'
  | 'customerPhone'
  | 'customerRegion'
  | 'lines'
  | 'statusEvents'
  | 'payments'
  | OrderJsonColumn
> & { number: number; isCashReceiptDue: boolean } & { [Column in OrderJsonColumn]: JSONColumnType<Order[Column]> };

type DepositTable = Omit<Deposit, 'duplicateOfTime' | 'allocations' | 'suggestions'> & {
  storeId: string;
  payerKey: string | null;
  fingerprint: string | null;
  fingerprintKeyId: string;
  /** Names the row of bankLayouts with which the deposit was read. */
  headerHash: string | null;
  duplicateOfId: string | null;
};

/** Links a deposit to one payment or one top-up. */
type DepositAllocationTable = InsertionOrder & {
  depositId: string;
  paymentId: string | null;
  prepaidEntryId: string | null;
  amount: number;
  isRecorded: boolean;
  waivedAmount: Generated<number>;
  correctionId: string | null;
  createdBy: string;
  createdAt: string;
};

type StoreDate = { storeId: string; date: string };

/** `scope` is a store id, or a link token for a public request. */
type IdempotencyRecordTable = {
  key: string;
  scope: string;
  storeId: string;
  requestHash: string;
  entityId: string;
  counts: Record<string, number> | null;
  createdAt: string;
};

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = {
  users: { id: string; email: string; createdAt: string };
  signInCodes: SignInCodeTable;
  revokedSessions: { tokenHash: string; cause: RevocationCause };
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
  stores: StoreTable;
  /** `token` is random, so it differs when a restored database reaches the same revision again. */
  storeRevisions: { storeId: string; revision: number; token: Generated<string>; createdAt: Generated<string> };
  members: Member;
  invites: Invite & { storeId: string; usedBy: string | null };
  passkeys: Passkey & { userId: string; credentialId: string; publicKey: Uint8Array; signCount: number };
  passkeyChallenges: { challenge: string; userId: string | null; expiresAt: string };
  menus: MenuTable & Replicated & { isDeleted: Generated<boolean> };
  /** A deleted item keeps its row, because an offline device may already have sold it. */
  menuItems: MenuItem & Replicated & { storeId: string; isDeleted: Generated<boolean> };
  dishes: Omit<Dish, keyof PhotoUrls | 'olderServings' | 'sizes'> &
    Replicated & { storeId: string; sizes: JSONColumnType<DishSize[]> };
  standingOrders: Omit<StandingOrder, 'lines'> &
    Replicated & { storeId: string; lines: JSONColumnType<StandingLine[]> };
  photos: { id: string; storeId: string; large: Buffer; thumbnail: Buffer };
  /** menuId is null for a store link. A revoked token keeps its row, so that a late write cannot add it again. */
  links: { token: string; storeId: string; menuId: string | null; isRevoked: Generated<boolean> };
  /** lastEdits holds the latest edit of each field, so that a device can see what its own edit replaced. */
  customers: Customer &
    Replicated & {
      lastEdits: JSONColumnType<Record<string, EditEvent>, never>;
      predatesImportRecords: Generated<boolean>;
    };
  /** `values` holds the cells of an imported row, and is null once its customer has been deleted. */
  importRecords: { storeId: string; rowKey: string; customerId: string; values: object | null };
  orderLines: Omit<OrderLine, 'id'> & { sort: number; isTaxExempt: boolean };
  /** linkToken is the token through which a customer placed the order. */
  orders: OrderTable & Replicated & { linkToken: string | null };
  statusEvents: Omit<StatusEvent, 'id'> & InsertionOrder;
  payments: Payment & InsertionOrder & { storeId: string; orderId: string };
  prepaidEntries: PrepaidEntry & InsertionOrder & { storeId: string };
  deposits: DepositTable;
  depositAllocations: DepositAllocationTable;
  /** A view of depositAllocations. orderId is null for a top-up. */
  depositShares: DepositAllocationTable & { orderId: string | null; customerId: string | null };
  bankLayouts: { storeId: string; headerHash: string; columns: JSONColumnType<BankColumns> };
  dailyOrderTotals: StoreDate & OrderGroup;
  dailyItemTotals: StoreDate & { name: string; qty: number; amount: number };
  dailyPaymentTotals: StoreDate & Pick<Payment, 'method' | 'amount'> & { paymentCount: number };
  pendingNotifications: PendingNotificationTable;
  notificationAlerts: { orderId: string; storeId: string; kind: NotificationKind; failedAt: string };
  idempotencyRecords: IdempotencyRecordTable;
  devices: { storeId: string; userId: string; id: string; lastAppliedSequence: number };
};
