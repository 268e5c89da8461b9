import { expect, it } from 'vitest';
import { buildSenderIndex, matchSender } from './matchSender';

function matchAmong(customers, sender, details = {}) {
  const defaults = { status: 'active', name: '문서윤', phone: null, aliases: [], prepaidBalance: 0 };
  const index = buildSenderIndex(
    customers.map((customer, customerIndex) => ({ ...defaults, id: `customer-${customerIndex + 1}`, ...customer })),
  );
  return matchSender({ sender }, { phone: null, phoneSuffix: null, ...details }, index);
}

it('matches an alias whatever its spaces and emoji', () => {
  expect(matchAmong([{ aliases: ['도담맘'] }], '도담 맘🌷')).toEqual({ kind: 'match', customerId: 'customer-1' });
});

it.each(['새댁 4172', '문서윤 친구'])('asks for confirmation when only a part of "%s" matches', (sender) => {
  expect(matchAmong([{ phone: '01000004172' }], sender)).toEqual({ kind: 'candidates', customerIds: ['customer-1'] });
});

it('matches the phone number in a message without a sender', () => {
  expect(matchAmong([{ phone: '01000004172' }], null, { phone: '01000004172' })).toEqual({
    kind: 'match',
    customerId: 'customer-1',
  });
});

it('offers both customers who share a name', () => {
  expect(matchAmong([{}, {}], '문서윤')).toEqual({ kind: 'candidates', customerIds: ['customer-1', 'customer-2'] });
});

it('uses phone digits to choose between customers who share a name', () => {
  expect(matchAmong([{ phone: '01000001111' }, { phone: '01000004172' }], '문서윤 4172')).toEqual({
    kind: 'match',
    customerId: 'customer-2',
  });
});

it('asks for confirmation when the name matches and the phone digits do not', () => {
  expect(matchAmong([{ phone: '01000001111' }], '문서윤/4172')).toEqual({
    kind: 'candidates',
    customerIds: ['customer-1'],
  });
});

it('does not take a unit number for phone digits', () => {
  expect(matchAmong([{ phone: '01000001203' }], '도담맘 107-1203')).toEqual({ kind: 'none' });
});

it('ignores a merged customer', () => {
  expect(matchAmong([{ status: 'merged' }], '문서윤')).toEqual({ kind: 'none' });
});
