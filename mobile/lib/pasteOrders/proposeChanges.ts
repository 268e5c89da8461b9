import {
  buildStatusMutations,
  isFinalStatus,
  proposeEdits,
  type MutationInput,
  type Order,
  type OrderDraft,
  type ParsedThread,
  type ProposedEdit,
} from '@chanjang/core';

import { buildAddressMutation, buildSaveMutations } from '@/lib/orderForm/orderFormMutations';
import {
  appendLine,
  convertOrderToInput,
  diffInputs,
  mergeInputs,
  toQuantities,
  type OrderInput,
} from '@/lib/orderForm/orderInput';
import { resolveOrderForm, type ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';

import type { CorrectionChanges } from './pasteReview';
import type { OrderEntry, ReviewContext } from './reviewEntries';

/** The saved and the unsaved orders that a message concerns, oldest first. */
export type MessageLinks = { orders: Order[]; entries: OrderEntry[] };

/** One way to apply a change. */
export type ChangeProposal = {
  kind: ProposedEdit['kind'];
  before: Order;
  /** The changed fields. A cancellation has none. */
  input: OrderInput;
  /** Its preview is the order after the change. */
  form: ResolvedOrderForm;
  /** Set when the order is not saved yet. */
  entry?: OrderEntry;
};

function convertEditToInput(
  { kind, lines, fulfilment, address, requestedTime, memo }: ProposedEdit,
  before: Order,
): OrderInput {
  if (kind === 'cancel') return { quantities: {} };
  const removedLines = before.lines.map(({ menuItemId }) => ({ menuItemId, qty: 0 }));
  const input = {
    quantities: toQuantities([...removedLines, ...lines]),
    fulfilment,
    address: address ?? undefined,
    requestedTime,
    memo: memo ?? undefined,
  };
  return diffInputs(input, convertOrderToInput(before));
}

/** The order's rawMessage records the change, so that no phone proposes it again. */
function resolveSavedOrderForm(
  order: Order,
  input: OrderInput,
  change: OrderDraft,
  context: ReviewContext,
): ResolvedOrderForm {
  const rawMessage = appendLine(order.rawMessage, change.text);
  const ids = { orderId: order.id, temporaryNumber: '', newCustomerId: '' };
  const formInput = mergeInputs(convertOrderToInput(order), { ...input, rawMessage });
  return resolveOrderForm(formInput, { ...context, order, ids, customers: [] }, order.createdAt);
}

/** Returns the readings of `change` for the latest linked order to which it applies, likeliest first. */
export function proposeChanges(
  change: OrderDraft,
  links: MessageLinks,
  thread: ParsedThread,
  context: ReviewContext,
): ChangeProposal[] {
  function listProposals(before: Order, entry?: OrderEntry): ChangeProposal[] {
    const isRewrite =
      before.source === 'comment' && !thread.messages.some(({ messageKey }) => messageKey === before.id);
    return proposeEdits(change.text, before, { menuIndex: thread.menuIndex, isRewrite }).map((edit) => {
      const input = convertEditToInput(edit, before);
      const form = entry
        ? resolveOrderForm(mergeInputs(entry.input, input), entry.form, before.createdAt)
        : resolveSavedOrderForm(before, input, change, context);
      return { kind: edit.kind, before, input, form, entry };
    });
  }

  const proposalLists = [
    ...links.orders.filter(({ status }) => !isFinalStatus(status)).map((order) => listProposals(order)),
    ...links.entries
      .filter(({ form }) => form.menu.id === thread.menuId)
      .map((entry) => listProposals(entry.form.preview, entry)),
  ];
  return proposalLists.filter((proposals) => proposals.length > 0).at(-1) ?? [];
}

/** Returns the mutations that apply `proposal` to a saved order. */
export function buildChangeMutations({ kind, form }: ChangeProposal, now: string): MutationInput[] {
  const laterMutations =
    kind === 'cancel' ? buildStatusMutations(form.preview, 'cancelled', now) : [buildAddressMutation(form)];
  return [...buildSaveMutations(form, { now }), ...laterMutations].filter((mutation) => mutation !== null);
}

/** Returns the correction that applies `proposal` to an unsaved order. */
export function buildChangeCorrection(
  { kind, input }: ChangeProposal,
  { messageKey, text }: OrderDraft,
): CorrectionChanges {
  const changes = { input, appliedChanges: [{ messageKey, text }] };
  return kind === 'cancel' ? { ...changes, isExcluded: true } : changes;
}
