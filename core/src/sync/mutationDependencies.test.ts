import { expect, it } from 'vitest';
import { deriveCopiedItemId, deriveMenuDayId } from '../id/derivedIds';
import { listDependentMutations } from './mutationDependencies';

const listDependentIds = (mutation, candidates) => listDependentMutations(mutation, candidates).map(({ id }) => id);

it('includes the order of a new sale and the payment of that order', () => {
  const sale = { id: '1', type: 'createSale', body: { id: 'sale' } };
  const order = { id: '2', type: 'createOrder', body: { id: 'order', saleId: 'sale', lines: [] } };
  const payment = { id: '3', type: 'recordPayment', order: { id: 'order' }, body: { id: 'payment' } };

  expect(listDependentIds(sale, [order, payment])).toEqual(['2', '3']);
});

it('includes the production of a copied item', () => {
  const source = { items: [{ id: 'item' }] };
  const copy = { id: '1', type: 'copyMenuDay', storeId: 'store', source, body: { date: '2027-03-10' } };
  const menuItemId = deriveCopiedItemId(deriveMenuDayId('store', '2027-03-10'), 'item');

  expect(listDependentIds(copy, [{ id: '2', type: 'addProduction', menuItemId }])).toEqual(['2']);
});

it("excludes another customer's top-up", () => {
  const customer = { id: '1', type: 'createCustomer', body: { id: 'customer' } };

  expect(listDependentIds(customer, [{ id: '2', type: 'addPrepaidEntry', customerId: 'other' }])).toEqual([]);
});
