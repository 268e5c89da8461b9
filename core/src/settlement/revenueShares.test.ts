import fc from 'fast-check';
import { expect, it } from 'vitest';
import { priceOrder } from '../order/pricing';
import { listRevenueShares } from './revenueShares';

/** The item of a line has the line's index as its id. */
function buildCharges({ lines, corrections = [], ...fields }) {
  return {
    lines: lines.map((line, index) => ({ menuItemId: `${index}`, qty: 1, freeQty: 0, customUnitPrice: null, ...line })),
    corrections: corrections.map((correction) => ({ lines: [], voidedAt: null, ...correction })),
    bundles: [],
    manualDiscount: 0,
    deliveryFee: 0,
    ...fields,
  };
}

function listTotals(fields) {
  const charges = buildCharges({ lines: [{ unitPrice: 6000 }, { unitPrice: 3000 }], ...fields });
  return listRevenueShares(charges).map((share) => share.total);
}

it('spreads a discount in proportion to the lines', () => {
  expect(listTotals({ manualDiscount: 1000 })).toEqual([5333, 2667]);
});

it('takes no discount off the delivery fee', () => {
  expect(listTotals({ manualDiscount: 900, deliveryFee: 3000 })).toEqual([5400, 2700, 3000]);
});

it('takes free units off their own line', () => {
  expect(listTotals({ lines: [{ unitPrice: 6000 }, { unitPrice: 3000, qty: 2, freeQty: 1 }] })).toEqual([6000, 3000]);
});

it('takes bundle savings off the lines of the bundle', () => {
  const lines = [{ unitPrice: 3500, qty: 3 }, { unitPrice: 3000 }];

  expect(listTotals({ lines, bundles: [{ qty: 3, price: 10_000, menuItemIds: ['0'] }] })).toEqual([10_000, 3000]);
});

it('takes a correction off the line that it names', () => {
  expect(listTotals({ corrections: [{ amount: 3000, lines: [{ menuItemId: '1', qty: 1 }] }] })).toEqual([6000, 0]);
});

it('spreads the part of a correction that exceeds its lines over the others', () => {
  expect(listTotals({ corrections: [{ amount: 4000, lines: [{ menuItemId: '1', qty: 1 }] }] })).toEqual([5000, 0]);
});

it('spreads a correction without lines over the lines and the delivery fee', () => {
  expect(listTotals({ deliveryFee: 3000, corrections: [{ amount: 1200 }] })).toEqual([5400, 2700, 2700]);
});

it('ignores a voided correction', () => {
  expect(listTotals({ corrections: [{ amount: 1200, voidedAt: '2027-03-10T01:00:00.000Z' }] })).toEqual([6000, 3000]);
});

it('splits any total into non-negative whole won that add up to it', () => {
  const line = fc.record({
    unitPrice: fc.nat(100_000),
    qty: fc.integer({ min: 2, max: 30 }),
    freeQty: fc.nat(2),
    customUnitPrice: fc.option(fc.nat(100_000), { freq: 2 }),
  });
  const correction = fc.record({
    amount: fc.nat(200_000),
    lines: fc.subarray([
      { menuItemId: '0', qty: 1 },
      { menuItemId: '1', qty: 2 },
    ]),
  });
  const fields = fc.record({
    lines: fc.array(line, { minLength: 2 }),
    bundles: fc.subarray([{ qty: 3, price: 10_000, menuItemIds: ['0', '2'] }]),
    manualDiscount: fc.nat(200_000),
    deliveryFee: fc.nat(5000),
    corrections: fc.array(correction, { maxLength: 3 }),
  });
  const property = fc.property(fields.map(buildCharges), (charges) => {
    const correctionAmount = charges.corrections.reduce((sum, { amount }) => sum + amount, 0);
    const totals = listRevenueShares(charges).map((share) => share.total);

    expect(totals.filter((total) => total < 0 || !Number.isInteger(total))).toEqual([]);
    expect(totals.reduce((sum, total) => sum + total)).toBe(priceOrder({ ...charges, correctionAmount }).total);
  });

  fc.assert(property, { seed: 20_270_310, numRuns: 2000 });
});
