import { randomUUID } from 'node:crypto';

import { findProposalError, proposeItems, reviewProposals, toMenuChanges } from './itemProposals';

function buildProposal(fields = {}) {
  return { id: randomUUID(), name: 'Japchae', price: 6000, isSelected: true, ...fields };
}

function buildMenuItem(fields = {}) {
  return { id: randomUUID(), name: 'Japchae', price: 6000, closingQty: null, description: null, ...fields };
}

it('selects only the first of two items with one name', () => {
  const parsedItems = [
    { name: 'Egg roll', price: 5000, closingQty: null },
    { name: 'eggroll', price: 4000, closingQty: null },
  ];

  expect(proposeItems({ items: parsedItems }, randomUUID).map((proposal) => proposal.isSelected)).toEqual([
    true,
    false,
  ]);
});

it('sends no closingQty for an existing item when the post states none', () => {
  const proposals = proposeItems({ items: [{ name: 'Japchae', price: 7000, closingQty: null }] }, randomUUID);

  const [review] = reviewProposals(proposals, [buildMenuItem({ closingQty: 10 })]);

  expect(toMenuChanges([review]).itemUpdates[0].closingQty).toBeUndefined();
});

it('keeps the closingQty of an existing item when the post counts what is left', () => {
  const post = { items: [{ name: 'Japchae', price: 6000, closingQty: 3 }], hasRemainingQtys: true };

  const [review] = reviewProposals(proposeItems(post, randomUUID), [buildMenuItem({ closingQty: 10 })]);

  expect(review.dish.closingQty).toBe(10);
});

it.each([
  { fields: { name: 'Kimchi' }, expected: 'new' },
  { fields: { closingQty: 5 }, expected: 'changed' },
  { fields: { name: 'JAP CHAE' }, expected: 'unchanged' },
  { fields: { price: 10_000_001 }, expected: 'invalid' },
])('reviews a proposal with $fields as $expected', ({ fields, expected }) => {
  expect(reviewProposals([buildProposal(fields)], [buildMenuItem()])[0].status).toBe(expected);
});

it('marks only the unselected one of two items with one name as a duplicate', () => {
  const reviews = reviewProposals([buildProposal(), buildProposal({ isSelected: false })], []);

  expect(reviews.map((review) => review.status)).toEqual(['new', 'duplicate']);
});

it('rejects two selected items with one name', () => {
  expect(findProposalError(reviewProposals([buildProposal(), buildProposal()], []), 0)).toBe('duplicate');
});

it('rejects a new item for a menu of 300 items', () => {
  expect(findProposalError(reviewProposals([buildProposal()], []), 300)).toBe('tooManyItems');
});

it('treats a dish as new when only a standing order has put it on the menu', () => {
  const reviews = reviewProposals([buildProposal()], [buildMenuItem({ hiddenReason: 'standing_order' })]);

  expect(reviews).toMatchObject([{ status: 'new' }]);
});
