import { buildTestCustomer, startReview } from '@/test/pasteReview';

import { buildChangeCorrection, buildChangeMutations, proposeChanges } from './proposeChanges';

const CUSTOMERS = [buildTestCustomer({ id: 'gaeun', name: '가은', address: '중동 12' })];

/** Returns the review of `text`, pasted after "가은: 잡채 2개" was saved, and the first proposal for its change. */
function proposeForSavedOrder(text) {
  const review = startReview('가은: 잡채 2개', { customers: CUSTOMERS });
  const orders = [review.getGroups().ready[0].form.preview];
  review.context.orders = orders;
  review.updateReview({ text });
  const [{ draft }] = review.getGroups().changes;
  return { review, proposal: proposeChanges(draft, { orders, entries: [] }, review.getThread(), review.context)[0] };
}

function applyToUnsavedOrder(changeText) {
  const review = startReview(`가은: 잡채 2개\n가은: ${changeText}`, { customers: CUSTOMERS });
  const { needsReview: entries, changes } = review.getGroups();
  const [proposal] = proposeChanges(changes[0].draft, { orders: [], entries }, review.getThread(), review.context);
  review.correctEntry(entries[0], buildChangeCorrection(proposal, changes[0].draft));
  return review.getGroups();
}

it('proposes the quantity of an edited comment for its order', () => {
  expect(proposeForSavedOrder('가은: 잡채 3개').proposal.form.preview.lines).toMatchObject([{ qty: 3 }]);
});

it('charges one delivery fee for an addition that asks for delivery', () => {
  const { proposal } = proposeForSavedOrder('가은: 잡채 2개\n가은: 김치찌개 1개도 같이 배달해주세요');

  expect(proposal.form.preview).toMatchObject({ address: '중동 12', subtotal: 19_000, deliveryFee: 3000 });
});

it('does not propose a change again once its order has it', () => {
  const { review, proposal } = proposeForSavedOrder('가은: 잡채 2개\n가은: 잡채 하나 추가요');

  review.context.orders = [proposal.form.preview];

  expect(review.getGroups().changes).toEqual([]);
});

it('records a cancellation in the order before it cancels the order', () => {
  const { proposal } = proposeForSavedOrder('가은: 취소할게요');

  expect(buildChangeMutations(proposal, '2027-03-10T03:00:00.000Z')).toMatchObject([
    { body: { rawMessage: '잡채 2개\n취소할게요' } },
    { body: { status: 'cancelled' } },
  ]);
});

it('makes an unsaved order ready with its applied change', () => {
  const [{ form }] = applyToUnsavedOrder('잡채 하나 추가요').ready;

  expect(form.preview).toMatchObject({ lines: [{ qty: 3 }], rawMessage: '잡채 2개\n잡채 하나 추가요' });
});

it('leaves out an unsaved order that is cancelled', () => {
  expect(applyToUnsavedOrder('취소할게요').skipped).toMatchObject([{ reason: 'excluded' }, { reason: 'applied' }]);
});
