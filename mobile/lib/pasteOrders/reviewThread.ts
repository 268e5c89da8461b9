import {
  addDishAliases,
  allocateStock,
  classifyDrafts,
  LIMITS,
  normalizePhone,
  omitRequestedDay,
  parseOrderMessage,
  type MenuDay,
  type OrderDraft,
  type ParsedThread,
} from '@chanjang/core';

import { getCurrentTime } from '@/lib/clock/serverClock';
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
  collectDecisions,
  EMPTY_CORRECTION,
  listOpenIssues,
  getSenderKey,
  type DraftCorrection,
  type PasteReview,
} from './pasteReview';
import {
  groupEntries,
  type MessageReason,
  type OrderEntry,
  type ReviewContext,
  type ReviewEntry,
  type ReviewGroups,
  isReady,
} from './reviewEntries';

/** A draft's further issues appear as these are closed. */
const MAX_OPEN_ISSUE_COUNT = 10;

function buildDraftInput({ parsedOrder, text }: OrderDraft, correction: DraftCorrection): OrderInput {
  const texts = [text, ...(correction.appliedChanges ?? []).map((change) => change.text)];
  const messageInput = {
    ...convertParsedOrderToInput(parsedOrder),
    rawMessage: texts.join('\n').slice(0, LIMITS.rawMessageLength),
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
  return resolveOrderForm(
    input,
    { menu, store, userId, ids, customers: [], findCustomer },
    getCurrentTime().toISOString(),
  );
}

function findRequestedMenu({ requestedDate }: OrderDraft, { requestedMenus }: ReviewContext): MenuDay | undefined {
  return requestedMenus.find(({ date }) => date === requestedDate);
}

/** Reads the draft against the menu of the day that it asks for. */
function moveDraft(draft: OrderDraft, { aliasesByDishId }: PasteReview, context: ReviewContext): OrderDraft {
  const menu = findRequestedMenu(draft, context);
  if (!menu) return draft;
  const parsedOrder = parseOrderMessage(draft.text, addDishAliases(menu.items, aliasesByDishId));
  return { ...draft, parsedOrder: omitRequestedDay(parsedOrder) };
}

function getMessageReason({ status }: OrderDraft, isExcluded: boolean, isApplied: boolean): MessageReason {
  if (isApplied) return 'applied';
  if (status === 'order') return 'excluded';
  return status === 'change' && isExcluded ? 'handled' : status;
}

/** Applies the user's corrections and the live data to a thread. Stock and prepaid are spent in message order. */
export function reviewThread(thread: ParsedThread, review: PasteReview, context: ReviewContext): ReviewGroups {
  const { menu, requestedMenus, orders, senderIndex } = context;
  const getCorrection = (draft: OrderDraft): DraftCorrection =>
    review.corrections[draft.messageKey] ?? EMPTY_CORRECTION;
  const decisions = collectDecisions(review, menu);
  const isExcluded = (draft: OrderDraft): boolean => decisions.excludedKeys.has(draft.messageKey);
  const isOrder = (draft: OrderDraft): boolean => draft.status === 'order' && !isExcluded(draft);
  const appliedChanges = Object.values(review.corrections).flatMap((correction) => correction.appliedChanges ?? []);
  const appliedKeys = new Set(appliedChanges.map(({ messageKey }) => messageKey));
  const getReason = (draft: OrderDraft): MessageReason =>
    getMessageReason(draft, isExcluded(draft), appliedKeys.has(draft.messageKey));

  const drafts = classifyDrafts(thread, { senderIndex, existingOrders: orders, ...decisions }).map((draft) =>
    getCorrection(draft).isMoved ? moveDraft(draft, review, context) : draft,
  );
  const orderDrafts = drafts.filter(isOrder);
  const changeDrafts = drafts.filter((draft) => getReason(draft) === 'change');
  const shortagesByKey = allocateStock(
    orderDrafts.map((draft) => ({ ...draft, lines: toLines(buildDraftInput(draft, getCorrection(draft)).quantities) })),
    [menu, ...requestedMenus].flatMap(({ items }) => items),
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
    const requestedMenu = findRequestedMenu(draft, context);
    const draftMenu = correction.isMoved && requestedMenu ? requestedMenu : menu;
    const form = resolveDraftForm(draft, input, { ...context, menu: draftMenu, findCustomer });
    return {
      kind: 'order',
      draft,
      input,
      form,
      requestedMenu,
      isPromoted: correction.isPromoted === true,
      isFulfilmentDefault: statedInput.fulfilment === undefined,
      openIssues: listOpenIssues(draft.parsedOrder.issues, correction).slice(0, MAX_OPEN_ISSUE_COUNT),
      warnings: listWarnings(draft, form, correction),
      fieldErrors: findFieldErrors(form, context.locale),
      shortages: shortagesByKey.get(draft.messageKey) ?? [],
      isStockOverridden: context.isOwner && correction.isStockOverridden === true,
      rejectionMessage: correction.rejectionMessage,
    };
  }

  const entries: ReviewEntry[] = [];
  for (const draft of drafts) {
    if (isOrder(draft)) {
      const entry = buildOrderEntry(draft);
      if (isReady(entry)) recordOrder(entry.form);
      entries.push(entry);
    } else {
      entries.push({ kind: 'message', draft, reason: getReason(draft) });
    }
  }
  return groupEntries(entries);
}
