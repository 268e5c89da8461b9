import { describe, expect, it } from 'vitest';
import { matchDeposits } from './matchDeposits';

const TIME = '2027-03-10T01:00:00.000Z';

function buildCustomer(fields = {}) {
  const contact = { phone: '01000001234', otherPhones: [], address: '중동 푸른마을 101동 902호' };
  return { id: 'han', name: '한솔비', aliases: [], payerKeys: [], ...contact, ...fields };
}

function buildOrder(number, amountOutstanding, fields = {}) {
  const label = { orderId: `order-${number}`, number, businessDate: '2027-03-10' };
  return { ...label, amountOutstanding, customerId: 'han', payerName: null, address: null, createdAt: TIME, ...fields };
}

function buildDeposit(payerName, remainingAmount = 12_000, fields = {}) {
  return {
    id: 'first',
    depositedAt: TIME,
    payerName,
    remainingAmount,
    holderName: null,
    duplicateOfTime: null,
    ...fields,
  };
}

function buildTransfer(number, amount, at = TIME) {
  return { customerId: 'han', order: number && buildOrder(number, 0), amount, at };
}

const SAME_NAME_CUSTOMER = buildCustomer({ id: 'sameName', phone: '01000005678', address: null });

/** Returns the suggestions for `deposit`. By default, 한솔비 owes 12,000 won on order 1. */
function suggestMatches(deposit, { otherDeposits = [], ...fields } = {}) {
  const receivables = { customers: [buildCustomer()], orders: [buildOrder(1, 12_000)], transfers: [], ...fields };
  return matchDeposits([deposit, ...otherDeposits], receivables).get(deposit.id) ?? [];
}

/** Returns each suggestion as its reason and its order numbers. Only the reason "exact" is certain. */
function listReasons(deposit, fields?) {
  return suggestMatches(deposit, fields).map(({ reason, orders }) =>
    [reason, ...orders.map((order) => order.number)].join(' '),
  );
}

describe('a certain match', () => {
  it.each(['한솔비', '한 솔비', '한솔비1234', '한솔비(1234)', '한솔비１２３４', '한솔비902호', '101-902한솔비'])(
    'is made for the payer %s',
    (payerName) => {
      expect(suggestMatches(buildDeposit(payerName))).toMatchObject([
        { isCertain: true, orders: [{ orderId: 'order-1', amount: 12_000 }] },
      ]);
    },
  );

  it.each([
    ['an alias', { customers: [buildCustomer({ aliases: ['박 철수'] })] }],
    ['a remembered payer', { customers: [buildCustomer({ payerKeys: ['박철수'] })] }],
    ["the order's payerName", { orders: [buildOrder(1, 12_000, { payerName: '박철수' })] }],
  ])('is made by %s', (_source, fields) => {
    expect(listReasons(buildDeposit('박철수'), fields)).toEqual(['exact 1']);
  });

  it('is made by the holder of the account', () => {
    expect(listReasons(buildDeposit('반찬값', 12_000, { holderName: '한솔비' }))).toEqual(['exact 1']);
  });

  it.each([
    [5000, 'exact 2'],
    [17_000, 'exact 1 2'],
  ])('for %i won of two orders is %s', (amount, expected) => {
    const orders = [buildOrder(1, 12_000), buildOrder(2, 5000, { businessDate: '2027-03-20' })];

    expect(listReasons(buildDeposit('한솔비', amount), { orders })).toEqual([expected]);
  });

  it('is not prevented by a same-name customer who owes nothing', () => {
    expect(listReasons(buildDeposit('한솔비'), { customers: [buildCustomer(), SAME_NAME_CUSTOMER] })[0]).toBe(
      'exact 1',
    );
  });

  it('tells same-name customers apart by appended digits', () => {
    const customers = [buildCustomer(), SAME_NAME_CUSTOMER];
    const orders = [buildOrder(1, 12_000), buildOrder(2, 12_000, { customerId: 'sameName' })];

    expect(listReasons(buildDeposit('한솔비5678'), { customers, orders })[0]).toBe('exact 2');
  });

  it('is not prevented by the deposit of a same-name customer with other digits', () => {
    const customers = [buildCustomer(), SAME_NAME_CUSTOMER];
    const orders = [buildOrder(1, 12_000), buildOrder(2, 12_000, { customerId: 'sameName' })];
    const otherDeposits = [buildDeposit('한솔비1234', 12_000, { id: 'second' })];

    expect(listReasons(buildDeposit('한솔비5678'), { customers, orders, otherDeposits })[0]).toBe('exact 2');
  });

  it("is not prevented by a stranger's deposit of the same amount", () => {
    const otherDeposits = [buildDeposit('박철수', 12_000, { id: 'second' })];

    expect(listReasons(buildDeposit('한솔비'), { otherDeposits })).toEqual(['exact 1']);
  });

  it('is not prevented by a transfer that was recorded a month earlier', () => {
    const transfers = [buildTransfer(9, 12_000, '2027-02-10T01:00:00.000Z')];

    expect(listReasons(buildDeposit('한솔비'), { transfers })).toEqual(['exact 1']);
  });
});

describe('an uncertain match', () => {
  it('is made for same-name customers who both owe money', () => {
    const customers = [buildCustomer(), SAME_NAME_CUSTOMER];
    const orders = [buildOrder(1, 12_000), buildOrder(2, 30_000, { customerId: 'sameName' })];

    expect(listReasons(buildDeposit('한솔비'), { customers, orders })).toEqual([
      'several_customers 1',
      'part_payment 2',
    ]);
  });

  it('is made for two orders of the amount, the older first', () => {
    const orders = [buildOrder(2, 12_000), buildOrder(1, 12_000)];

    expect(listReasons(buildDeposit('한솔비'), { orders })).toEqual(['several_orders 1', 'several_orders 2']);
  });

  it('is made when another deposit fits the order', () => {
    const otherDeposits = [buildDeposit('한솔비', 12_000, { id: 'second' })];

    expect(listReasons(buildDeposit('한솔비'), { otherDeposits })).toEqual(['competing_deposit 1']);
  });

  it.each([
    ['before_order', buildDeposit('한솔비', 12_000, { depositedAt: '2027-03-09T14:59:00.000Z' })],
    ['possible_duplicate', buildDeposit('한솔비', 12_000, { duplicateOfTime: TIME })],
    ['similar_name', buildDeposit('한솔비반찬값')],
    ['similar_name', buildDeposit('한솔비9999')],
    ['similar_name', buildDeposit('한솔')],
    ['part_payment', buildDeposit('한솔비', 11_500)],
    ['excess', buildDeposit('한솔비', 20_000)],
    ['amount_only', buildDeposit('박철수')],
  ])('has the reason %s', (reason, deposit) => {
    expect(suggestMatches(deposit)).toMatchObject([{ isCertain: false, reason }]);
  });

  it("is made for a whole name that can be another customer's truncated name", () => {
    const customers = [
      buildCustomer({ name: '한빛건설총무팀' }),
      { ...SAME_NAME_CUSTOMER, name: '한빛건설총무팀2공장' },
    ];
    const orders = [buildOrder(1, 12_000), buildOrder(2, 12_000, { customerId: 'sameName' })];

    expect(listReasons(buildDeposit('한빛건설총무팀'), { customers, orders })[0]).toBe('several_customers 1');
  });

  it('is made for a remembered memo that any payer can type', () => {
    const customers = [buildCustomer({ payerKeys: ['반찬값'] })];

    expect(listReasons(buildDeposit('반찬값'), { customers })).toEqual(['amount_only 1']);
  });

  it.each([
    ['transfer', buildTransfer(9, 12_000), 'recorded 9'],
    ['top-up', buildTransfer(null, 12_000), 'recorded'],
  ])('follows the link to a recorded %s of the amount', (_kind, transfer, expected) => {
    expect(listReasons(buildDeposit('한솔비'), { transfers: [transfer] })).toEqual([expected, 'possibly_recorded 1']);
  });

  it('warns before a top-up that may be a transfer recorded with another amount', () => {
    const fields = { orders: [], transfers: [buildTransfer(9, 12_000)] };

    expect(listReasons(buildDeposit('한솔비', 11_500), fields)).toEqual(['other_recorded_amount']);
  });

  it('links transfers that were recorded together and add up to the amount', () => {
    const transfers = [buildTransfer(8, 5000), buildTransfer(9, 7000)];

    expect(listReasons(buildDeposit('한솔비'), { transfers })).toEqual(['recorded 8 9', 'possibly_recorded 1']);
  });

  it('pays consecutive orders that add up to the amount', () => {
    const orders = [1000, 5000, 7000, 9000].map((amount, index) => buildOrder(index + 1, amount));

    expect(listReasons(buildDeposit('한솔비'), { orders })).toEqual(['some_orders 2 3']);
  });

  it('pays a whole month before other orders that add up to the amount', () => {
    const dates = ['2027-01-29', '2027-02-01', '2027-02-26', '2027-03-02'];
    const orders = dates.map((businessDate, index) => buildOrder(index + 1, 6000, { businessDate }));

    expect(listReasons(buildDeposit('한솔비'), { orders })).toEqual(['some_orders 2 3']);
  });

  it('puts a short payment on the order that it nearly covers', () => {
    const orders = [buildOrder(1, 5000), buildOrder(2, 12_500)];

    expect(suggestMatches(buildDeposit('한솔비'), { orders })).toMatchObject([
      { orders: [{ number: 2 }], shortfall: 500 },
    ]);
  });

  it('makes a top-up for a customer who owes nothing', () => {
    expect(suggestMatches(buildDeposit('한솔비'), { orders: [] })).toMatchObject([
      { isCertain: false, orders: [], topUp: { customerId: 'han', amount: 12_000 } },
    ]);
  });
});

it("does not offer an order by its amount when its customer's own deposit fits it", () => {
  const otherDeposits = [buildDeposit('한솔비', 12_000, { id: 'second' })];

  expect(listReasons(buildDeposit('박철수'), { otherDeposits })).toEqual([]);
});

it.each(['예금이자', '카카오페이정산', 'CMS집금', 'KB국민카드'])('suggests nothing for %s', (payerName) => {
  expect(listReasons(buildDeposit(payerName))).toEqual([]);
});
