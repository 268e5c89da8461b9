import type { Fulfilment, OrderDraft, OrderIssue, ParsedLine } from '@chanjang/core';

import { EMPTY_INPUT, mergeInputs, type CustomerChoice, type OrderInput } from '@/lib/orderForm/orderInput';

/** What the user decided about one message. */
export type DraftCorrection = {
  input: OrderInput;
  /** The keys of the issues and warnings that the user has dealt with. */
  closedKeys: string[];
  /** The length of the draft's text when `input` last changed. A follow-up message makes the text longer. */
  textLength?: number;
  /** The message is an order, although it was skipped or read as a change. */
  isPromoted?: boolean;
  isExcluded?: boolean;
  isStockOverridden?: boolean;
  /** Why the last save was refused. */
  refusalMessage?: string;
};

export type CorrectionChanges = Partial<Omit<DraftCorrection, 'input'>> & { input?: Partial<OrderInput> };

/** All that is stored of a review. Its drafts are derived from this and from live data. */
export type PasteReview = {
  date: string;
  menuId: string;
  text: string;
  /** Dates relative timestamps such as "3시간 전". */
  pastedAt: string;
  /** Applies to messages that state neither pickup nor delivery. */
  defaultFulfilment: Fulfilment;
  /** By messageKey. */
  corrections: Record<string, DraftCorrection>;
  /** By getSenderKey. */
  customerChoices: Record<string, CustomerChoice>;
};

export type UpdateReview = (update: (review: PasteReview) => PasteReview) => void;

export const EMPTY_CORRECTION: DraftCorrection = { input: EMPTY_INPUT, closedKeys: [] };

/** Returns a review into which nothing has been pasted yet. */
export function createReview(date: string, menuId: string): PasteReview {
  return { date, menuId, text: '', pastedAt: '', defaultFulfilment: 'pickup', corrections: {}, customerChoices: {} };
}

/** A message without a sender shares its key with no other. */
export function getSenderKey({ sender, messageKey }: OrderDraft): string {
  return sender === null ? messageKey : `sender:${sender}`;
}

function getIssueKey({ reason, start, end }: OrderIssue): string {
  return `${reason}:${start}:${end}`;
}

/** Choosing pickup or delivery closes an issue that asks for that choice. */
export function listOpenIssues(issues: OrderIssue[], { closedKeys, input }: DraftCorrection): OrderIssue[] {
  return issues
    .filter((issue) => !closedKeys.includes(getIssueKey(issue)))
    .filter(({ reason }) => reason !== 'unclearFulfilment' || input.fulfilment === undefined);
}

export function listPromotedKeys(corrections: PasteReview['corrections']): Set<string> {
  return new Set(Object.keys(corrections).filter((messageKey) => corrections[messageKey]?.isPromoted));
}

/** Closes `issue` and adds the chosen `line`, if any, to `quantities`. */
export function buildIssueChanges(
  issue: OrderIssue,
  line: ParsedLine | null,
  quantities: OrderInput['quantities'],
): CorrectionChanges {
  const closedKeys = [getIssueKey(issue)];
  if (!line) return { closedKeys };
  return { closedKeys, input: { quantities: { [line.menuItemId]: (quantities[line.menuItemId] ?? 0) + line.qty } } };
}

/** Any change clears the last refusal, and a changed quantity clears a stock override. */
export function mergeCorrection(correction: DraftCorrection, changes: CorrectionChanges): DraftCorrection {
  const hasQtyChanges = Object.keys(changes.input?.quantities ?? {}).length > 0;
  return {
    ...correction,
    refusalMessage: undefined,
    isStockOverridden: correction.isStockOverridden && !hasQtyChanges,
    ...changes,
    input: mergeInputs(correction.input, changes.input ?? {}),
    closedKeys: [...correction.closedKeys, ...(changes.closedKeys ?? [])],
  };
}

/** A chosen customer applies to every draft of the same sender. */
export function correctDraft(review: PasteReview, draft: OrderDraft, changes: CorrectionChanges): PasteReview {
  const { corrections, customerChoices } = review;
  const { customer, ...input } = changes.input ?? {};
  const correction = mergeCorrection(corrections[draft.messageKey] ?? EMPTY_CORRECTION, { ...changes, input });
  const textLength = changes.input ? draft.text.length : correction.textLength;
  return {
    ...review,
    corrections: { ...corrections, [draft.messageKey]: { ...correction, textLength } },
    customerChoices: customer ? { ...customerChoices, [getSenderKey(draft)]: customer } : customerChoices,
  };
}
