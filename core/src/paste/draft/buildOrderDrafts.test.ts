import { describe, expect, it } from 'vitest';
import { buildTestMenuDay } from '../../../test/builders';
import { buildOrderDrafts, formatMenuPost } from '../../index';

const MENU_DAY = buildTestMenuDay('2027-03-10');
const MENU = { ...MENU_DAY, items: [{ ...MENU_DAY.items[0], id: 'japchae', name: '잡채' }] };
const POST = formatMenuPost({
  menu: MENU,
  storeName: '소담찬방',
  url: `https://shop.example/order/${MENU.linkToken}`,
  locale: 'ko',
});
const CUSTOMER = { id: 'customer-1', status: 'active', name: '도담맘', phone: null, aliases: [], prepaidBalance: 0 };

function buildDrafts(lines, fields = {}) {
  const now = new Date('2027-03-10T03:00:00Z');
  return buildOrderDrafts({
    text: lines.join('\n'),
    menu: MENU,
    customers: [CUSTOMER],
    existingOrders: [],
    storeName: '소담찬방',
    now,
    ...fields,
  });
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
    status: 'new',
    fulfilment: 'pickup',
    address: null,
    memo: null,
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
      'clear',
      'needsReview',
      'change',
      'notOrder',
    ]);
  });

  it("does not propose a message sent under the store's name", () => {
    expect(listStatuses(['소담찬방: 네 잡채 2개요'])).toEqual(['notOrder']);
  });

  it('reads the comments under a post that the app wrote', () => {
    expect(listStatuses([POST, '도담맘', '잡채 2', '5분 전', '답글쓰기'])).toEqual(['notOrder', 'clear']);
  });

  it('requires a choice between two possible customers', () => {
    const [draft] = buildDrafts(['도담맘: 잡채 2'], { customers: [CUSTOMER, { ...CUSTOMER, id: 'customer-2' }] });

    expect(draft.reviewReasons).toEqual(['ambiguousSender']);
  });

  it('requires a review of an order without a sender', () => {
    expect(buildDrafts(['잡채 2'])[0].reviewReasons).toEqual(['missingSender']);
  });
});

describe('earlier days', () => {
  it("sets aside a message from before the menu's date", () => {
    expect(listStatuses(['2027. 3. 9. 10:00, 서윤 : 잡채 1', '2027. 3. 10. 10:00, 도담맘 : 잡채 2'])).toEqual([
      'earlierDay',
      'clear',
    ]);
  });

  it("keeps a message from the evening before that follows the menu's link", () => {
    const lines = [
      '2027. 3. 9. 10:00, 서윤 : 잡채 1',
      `2027. 3. 9. 19:00, 사장 : ${POST}`,
      '2027. 3. 9. 19:05, 도담맘 : 잡채 2',
    ];

    expect(listStatuses(lines)).toEqual(['earlierDay', 'notOrder', 'clear']);
  });

  it('keeps messages from sinceDate on', () => {
    expect(listStatuses(['2027. 3. 9. 10:00, 서윤 : 잡채 1'], { sinceDate: '2027-03-09' })).toEqual(['clear']);
  });
});

describe('pasting again', () => {
  it('proposes only the new messages', () => {
    const existingOrders = [buildSavedOrder(['도담맘: 잡채 2'])];

    expect(listStatuses(['도담맘: 잡채 2', '서윤: 잡채 1'], { existingOrders })).toEqual(['alreadySaved', 'clear']);
  });

  it('does not propose a message whose order was cancelled', () => {
    const existingOrders = [buildSavedOrder(['도담맘: 잡채 2'], { status: 'cancelled' })];

    expect(listStatuses(['도담맘: 잡채 2'], { existingOrders })).toEqual(['alreadySaved']);
  });

  it('points out an order with the same lines that was entered another way', () => {
    expect(buildDrafts(['도담맘: 잡채 2'], { existingOrders: [buildOrder()] })).toMatchObject([
      { reviewReasons: ['possibleDuplicate'], linkedOrderIds: ['order-1'] },
    ]);
  });
});

describe('changes', () => {
  it("links a change to the customer's order on this menu", () => {
    const existingOrders = [buildOrder(), buildOrder({ id: 'order-2', menuDayId: 'other-menu' })];

    expect(buildDrafts(['도담맘: 잡채 취소요'], { existingOrders })[0].linkedOrderIds).toEqual(['order-1']);
  });

  it('requires a review of an unsaved order that a later message cancels', () => {
    expect(buildDrafts(['서윤: 잡채 2', '서윤: 취소할게요'])[0].reviewReasons).toEqual(['changedLater']);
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

    expect(listStatuses(lines, { existingOrders: [buildSavedOrder(lines)] })).toEqual(['alreadySaved']);
  });

  it('turns a follow-up to a saved order into a change of that order', () => {
    const order = buildSavedOrder(['서윤: 잡채 2'], { customerId: null });

    const [, followUp] = buildDrafts(['서윤: 잡채 2', '서윤: 배달이요'], { existingOrders: [order] });

    expect(followUp).toMatchObject({ status: 'change', linkedOrderIds: [order.id] });
  });
});
