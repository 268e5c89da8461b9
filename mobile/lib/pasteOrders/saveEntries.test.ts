import { buildTestCustomer, startReview, startReviewOfTwoOrders } from '@/test/pasteReview';

import { saveEntries } from './saveEntries';

/** Saves the ready drafts and returns the enqueued arrays. `results` are those of the first arrays. */
async function listSavedArrays(review, results = []) {
  const enqueueMutation = jest.fn(async () => results.shift() ?? { status: 'pending' });
  await saveEntries(review.getGroups().ready, {
    customerChoices: review.getReview().customerChoices,
    findCustomer: review.context.findCustomer,
    enqueueMutation,
    onProgress: jest.fn(),
  });
  return enqueueMutation.mock.calls.map(([inputs]) => inputs);
}

it('creates a new customer with the first of their orders only', async () => {
  expect(await listSavedArrays(startReviewOfTwoOrders('가은: 잡채 1\n가은: 김치찌개 1'))).toMatchObject([
    [{ type: 'createCustomer' }, { type: 'createOrder' }],
    [{ type: 'createOrder' }],
  ]);
});

it('leaves the prepaid of a rejected order for the next one', async () => {
  const customers = [buildTestCustomer({ id: 'gaeun', name: '가은', prepaidBalance: 10_000 })];
  const review = startReviewOfTwoOrders('가은: 잡채 1\n가은: 김치찌개 1', { customers });

  const arrays = await listSavedArrays(review, [{ status: 'rejected', error: new Error('rejected') }]);

  expect(arrays[1]).toMatchObject([{ expectedOrder: { prepaidApplied: 7000 } }]);
});

it('saves no alias for a match that the user did not confirm', async () => {
  const customers = [buildTestCustomer({ id: 'gaeun', name: '김가은', phone: '01011112222' })];

  const arrays = await listSavedArrays(startReview('김가은 2222: 잡채 1', { customers }));

  expect(arrays).toMatchObject([[{ type: 'createOrder', body: { customerId: 'gaeun' } }]]);
});

it("cuts a new customer's name to 40 characters", async () => {
  const [[creation]] = await listSavedArrays(startReview(`[${'가'.repeat(45)}] [오후 2:30] 잡채 1`));

  expect(creation.body.name).toHaveLength(40);
});
