import { expect, it } from 'vitest';
import { allocateStock } from './allocateStock';

/** Allocates 5 remaining portions to one draft for each of `quantities`. */
function listShortages(quantities) {
  const item = { id: 'japchae', name: '잡채', closingQty: 8, orderedQty: 3, movedQty: 0, soldOut: false };
  const drafts = quantities.map((qty, index) => ({
    messageKey: `message-${index + 1}`,
    lines: [{ menuItemId: 'japchae', qty }],
  }));
  return Object.fromEntries(allocateStock(drafts, [item]));
}

it('reports no shortage when the drafts use exactly the remaining stock', () => {
  expect(listShortages([3, 2])).toEqual({});
});

it('gives stock to the earlier message', () => {
  expect(listShortages([3, 3])).toEqual({ 'message-2': [{ menuItemId: 'japchae', name: '잡채', remainingQty: 2 }] });
});

it('does not let a later message take what an earlier short one could have', () => {
  expect(listShortages([6, 1])['message-2']).toEqual([{ menuItemId: 'japchae', name: '잡채', remainingQty: 0 }]);
});
