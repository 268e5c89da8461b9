import type { Locale, MenuDay, Order, OrderDraft, OrderIssue, SenderIndex, StockShortage } from '@chanjang/core';

import type { OrderInput } from '@/lib/orderForm/orderInput';
import type { OrderFormContext, ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { FieldErrors } from '@/lib/orderForm/validateOrderForm';

import type { DraftWarning } from './draftWarnings';

export const REVIEW_GROUPS = ['ready', 'needsReview', 'changes', 'skipped'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

/** The live data against which a thread is reviewed. */
export type ReviewContext = Pick<OrderFormContext, 'menu' | 'store' | 'userId' | 'findCustomer'> & {
  /** The orders of every date that the thread may concern, including cancelled and pending ones. */
  orders: Order[];
  /** The menus of the other dates that messages ask for. */
  requestedMenus: MenuDay[];
  senderIndex: SenderIndex;
  isOwner: boolean;
  locale: Locale;
};

/** A message that is to become an order. */
export type OrderEntry = {
  kind: 'order';
  draft: OrderDraft;
  /** The user's corrections over the values of the message. */
  input: OrderInput;
  form: ResolvedOrderForm;
  /** The menu of draft.requestedDate, if there is one. */
  requestedMenu?: MenuDay;
  isPromoted: boolean;
  isFulfilmentDefault: boolean;
  openIssues: OrderIssue[];
  warnings: DraftWarning[];
  fieldErrors: FieldErrors;
  shortages: StockShortage[];
  isStockOverridden: boolean;
  rejectionMessage?: string;
};

export type MessageReason = 'change' | 'applied' | 'handled' | 'excluded' | 'alreadySaved' | 'earlierDay' | 'notOrder';

/** A change or a skipped message. */
export type MessageEntry = { kind: 'message'; draft: OrderDraft; reason: MessageReason };

export type ReviewEntry = OrderEntry | MessageEntry;

/** Each group is in message order. */
export type ReviewGroups = Record<'ready' | 'needsReview', OrderEntry[]> &
  Record<'changes' | 'skipped', MessageEntry[]>;

export function isReady(entry: OrderEntry): boolean {
  const { form, openIssues, warnings, fieldErrors, shortages } = entry;
  const isComplete = form.customer !== null && form.preview.lines.length > 0 && Object.keys(fieldErrors).length === 0;
  const hasOpenProblems = openIssues.length > 0 || warnings.length > 0 || entry.rejectionMessage !== undefined;
  return isComplete && !hasOpenProblems && (shortages.length === 0 || entry.isStockOverridden);
}

export function groupEntries(entries: ReviewEntry[]): ReviewGroups {
  const groups: ReviewGroups = { ready: [], needsReview: [], changes: [], skipped: [] };
  for (const entry of entries) {
    if (entry.kind === 'order') groups[isReady(entry) ? 'ready' : 'needsReview'].push(entry);
    else groups[entry.reason === 'change' ? 'changes' : 'skipped'].push(entry);
  }
  return groups;
}

/** Returns the drafts that the user has yet to save, leave out or handle. */
export function listOpenDrafts({ ready, needsReview, changes }: ReviewGroups): OrderDraft[] {
  return [...ready, ...needsReview, ...changes].map(({ draft }) => draft);
}

/** Returns the latest earlier date with skipped messages that read as orders, and their count. */
export function findEarlierOrders({ skipped }: ReviewGroups): { date: string; count: number } | null {
  const dates = skipped
    .filter(({ reason, draft }) => reason === 'earlierDay' && draft.parsedOrder.kind === 'order')
    .flatMap(({ draft }) => draft.date ?? [])
    .sort();
  const date = dates.at(-1);
  return date ? { date, count: dates.length - dates.indexOf(date) } : null;
}
