import type { Locale, Order, OrderDraft, OrderIssue, SenderIndex, StockShortage } from '@chanjang/core';

import type { OrderInput } from '@/lib/orderForm/orderInput';
import type { OrderFormContext, ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import type { FieldErrors } from '@/lib/orderForm/validateOrderForm';

import type { DraftWarning } from './draftWarnings';

export const REVIEW_GROUPS = ['ready', 'needsReview', 'changes', 'skipped'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

/** The live data against which a thread is reviewed. */
export type ReviewContext = Pick<OrderFormContext, 'menu' | 'store' | 'userId' | 'findCustomer'> & {
  /** All of the day's orders, including cancelled and pending ones. */
  orders: Order[];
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
  isPromoted: boolean;
  isFulfilmentDefault: boolean;
  openIssues: OrderIssue[];
  warnings: DraftWarning[];
  fieldErrors: FieldErrors;
  shortages: StockShortage[];
  isStockOverridden: boolean;
  refusalMessage?: string;
};

/** A change or a skipped message. */
export type MessageEntry = { kind: 'message'; draft: OrderDraft; isExcluded: boolean };

export type ReviewEntry = OrderEntry | MessageEntry;

/** Each group is in message order. */
export type ReviewGroups = Record<'ready' | 'needsReview', OrderEntry[]> &
  Record<'changes' | 'skipped', MessageEntry[]>;

export function isReady(entry: OrderEntry): boolean {
  const { form, openIssues, warnings, fieldErrors, shortages } = entry;
  const isComplete = form.customer !== null && form.preview.lines.length > 0 && Object.keys(fieldErrors).length === 0;
  const hasDoubts = openIssues.length > 0 || warnings.length > 0 || entry.refusalMessage !== undefined;
  return isComplete && !hasDoubts && (shortages.length === 0 || entry.isStockOverridden);
}

export function groupEntries(entries: ReviewEntry[]): ReviewGroups {
  const groups: ReviewGroups = { ready: [], needsReview: [], changes: [], skipped: [] };
  for (const entry of entries) {
    if (entry.kind === 'order') groups[isReady(entry) ? 'ready' : 'needsReview'].push(entry);
    else groups[entry.draft.status === 'change' && !entry.isExcluded ? 'changes' : 'skipped'].push(entry);
  }
  return groups;
}

/** Returns the drafts that the user has yet to save, leave out or handle. */
export function listOpenDrafts({ ready, needsReview, changes }: ReviewGroups): OrderDraft[] {
  return [...ready, ...needsReview, ...changes].map(({ draft }) => draft);
}
