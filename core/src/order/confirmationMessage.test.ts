import { expect, it } from 'vitest';
import { buildTestOrder, buildTestOrderMutation } from '../../test/builders';
import { formatConfirmationMessage } from './confirmationMessage';

const STORE = { name: '소담', locale: 'ko', bankAccount: '국민 123-45' };

it("lists the order, the amount to pay and the bank account in the store's language", () => {
  const order = buildTestOrder({
    customerName: '김민지',
    fulfilment: 'delivery',
    address: '중동 5',
    deliveryFee: 3000,
    total: 15_000,
    prepaidApplied: 10_000,
    amountDue: 5000,
  });

  expect(formatConfirmationMessage(order, STORE).split('\n')).toEqual([
    '[소담] 김민지님, 주문 감사합니다.',
    '#1 · 3월 10일 (수) · 배달',
    '중동 5',
    '',
    'Japchae ×2: 12,000원',
    '배달비: 3,000원',
    '',
    '합계: 15,000원',
    '선불금 사용: 10,000원',
    '결제하실 금액: 5,000원',
    '입금 계좌: 국민 123-45',
  ]);
});

it('states the requestedTime', () => {
  const message = formatConfirmationMessage(buildTestOrder({ requestedTime: '17:30' }), STORE);

  expect(message.split('\n')[1]).toBe('#1 · 3월 10일 (수) · 포장 오후 5:30');
});

it('omits the bank account when nothing is outstanding', () => {
  const message = formatConfirmationMessage(buildTestOrder({ amountPaid: 12_000 }), { ...STORE, locale: 'en' });

  expect(message.split('\n').slice(-2)).toEqual(['Paid: 12,000 won', 'To pay: 0 won']);
});

it('lists the options of a line and each deduction before the total', () => {
  const lines = [{ menuItemId: 'japchae', qty: 3, freeQty: 1, note: '덜 맵게' }];
  const { expectedOrder } = buildTestOrderMutation({ lines, manualDiscount: 1000 });

  expect(formatConfirmationMessage(expectedOrder, STORE).split('\n').slice(3, 8)).toEqual([
    'Japchae ×3: 18,000원 (덜 맵게, 서비스 1개 포함)',
    '서비스: -6,000원',
    '할인: -1,000원',
    '',
    '합계: 11,000원',
  ]);
});

it('ends with the refund that is due', () => {
  const store = { name: 'Sodam', locale: 'en', bankAccount: 'NH 000-00' };

  expect(formatConfirmationMessage(buildTestOrder({ amountPaid: 15_000 }), store)).toMatch(
    /Paid: 15,000 won\nWe will refund: 3,000 won$/,
  );
});
