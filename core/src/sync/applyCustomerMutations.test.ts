import { expect, it } from 'vitest';
import { buildCustomer } from '../customer/editCustomer';
import { applyCustomerMutations, resolveCustomer } from './applyCustomerMutations';

const store = { id: 'store', regions: ['중동'] };

function createDirectory(fields = {}) {
  return new Map([['kim', { ...buildCustomer({ id: 'kim', name: 'Kim', phone: '01011112222' }, store), ...fields }]]);
}

it('adds a new customer with the region of the address', () => {
  const mutation = { type: 'createCustomer', body: { id: 'lee', name: 'Lee', address: '중동 12' } };

  expect(applyCustomerMutations(createDirectory(), [mutation], store).get('lee').region).toBe('중동');
});

it('resolves a new customer with a known phone number to the existing one', () => {
  const mutation = { type: 'createCustomer', body: { id: 'lee', name: 'Lee', phone: '01011112222' } };

  expect(resolveCustomer(applyCustomerMutations(createDirectory(), [mutation], store), 'lee').id).toBe('kim');
});

it('frees a phone number that a pending edit replaces', () => {
  const mutations = [
    { type: 'updateCustomer', customerId: 'kim', body: { phone: '01033334444' } },
    { type: 'createCustomer', body: { id: 'lee', name: 'Lee', phone: '01011112222' } },
  ];

  expect(resolveCustomer(applyCustomerMutations(createDirectory(), mutations, store), 'lee').id).toBe('lee');
});

it('adds a top-up and its bonus to the balance', () => {
  const mutation = {
    type: 'addPrepaidEntry',
    customerId: 'kim',
    body: { kind: 'top_up', amount: 50_000, bonus: 5000 },
  };

  expect(applyCustomerMutations(createDirectory(), [mutation], store).get('kim').prepaidBalance).toBe(55_000);
});

it.each([
  [10_000, 4000],
  [1000, 0],
])('deducts an order of 6,000 from a balance of %i, leaving %i', (prepaidBalance, expected) => {
  const mutation = { type: 'createOrder', balanceChanges: [{ customerId: 'kim', amount: -6000 }] };

  const customersById = applyCustomerMutations(createDirectory({ prepaidBalance }), [mutation], store);

  expect(customersById.get('kim').prepaidBalance).toBe(expected);
});

it('returns the same map when no mutation concerns a customer', () => {
  const customersById = createDirectory();

  expect(applyCustomerMutations(customersById, [{ type: 'createOrder', balanceChanges: [] }], store)).toBe(
    customersById,
  );
});
