import { describe, expect, it } from 'vitest';
import { buildTestMenuDay } from '../../../test/builders';
import { classifyText } from '../../../test/classifyText';
import { formatMenuPost } from '../../index';

const MENU_DAY = buildTestMenuDay('2027-03-10');
const MENU = { ...MENU_DAY, items: [{ ...MENU_DAY.items[0], id: 'japchae', name: '잡채' }] };
const POST = formatMenuPost({
  categories: [],
  dishesByItemId: {},
  menu: MENU,
  storeName: '소담찬방',
  url: `https://shop.example/order/${MENU.linkToken}`,
  locale: 'ko',
});
const CUSTOMER = { id: 'customer-1', status: 'active', name: '도담맘', phone: null, aliases: [], prepaidBalance: 0 };

function buildDrafts(lines, options = {}) {
  return classifyText(lines.join('\n'), MENU, { customers: [CUSTOMER], ...options });
}

function listStatuses(lines, fields) {
  return buildDrafts(lines, fields).map(({ status }) => status);
}

/** CUSTOMER's pickup order of two japchae. */
function buildOrder(fields = {}) {
  return {
    id: 'order-1',
    menuDayId: MENU.id,
    saleId: null,
    customerId: 'customer-1',
    businessDate: '2027-03-10',
    createdAt: '2027-03-10T02:00:00.000Z',
    source: 'comment',
    status: 'new',
    fulfilment: 'pickup',
    rawMessage: null,
    lines: [{ menuItemId: 'japchae', qty: 2 }],
    ...fields,
  };
}

function buildSavedOrder(lines, fields) {
  const [{ messageKey, text }] = buildDrafts(lines);
  return buildOrder({ id: messageKey, rawMessage: text, ...fields });
}

describe('classification', () => {
  it('classifies each message in message order', () => {
    expect(listStatuses(['도담맘: 잡채 2', '서윤: 호박죽 1', '하준: 취소할게요', '지우: 감사합니다'])).toEqual([
      'order',
      'order',
      'change',
      'notOrder',
    ]);
  });

  it("does not propose a message sent under the store's name", () => {
    expect(listStatuses(['소담찬방: 네 잡채 2개요'])).toEqual(['notOrder']);
  });

  it('reads the comments under a post that the app wrote', () => {
    expect(listStatuses([POST, '도담맘', '잡채 2', '5분 전', '답글쓰기'])).toEqual(['notOrder', 'order']);
  });
});

describe('earlier days', () => {
  it("sets aside a message from before the menu's date", () => {
    expect(listStatuses(['2027. 3. 9. 10:00, 서윤 : 잡채 1', '2027. 3. 10. 10:00, 도담맘 : 잡채 2'])).toEqual([
      'earlierDay',
      'order',
    ]);
  });

  it("keeps a message from the evening before that follows the menu's link", () => {
    const lines = [
      '2027. 3. 9. 10:00, 서윤 : 잡채 1',
      `2027. 3. 9. 19:00, 사장 : ${POST}`,
      '2027. 3. 9. 19:05, 도담맘 : 잡채 2',
    ];

    expect(listStatuses(lines)).toEqual(['earlierDay', 'notOrder', 'order']);
  });

  it("sets aside today's messages on tomorrow's menu", () => {
    const now = new Date('2027-03-09T09:00:00Z');

    expect(listStatuses(['2027. 3. 9. 10:00, 서윤 : 잡채 1'], { now })).toEqual(['earlierDay']);
  });

  it("reads last evening's 내일 as the menu's date", () => {
    const [draft] = buildDrafts(['2027. 3. 9. 20:00, 서윤 : 내일 잡채 1개요'], { sinceDate: '2027-03-09' });

    expect(draft.parsedOrder.needsReview).toBe(false);
  });

  it.each([
    ['내일 잡채 1개요', null],
    ['잡채 1개 내일 5시에 찾을게요', '5시에 찾을게요'],
  ])('omits the day from the memo of last evening\'s "%s"', (text, expectedMemo) => {
    const [draft] = buildDrafts([`2027. 3. 9. 20:00, 서윤 : ${text}`], { sinceDate: '2027-03-09' });

    expect(draft.parsedOrder.memo).toBe(expectedMemo);
  });

  it.each([
    ['2027. 3. 9.', 'alreadySaved'],
    ['2027. 3. 10.', 'order'],
  ])("reads a message of %s with the text of March 9's order as %s", (date, expectedStatus) => {
    const fields = { menuDayId: 'march-9', businessDate: '2027-03-09', createdAt: '2027-03-09T02:00:00.000Z' };
    const options = { existingOrders: [buildOrder({ ...fields, rawMessage: '잡채 2' })], sinceDate: '2027-03-09' };

    expect(listStatuses([`${date} 10:00, 도담맘 : 잡채 2`], options)).toEqual([expectedStatus]);
  });

  it('keeps messages from sinceDate on', () => {
    expect(listStatuses(['2027. 3. 9. 10:00, 서윤 : 잡채 1'], { sinceDate: '2027-03-09' })).toEqual(['order']);
  });
});

describe('pasting again', () => {
  it('proposes only the new messages', () => {
    const existingOrders = [buildSavedOrder(['도담맘: 잡채 2'])];

    expect(listStatuses(['도담맘: 잡채 2', '서윤: 잡채 1'], { existingOrders })).toEqual(['alreadySaved', 'order']);
  });

  it('does not propose a message whose order was cancelled', () => {
    const existingOrders = [buildSavedOrder(['도담맘: 잡채 2'], { status: 'cancelled' })];

    expect(listStatuses(['도담맘: 잡채 2'], { existingOrders })).toEqual(['alreadySaved']);
  });

  it('proposes a second identical message without a sender as a possible duplicate', () => {
    const order = buildSavedOrder(['잡채 2']);

    const [, draft] = buildDrafts(['잡채 2'], { existingOrders: [order] });

    expect(draft).toMatchObject({ status: 'order', linkedOrderIds: [order.id] });
  });

  it('points out an order with the same lines that was entered another way', () => {
    expect(buildDrafts(['도담맘: 잡채 2'], { existingOrders: [buildOrder()] })).toMatchObject([
      { status: 'order', linkedOrderIds: ['order-1'] },
    ]);
  });
});

describe('changes', () => {
  it("links a change to the customer's order on this menu", () => {
    const existingOrders = [buildOrder(), buildOrder({ id: 'order-2', menuDayId: 'other-menu' })];

    expect(buildDrafts(['도담맘: 잡채 취소요'], { existingOrders })[0].linkedOrderIds).toEqual(['order-1']);
  });

  it('links an unsaved order to a later cancellation', () => {
    const [order, change] = buildDrafts(['서윤: 잡채 2', '서윤: 취소할게요']);

    expect(order.linkedDraftKeys).toEqual([change.messageKey]);
  });

  it.each(['잡채 하나 추가요', '잡채 2개도 같이 배달해주세요', '잡채 3', '집에 있었네요'])(
    'reads "%s" after an order as a change',
    (text) => {
      expect(listStatuses(['서윤: 잡채 2', `서윤: ${text}`])).toEqual(['order', 'change']);
    },
  );

  it('reads an edited comment as a change to its order', () => {
    const existingOrders = [buildSavedOrder(['도담맘: 잡채 2개'])];

    expect(listStatuses(['도담맘: 잡채 3개'], { existingOrders })).toEqual(['change']);
  });

  it('proposes only the additions that the order does not record', () => {
    const existingOrders = [buildSavedOrder(['도담맘: 잡채 2'], { rawMessage: '잡채 2\n하나 더요' })];

    const statuses = listStatuses(['도담맘: 잡채 2', '도담맘: 하나 더요', '도담맘: 하나 더요'], { existingOrders });

    expect(statuses).toEqual(['alreadySaved', 'alreadySaved', 'change']);
  });

  it('still skips a question that preceded the saved order', () => {
    const existingOrders = [buildSavedOrder(['도담맘: 잡채 2'])];

    expect(listStatuses(['도담맘: 잡채 있나요?', '도담맘: 잡채 2'], { existingOrders })).toEqual([
      'notOrder',
      'alreadySaved',
    ]);
  });

  it('keeps an order for another day apart', () => {
    const [, draft] = buildDrafts(['서윤: 잡채 2', '서윤: 내일 잡채 1개요']);

    expect(draft).toMatchObject({ status: 'order', requestedDate: '2027-03-11' });
  });
});

describe('follow-ups', () => {
  it("adds a separate fulfilment message to the same sender's order", () => {
    const drafts = buildDrafts(['도담맘: 잡채 2', '서윤: 잡채 1', '도담맘: 배달이요']);

    expect(drafts.map(({ parsedOrder }) => parsedOrder.fulfilment)).toEqual(['delivery', null]);
  });

  it('adds a fulfilment that is asked for as a question', () => {
    expect(buildDrafts(['도담맘: 잡채 2', '도담맘: 배달 가능할까요?'])[0].parsedOrder.fulfilment).toBe('delivery');
  });

  it('adds an address that was sent before the order', () => {
    expect(buildDrafts(['도담맘: 107동 1203호', '도담맘: 잡채 2'])).toMatchObject([
      { parsedOrder: { address: '107동 1203호' } },
    ]);
  });

  it('adds a separate quantity to the dish before it', () => {
    expect(buildDrafts(['도담맘: 잡채 주세요', '도담맘: 3개요'])[0].parsedOrder.lines).toEqual([
      { menuItemId: 'japchae', qty: 3 },
    ]);
  });

  it('does not propose a follow-up that was saved with its order', () => {
    const lines = ['도담맘: 잡채 2', '도담맘: 배달이요'];

    expect(listStatuses(lines, { existingOrders: [buildSavedOrder(lines)] })).toEqual(['alreadySaved', 'alreadySaved']);
  });

  it('turns a follow-up to a saved order into a change of that order', () => {
    const order = buildSavedOrder(['서윤: 잡채 2'], { customerId: null });

    const [, followUp] = buildDrafts(['서윤: 잡채 2', '서윤: 배달이요'], { existingOrders: [order] });

    expect(followUp).toMatchObject({ status: 'change', linkedOrderIds: [order.id] });
  });
});
