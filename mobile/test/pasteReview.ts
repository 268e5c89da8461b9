import {
  applyMenuDayChanges,
  applyMutation,
  buildCustomer,
  buildEmptyMenuDay,
  buildSenderIndex,
  parseThreadMessage,
  prepareThread,
} from '@chanjang/core';

import { buildSkipMutation, correctDraft, createReview } from '@/lib/pasteOrders/pasteReview';
import { reviewThread } from '@/lib/pasteOrders/reviewThread';

const DATE = '2027-03-10';
const STORE = { id: 'store-1', regions: [], defaultDeliveryFee: 3000, freeDeliveryThreshold: null };

export const MENU = applyMenuDayChanges(buildEmptyMenuDay(STORE.id, DATE, 'aaaaaaaaaaaaaaaa'), {
  items: [
    { id: 'japchae', name: '잡채', price: 6000, closingQty: 5 },
    { id: 'kimchi-stew', name: '김치찌개', price: 7000 },
    { id: 'bean-stew', name: '된장찌개', price: 7000 },
  ],
});

export function buildTestCustomer(fields) {
  return { ...buildCustomer(fields, STORE), ...fields };
}

/** Returns a review of `text` on MENU without a screen. Assigning to `context` acts as a live update. */
export function startReview(text: string, { customers = [], ...contextFields } = {}) {
  let review = { ...createReview(DATE, MENU.id), text };
  const context = {
    menu: MENU,
    store: STORE,
    userId: 'user-1',
    isOwner: true,
    locale: 'en',
    orders: [],
    requestedMenus: [],
    senderIndex: buildSenderIndex(customers),
    findCustomer: (customerId) => customers.find(({ id }) => id === customerId),
    ...contextFields,
  };

  function getThread() {
    const thread = prepareThread({
      text: review.text,
      menu: context.menu,
      date: DATE,
      storeName: 'Sodam',
      now: new Date(DATE),
    });
    return { ...thread, messageDrafts: thread.messages.map((message) => parseThreadMessage(message, thread)) };
  }

  function correctEntry({ draft }, changes) {
    review = correctDraft(review, draft, changes);
    const skipMutation = buildSkipMutation(context.menu.id, draft, changes);
    if (skipMutation)
      [context.menu] = applyMutation(skipMutation, { entities: { findMenu: () => context.menu } }).menus;
  }

  return {
    context,
    getReview: () => review,
    updateReview: (fields) => (review = { ...review, ...fields }),
    correctEntry,
    getThread,
    getGroups: () => reviewThread(getThread(), review, context),
  };
}

/** Returns a review in which the user has made the sender's second message a separate order. */
export function startReviewOfTwoOrders(text: string, options = {}) {
  const review = startReview(text, options);
  review.correctEntry(review.getGroups().changes[0], { isPromoted: true });
  return review;
}
