import type {
  AliasesByDishId,
  Fulfilment,
  Menu,
  MutationInput,
  OrderDraft,
  OrderIssue,
  ParsedLine,
  ThreadDecisions,
} from '@chanjang/core';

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
  /** Only release 1.0.0 stored `true` here. The menu's skippedMessageKeys hold the decision for every phone. */
  isExcluded?: boolean;
  isStockOverridden?: boolean;
  /** The sender's later messages whose changes are part of `input`. */
  appliedChanges?: Pick<OrderDraft, 'messageKey' | 'text'>[];
  /** The order goes on the menu of the draft's requestedDate. */
  isMoved?: boolean;
  /** Why the last save was rejected. */
  rejectionMessage?: string;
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
  /** Earlier days' messages count from this date on. */
  sinceDate?: string;
  /** The messageKeys that were saved from this `text`. */
  savedKeys?: string[];
  /** The aliases with which `text` is read. */
  aliasesByDishId?: AliasesByDishId;
};

export type UpdateReview = (update: (review: PasteReview) => PasteReview) => void;

export const EMPTY_CORRECTION: DraftCorrection = { input: EMPTY_INPUT, closedKeys: [] };

/** Returns a review into which nothing has been pasted yet. */
export function createReview(date: string, menuId: string): PasteReview {
  return { date, menuId, text: '', pastedAt: '', defaultFulfilment: 'pickup', corrections: {}, customerChoices: {} };
}

/** Returns the aliases for the next paste. A correction applies to one reading, so an unsaved one keeps the old aliases. */
export function selectAliases(review: PasteReview, currentAliases: AliasesByDishId): AliasesByDishId | undefined {
  const areCorrectionsSaved = Object.keys(review.corrections).every((messageKey) =>
    review.savedKeys?.includes(messageKey),
  );
  return areCorrectionsSaved ? currentAliases : review.aliasesByDishId;
}

/** Drops the text and all personal data. */
export function clearReview({ date, menuId, pastedAt, sinceDate }: PasteReview): PasteReview {
  return { ...createReview(date, menuId), pastedAt, sinceDate };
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

export function collectDecisions(
  { corrections, customerChoices, sinceDate, savedKeys }: PasteReview,
  { skippedMessageKeys }: Menu,
): ThreadDecisions {
  const listKeys = (flag: 'isPromoted' | 'isExcluded'): string[] =>
    Object.keys(corrections).filter((messageKey) => corrections[messageKey]?.[flag]);
  return {
    promotedKeys: new Set(listKeys('isPromoted')),
    excludedKeys: new Set([...skippedMessageKeys, ...listKeys('isExcluded')]),
    savedKeys: new Set(savedKeys),
    sinceDate: sinceDate ?? null,
    findChosenCustomerId(draft) {
      const choice = customerChoices[getSenderKey(draft)];
      return choice?.kind === 'existing' ? choice.id : undefined;
    },
  };
}

/** Closes `issues` and adds the chosen `line`, if any, to `quantities`. */
export function buildIssueChanges(
  issues: OrderIssue[],
  line: ParsedLine | null,
  quantities: OrderInput['quantities'],
): CorrectionChanges {
  const closedKeys = issues.map(getIssueKey);
  if (!line) return { closedKeys };
  return { closedKeys, input: { quantities: { [line.menuItemId]: (quantities[line.menuItemId] ?? 0) + line.qty } } };
}

/** Any change clears the last rejection, and a changed quantity clears a stock override. */
export function mergeCorrection(correction: DraftCorrection, changes: CorrectionChanges): DraftCorrection {
  const hasQtyChanges = Object.keys(changes.input?.quantities ?? {}).length > 0;
  return {
    ...correction,
    rejectionMessage: undefined,
    isStockOverridden: correction.isStockOverridden && !hasQtyChanges,
    ...changes,
    isExcluded: undefined,
    input: mergeInputs(correction.input, changes.input ?? {}),
    closedKeys: [...correction.closedKeys, ...(changes.closedKeys ?? [])],
    appliedChanges: [...(correction.appliedChanges ?? []), ...(changes.appliedChanges ?? [])],
  };
}

/** A chosen customer applies to every draft of the same sender. */
export function correctDraft(review: PasteReview, draft: OrderDraft, changes: CorrectionChanges): PasteReview {
  const { corrections, customerChoices } = review;
  const { customer, ...input } = changes.input ?? {};
  // Corrections name the items of one menu, so they do not follow a draft to another.
  const previousCorrection = changes.isMoved === undefined ? corrections[draft.messageKey] : undefined;
  const correction = mergeCorrection(previousCorrection ?? EMPTY_CORRECTION, { ...changes, input });
  const textLength = changes.input ? draft.text.length : correction.textLength;
  return {
    ...review,
    corrections: { ...corrections, [draft.messageKey]: { ...correction, textLength } },
    customerChoices: customer ? { ...customerChoices, [getSenderKey(draft)]: customer } : customerChoices,
  };
}

/** Returns the mutation that records changes.isExcluded in the menu, also for the message that cancelled `draft`. */
export function buildSkipMutation(
  menuId: string,
  draft: OrderDraft,
  { isExcluded, appliedChanges = [] }: CorrectionChanges,
): MutationInput<'setMessagesSkipped'> | null {
  if (isExcluded === undefined) return null;
  const messageKeys = [draft, ...appliedChanges].map(({ messageKey }) => messageKey);
  return { type: 'setMessagesSkipped', menuId, body: { messageKeys, isSkipped: isExcluded } };
}
