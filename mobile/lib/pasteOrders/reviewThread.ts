import {
  allocateStock,
  classifyDrafts,
  LIMITS,
  normalizePhone,
  type OrderDraft,
  type ParsedThread,
} from '@chanjang/core';

import {
  convertParsedOrderToInput,
  mergeInputs,
  toLines,
  type CustomerChoice,
  type OrderInput,
} from '@/lib/orderForm/orderInput';
import { resolveOrderForm, type ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import { findFieldErrors } from '@/lib/orderForm/validateOrderForm';

import { createCustomerProposer, createCustomerTracker, deriveNewCustomerId } from './draftCustomers';
import { createWarningLister } from './draftWarnings';
import {
  EMPTY_CORRECTION,
  listOpenIssues,
  getSenderKey,
  listPromotedKeys,
  type DraftCorrection,
  type PasteReview,
} from './pasteReview';
import {
  groupEntries,
  type OrderEntry,
  type ReviewContext,
  type ReviewEntry,
  type ReviewGroups,
  isReady,
} from './reviewEntries';

/** A draft's further issues appear as these are closed. */
const MAX_OPEN_ISSUE_COUNT = 10;

function buildDraftInput({ parsedOrder, text }: OrderDraft, correction: DraftCorrection): OrderInput {
  const messageInput = {
    ...convertParsedOrderToInput(parsedOrder),
    rawMessage: text.slice(0, LIMITS.rawMessageLength),
  };
  return mergeInputs(messageInput, correction.input);
}

/** A new customer with a known phone number is the customer who has that number. */
function matchKnownPhone(choice: CustomerChoice, { senderIndex }: ReviewContext): CustomerChoice {
  const customer = choice.kind === 'new' ? senderIndex.byPhone.get(normalizePhone(choice.phone))?.[0] : undefined;
  return customer ? { kind: 'existing', id: customer.id } : choice;
}

function resolveDraftForm(draft: OrderDraft, input: OrderInput, context: ReviewContext): ResolvedOrderForm {
  const { menu, store, userId, findCustomer } = context;
  const ids = {
    orderId: draft.messageKey,
    // saveEntries generates the temporary number.
    temporaryNumber: '',
    newCustomerId: input.customer?.kind === 'new' ? deriveNewCustomerId(menu.id, input.customer, findCustomer) : '',
  };
  // `customers` serves only a linear search by phone number, which matchKnownPhone replaces.
  return resolveOrderForm(input, { menu, store, userId, ids, customers: [], findCustomer }, new Date().toISOString());
}

/** Applies the user's corrections and the live data to a thread. Stock and prepaid are spent in message order. */
export function reviewThread(thread: ParsedThread, review: PasteReview, context: ReviewContext): ReviewGroups {
  const { menu, orders, senderIndex } = context;
  const getCorrection = (draft: OrderDraft): DraftCorrection =>
    review.corrections[draft.messageKey] ?? EMPTY_CORRECTION;
  const isOrder = (draft: OrderDraft): boolean =>
    (draft.status === 'clear' || draft.status === 'needsReview') && !getCorrection(draft).isExcluded;

  const promotedKeys = listPromotedKeys(review.corrections);
  const drafts = classifyDrafts(thread, { senderIndex, existingOrders: orders, promotedKeys });
  const orderDrafts = drafts.filter(isOrder);
  const changeDrafts = drafts.filter(({ status }) => status === 'change');
  const shortagesByKey = allocateStock(
    orderDrafts.map((draft) => ({ ...draft, lines: toLines(buildDraftInput(draft, getCorrection(draft)).quantities) })),
    menu.items,
  );
  const proposeCustomer = createCustomerProposer(
    drafts.filter((draft) => isOrder(draft) || draft.status === 'alreadySaved'),
  );
  const listWarnings = createWarningLister([...orderDrafts, ...changeDrafts], orders, menu.id);
  const { findCustomer, recordOrder } = createCustomerTracker(context.findCustomer);

  function buildOrderEntry(draft: OrderDraft): OrderEntry {
    const correction = getCorrection(draft);
    const statedInput = buildDraftInput(draft, correction);
    const input = {
      ...statedInput,
      source: thread.source,
      customer: matchKnownPhone(review.customerChoices[getSenderKey(draft)] ?? proposeCustomer(draft), context),
      fulfilment: statedInput.fulfilment ?? review.defaultFulfilment,
    };
    const form = resolveDraftForm(draft, input, { ...context, findCustomer });
    return {
      kind: 'order',
      draft,
      input,
      form,
      isPromoted: correction.isPromoted === true,
      isFulfilmentDefault: statedInput.fulfilment === undefined,
      openIssues: listOpenIssues(draft.parsedOrder.issues, correction).slice(0, MAX_OPEN_ISSUE_COUNT),
      warnings: listWarnings(draft, form, correction),
      fieldErrors: findFieldErrors(form, context.locale),
      shortages: shortagesByKey.get(draft.messageKey) ?? [],
      isStockOverridden: context.isOwner && correction.isStockOverridden === true,
      refusalMessage: correction.refusalMessage,
    };
  }

  const entries: ReviewEntry[] = [];
  for (const draft of drafts) {
    if (isOrder(draft)) {
      const entry = buildOrderEntry(draft);
      if (isReady(entry)) recordOrder(entry.form);
      entries.push(entry);
    } else {
      const isExcluded = draft.status !== 'alreadySaved' && getCorrection(draft).isExcluded === true;
      entries.push({ kind: 'message', draft, isExcluded });
    }
  }
  return groupEntries(entries);
}
