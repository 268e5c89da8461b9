import { expect, it } from 'vitest';
import { AUTHORSHIP, buildTestOrderMutation } from '../../test/builders';
import { applyCorrection, applyCorrectionVoid } from './correction';
import { countRefundableQty, priceCorrectionLines } from './correctionPricing';

const ONE_KIMCHI = [{ menuItemId: 'kimchi', qty: 1 }];
const bundles = [{ qty: 3, price: 10_000, menuItemIds: ['kimchi'] }];

/** 3 Kimchi at 4,000 won each. */
function buildCompletedOrder({ line = {}, ...fields } = {}) {
  const lines = [{ menuItemId: 'kimchi', qty: 3, ...line }];
  return { ...buildTestOrderMutation({ lines, ...fields }).expectedOrder, status: 'completed' };
}

function refundOneKimchi(order) {
  const amount = priceCorrectionLines(order, ONE_KIMCHI);
  const id = `correction-${order.corrections.length}`;
  return applyCorrection(order, { id, amount, reason: 'Spoiled', lines: ONE_KIMCHI }, AUTHORSHIP);
}

it.each([
  ['its menu price', {}, 4000],
  ['its custom price', { line: { customUnitPrice: 3000 }, bundles }, 3000],
  ['its share of a bundle, to 10 won', { bundles }, 3330],
  ['an odd price without a discount', { line: { customUnitPrice: 3333 } }, 3333],
  ['its share of a discount', { manualDiscount: 1200 }, 3600],
  ['its share of a bundle and a discount', { bundles, manualDiscount: 1000 }, 3000],
  ['the price of a paid unit when another is free', { line: { freeQty: 1 }, bundles }, 4000],
])('prices a unit at %s', (_title, fields, expected) => {
  expect(priceCorrectionLines(buildCompletedOrder(fields), ONE_KIMCHI)).toBe(expected);
});

it('prices the units of a bundle so that they add up to the bundle', () => {
  const order = refundOneKimchi(refundOneKimchi(refundOneKimchi(buildCompletedOrder({ bundles }))));

  expect(order.corrections.map(({ amount }) => amount)).toEqual([3330, 3340, 3330]);
});

it('never exceeds the total that an earlier correction left', () => {
  const order = applyCorrection(
    buildCompletedOrder(),
    { id: 'correction-1', amount: 11_000, reason: 'Late' },
    AUTHORSHIP,
  );

  expect(priceCorrectionLines(order, ONE_KIMCHI)).toBe(1000);
});

it('offers neither a free nor a refunded unit', () => {
  const order = refundOneKimchi(buildCompletedOrder({ line: { freeQty: 1 } }));

  expect(countRefundableQty(order, order.lines[0])).toBe(1);
});

it('offers a unit again once its correction is voided', () => {
  const correctedOrder = refundOneKimchi(buildCompletedOrder());

  const order = applyCorrectionVoid(correctedOrder, correctedOrder.corrections[0], AUTHORSHIP);

  expect(countRefundableQty(order, order.lines[0])).toBe(3);
});
