import { deriveRepeatKey } from '@chanjang/core';

import { buildTestCustomer, MENU, startReview, startReviewOfTwoOrders } from '@/test/pasteReview';

import { findEarlierOrders } from './reviewEntries';

const SAME_NAME_CUSTOMERS = [
  buildTestCustomer({ id: 'first', name: '김민지', phone: '01011112222' }),
  buildTestCustomer({ id: 'second', name: '김민지', phone: '01033334444' }),
];

function listPreviews(entries) {
  return entries.map(({ form }) => form.preview);
}

function listSenders(entries) {
  return entries.map(({ draft }) => draft.sender);
}

it('sorts messages into the four groups', () => {
  const groups = startReview('가은: 잡채 2\n나래: 찌개 1개\n다솜: 잡채 취소할게요\n라희: 감사합니다').getGroups();

  expect(Object.values(groups).map(listSenders)).toEqual([['가은'], ['나래'], ['다솜'], ['라희']]);
});

describe('customers', () => {
  it("gives an unknown sender's messages one new customer, with the phone number of any of them", () => {
    const [first, second] = listPreviews(
      startReviewOfTwoOrders('가은: 잡채 1\n가은: 김치찌개 1 010-5555-6666').getGroups().ready,
    );

    expect(first).toMatchObject({ customerId: second.customerId, customerPhone: '01055556666' });
  });

  it('keeps senders with one name and different phone numbers apart', () => {
    const { ready } = startReviewOfTwoOrders('가은: 잡채 1 010-1111-2222\n가은: 김치찌개 1 010-5555-6666').getGroups();

    expect(new Set(listPreviews(ready).map(({ customerId }) => customerId)).size).toBe(2);
  });

  it('does not reuse the id of a removed customer', () => {
    const { customer } = startReview('가은: 잡채 1').getGroups().ready[0].form;

    const { ready } = startReview('가은: 잡채 1', { customers: [{ ...customer, status: 'deleted' }] }).getGroups();

    expect(ready[0].form.customer.id).not.toBe(customer.id);
  });

  it("applies a chosen customer to the sender's other drafts", () => {
    const review = startReviewOfTwoOrders('김민지: 잡채 1\n김민지: 김치찌개 2', { customers: SAME_NAME_CUSTOMERS });

    review.correctEntry(review.getGroups().needsReview[0], { input: { customer: { kind: 'existing', id: 'second' } } });

    expect(listPreviews(review.getGroups().ready)).toMatchObject([{ customerId: 'second' }, { customerId: 'second' }]);
  });

  it("spends prepaid in message order across one customer's drafts", () => {
    const customers = [buildTestCustomer({ id: 'gaeun', name: '가은', prepaidBalance: 10_000 })];

    const { ready } = startReviewOfTwoOrders('가은: 잡채 1\n가은: 김치찌개 1', { customers }).getGroups();

    expect(listPreviews(ready)).toMatchObject([{ prepaidApplied: 6000 }, { prepaidApplied: 4000 }]);
  });
});

describe('fields', () => {
  it('applies the default fulfilment only where none is stated', () => {
    const review = startReview('가은: 잡채 1 101동 202호\n나래: 잡채 1 포장이요');

    review.updateReview({ defaultFulfilment: 'delivery' });

    expect(listPreviews(review.getGroups().ready)).toMatchObject([
      { fulfilment: 'delivery' },
      { fulfilment: 'pickup' },
    ]);
  });

  it('requires a review of a delivery without any known address', () => {
    const customers = [buildTestCustomer({ id: 'gaeun', name: '가은', address: '중동 12' })];

    const { needsReview } = startReview('가은: 잡채 1 배달이요\n나래: 잡채 1 배달이요', { customers }).getGroups();

    expect(listSenders(needsReview)).toEqual(['나래']);
  });

  it('cuts rawMessage to 5,000 characters', () => {
    const { ready, needsReview } = startReview(`[가은] [오후 2:30] 잡채 1 ${'감사합니다 '.repeat(1000)}`).getGroups();

    expect([...ready, ...needsReview][0].input.rawMessage).toHaveLength(5000);
  });
});

describe('stock', () => {
  const THREAD = '가은: 잡채 3\n나래: 잡채 3';

  it('goes to the earlier message', () => {
    expect(startReview(THREAD).getGroups().needsReview).toMatchObject([
      { draft: { sender: '나래' }, shortages: [{ remainingQty: 2 }] },
    ]);
  });

  it('is released by a draft that is left out', () => {
    const review = startReview(THREAD);

    review.correctEntry(review.getGroups().ready[0], { isExcluded: true });

    expect(listSenders(review.getGroups().ready)).toEqual(['나래']);
  });

  it.each([
    [true, 2],
    [false, 1],
  ])('with an override and isOwner %s leaves %i drafts ready', (isOwner, expectedCount) => {
    const review = startReview(THREAD, { isOwner });

    review.correctEntry(review.getGroups().needsReview[0], { isStockOverridden: true });

    expect(review.getGroups().ready).toHaveLength(expectedCount);
  });

  it('needs a new override after a quantity changes', () => {
    const review = startReview(THREAD);
    const [entry] = review.getGroups().needsReview;
    review.correctEntry(entry, { isStockOverridden: true });

    review.correctEntry(entry, { input: { quantities: { japchae: 30 } } });

    expect(listSenders(review.getGroups().needsReview)).toEqual(['나래']);
  });
});

describe('warnings', () => {
  it('warns again about a second change after the first was dismissed', () => {
    const text = '가은: 잡채 2\n가은: 잡채 하나 빼주세요';
    const review = startReview(text);
    const [entry] = review.getGroups().needsReview;
    review.correctEntry(entry, { closedKeys: [entry.warnings[0].key] });

    review.updateReview({ text: `${text}\n가은: 주문 취소할게요` });

    expect(review.getGroups().needsReview[0].warnings).toMatchObject([{ text: '주문 취소할게요' }]);
  });

  it('warns when a follow-up arrives for a corrected draft', () => {
    const review = startReview('가은: 잡채 2');
    review.correctEntry(review.getGroups().ready[0], { input: { fulfilment: 'pickup' } });

    review.updateReview({ text: '가은: 잡채 2\n가은: 배달이요' });

    expect(review.getGroups().needsReview[0].warnings).toMatchObject([{ reason: 'extended' }]);
  });

  it('warns when an item that the user added leaves the menu', () => {
    const review = startReview('가은: 잡채 2');
    review.correctEntry(review.getGroups().ready[0], { input: { quantities: { 'bean-stew': 1 } } });

    review.context.menu = { ...MENU, items: MENU.items.slice(0, 2) };

    expect(review.getGroups().needsReview[0].warnings).toMatchObject([{ reason: 'removedItem' }]);
  });

  it('warns about a message that was saved on another menu', () => {
    const review = startReview('가은: 잡채 2', { customers: [buildTestCustomer({ id: 'gaeun', name: '가은' })] });
    review.context.orders = listPreviews(review.getGroups().ready);

    review.context.menu = { ...MENU, id: 'other-menu' };

    expect(review.getGroups().needsReview[0].warnings).toMatchObject([{ reason: 'duplicateOrder' }]);
  });

  it('warns about an edited comment that was applied on another menu', () => {
    const review = startReview('가은: 잡채 3', { customers: [buildTestCustomer({ id: 'gaeun', name: '가은' })] });
    const [order] = listPreviews(review.getGroups().ready);
    review.context.orders = [{ ...order, rawMessage: '잡채 2\n잡채 3' }];

    review.context.menu = { ...MENU, id: 'other-menu' };

    expect(review.getGroups().needsReview[0].warnings).toMatchObject([{ reason: 'duplicateOrder' }]);
  });
});

describe('turning a skipped message into an order', () => {
  it('parses a message from an earlier day', () => {
    const review = startReview('2027년 3월 8일 오전 10:09, 가은 : 잡채 2개요');

    review.correctEntry(review.getGroups().skipped[0], { isPromoted: true });

    expect(listPreviews(review.getGroups().ready)).toMatchObject([{ lines: [{ menuItemId: 'japchae', qty: 2 }] }]);
  });

  it("proposes no customer for the store's own message", () => {
    const review = startReview('[Sodam] [오후 2:30] 잡채 2개');

    review.correctEntry(review.getGroups().skipped[0], { isPromoted: true });

    expect(listPreviews(review.getGroups().needsReview)).toMatchObject([{ customerId: null }]);
  });

  it('gives a saved message a second order id', () => {
    const review = startReview('가은: 잡채 2');
    const [{ draft, form }] = review.getGroups().ready;
    const messageKey = deriveRepeatKey(draft.messageKey);
    review.context.orders = [form.preview];

    review.correctEntry({ draft: { ...draft, messageKey } }, { isPromoted: true });

    expect(listPreviews(review.getGroups().needsReview)).toMatchObject([{ id: messageKey, total: 12_000 }]);
  });
});

it('keeps left-out and handled messages skipped in a new review of the same menu', () => {
  const text = '가은: 잡채 2\n나래: 취소할게요';
  const review = startReview(text);
  const { ready, changes } = review.getGroups();
  for (const entry of [...ready, ...changes]) review.correctEntry(entry, { isExcluded: true });

  const newReview = startReview(text, { menu: review.context.menu });

  expect(newReview.getGroups().skipped).toMatchObject([{ reason: 'excluded' }, { reason: 'handled' }]);
});

it('makes a left-out message ready again when it is restored', () => {
  const review = startReview('가은: 잡채 2');
  review.correctEntry(review.getGroups().ready[0], { isExcluded: true });

  review.correctEntry(review.getGroups().skipped[0], { isExcluded: false });

  expect(review.getGroups().ready).toHaveLength(1);
});

it('applies a correction that release 1.0.0 stored', () => {
  const review = startReview('가은: 찌개 2개');
  const { messageKey } = review.getGroups().needsReview[0].draft;
  const correction = { input: { quantities: { 'bean-stew': 2 } }, closedKeys: ['ambiguousItem:0:5'], textLength: 5 };

  review.updateReview({ corrections: { [messageKey]: correction } });

  expect(listPreviews(review.getGroups().ready)).toMatchObject([{ total: 14_000 }]);
});

describe("the previous evening's messages", () => {
  const THREAD = '2027. 3. 9. 21:00, 가은 : 잡채 2\n2027. 3. 9. 21:05, 나래 : 감사합니다';

  it('are counted when they read as orders', () => {
    expect(findEarlierOrders(startReview(THREAD).getGroups())).toEqual({ date: '2027-03-09', count: 1 });
  });

  it('are included from sinceDate on', () => {
    const review = startReview(THREAD);

    review.updateReview({ sinceDate: '2027-03-09' });

    expect(listSenders(review.getGroups().ready)).toEqual(['가은']);
  });
});

it('moves an order to the menu of the day that it asks for', () => {
  const items = [{ ...MENU.items[0], id: 'next-japchae', price: 6500 }];
  const review = startReview('가은: 내일 잡채 2개요', {
    requestedMenus: [{ ...MENU, id: 'next', date: '2027-03-11', items }],
  });

  review.correctEntry(review.getGroups().needsReview[0], { isMoved: true });

  expect(listPreviews(review.getGroups().ready)).toMatchObject([{ businessDate: '2027-03-11', total: 13_000 }]);
});
