import { getChangedValues, getDefaultValues } from './standingOrderForm';

it('omits lines that differ only in the order of their keys, as after a round trip through jsonb', () => {
  const values = getDefaultValues({ address: null }, '2027-01-06');
  const formLine = { dishId: 'dish', sizeLabel: null, qty: 7, customUnitPrice: null, note: null };
  const storedLine = { qty: 7, note: null, dishId: 'dish', sizeLabel: null, customUnitPrice: null };

  expect(getChangedValues({ ...values, lines: [formLine] }, { ...values, lines: [storedLine] })).toEqual({});
});
