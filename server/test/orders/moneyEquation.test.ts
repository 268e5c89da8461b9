import { randomUUID } from 'node:crypto';
import { buildBundleMenuFields, buildOrderRequest } from '@chanjang/dev/test/shopFixture';
import { listInvariantViolations } from '@chanjang/dev/test/storeInvariants';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createOpenShop } from '../support/openShop';
import { database } from '../support/testServer';

const CUSTOMER_FILE = '이름,전화번호,선불금\nKim,01011110001,15000\nLee,01011110002,4000\nPark,01011110003,0';
const FINAL_STATUSES = ['completed', 'cancelled'];

const sumBy = (rows, getValue) => rows.reduce((sum, row) => sum + getValue(row), 0);
const sumAmounts = (entries) => sumBy(entries, ({ amount, voidedAt }) => (voidedAt ? 0 : amount));
const listOpenOrders = ({ orders }) => orders.filter(({ status }) => !FINAL_STATUSES.includes(status));
const listCustomers = ({ customers }) => customers;
const sendEntry = (shop, { id }, body) => shop.owner.send('POST', `/customers/${id}/prepaid-entries`, body);
const sendVoid = (shop, path) => shop.owner.send('DELETE', path);

function listEntryPaths(orders, listName) {
  return orders.flatMap((order) =>
    order[listName].filter(({ voidedAt }) => !voidedAt).map(({ id }) => `/orders/${order.id}/${listName}/${id}`),
  );
}

/** listTargets returns what an operation can apply to. sendRequest resolves to its last response. */
const OPERATIONS = {
  createOrder: {
    weight: 3,
    listTargets: listCustomers,
    sendRequest(shop, customer, { quantities, amount, isVariant }) {
      const [firstLine, ...otherLines] = shop.toLines(...quantities);
      const lines = [{ ...firstLine, freeQty: amount % 2 }, ...otherLines];
      const fields = { lines, customerId: isVariant ? null : customer.id };
      return shop.owner.send('POST', '/orders', buildOrderRequest(shop.menuDay, fields));
    },
  },
  editOrder: {
    listTargets: listOpenOrders,
    sendRequest: (shop, order, { quantities, amount, isVariant }) =>
      shop.editOrder(order, { lines: shop.toLines(...quantities), manualDiscount: isVariant ? amount : 0 }),
  },
  cancelOrder: { listTargets: listOpenOrders, sendRequest: (shop, order) => shop.changeStatus(order, 'cancelled') },
  completeOrder: {
    weight: 2,
    listTargets: listOpenOrders,
    async sendRequest(shop, order) {
      await shop.changeStatus(order, 'confirmed');
      await shop.changeStatus(order, 'ready');
      return shop.changeStatus(order, 'completed');
    },
  },
  applyBalance: {
    listTargets: ({ orders, customers }) =>
      orders
        .filter(({ status }) => status !== 'cancelled')
        .map(({ id, customerId }) => ({ id, customerId: customerId ?? customers[0].id })),
    sendRequest: (shop, order) => shop.editOrder(order, { customerId: order.customerId, applyPrepaid: true }),
  },
  recordPayment: {
    weight: 3,
    listTargets: ({ orders }) => orders,
    sendRequest: (shop, { id, amountDue }, { amount, isVariant }) =>
      shop.owner.send('POST', `/orders/${id}/payments`, {
        amount: isVariant ? amount : amountDue || amount,
        method: 'cash',
      }),
  },
  waiveRest: {
    listTargets: listOpenOrders,
    sendRequest: (shop, { id }, { amount }) =>
      shop.owner.send('POST', `/orders/${id}/corrections`, { amount, reason: 'Rest waived', isWaiver: true }),
  },
  recordRefund: {
    listTargets: ({ orders }) => orders.filter(({ amountPaid }) => amountPaid > 0),
    sendRequest: (shop, { id }, { amount, refundMethod = 'card' }) =>
      shop.owner.send('POST', `/orders/${id}/payments`, { amount: -amount, method: refundMethod }),
  },
  correctOrder: {
    weight: 3,
    listTargets: ({ orders }) => orders.filter(({ status }) => status === 'completed'),
    sendRequest: (shop, { id }, { amount, refundMethod }) =>
      shop.owner.send('POST', `/orders/${id}/corrections`, { amount, reason: 'Spoiled', refundMethod }),
  },
  topUp: {
    listTargets: listCustomers,
    sendRequest: (shop, customer, { amount }) =>
      sendEntry(shop, customer, { kind: 'top_up', amount, bonus: 500, method: 'transfer' }),
  },
  payBack: {
    listTargets: ({ customers }) => customers.filter(({ prepaidBalance }) => prepaidBalance > 0),
    sendRequest: (shop, customer, { amount }) =>
      sendEntry(shop, customer, { kind: 'withdrawal', amount, method: 'cash' }),
  },
  adjustBalance: {
    listTargets: listCustomers,
    sendRequest: (shop, customer, { amount, isVariant }) =>
      sendEntry(shop, customer, { kind: 'adjustment', amount: isVariant ? -amount : amount }),
  },
  voidPayment: { listTargets: ({ orders }) => listEntryPaths(orders, 'payments'), sendRequest: sendVoid },
  voidCorrection: { listTargets: ({ orders }) => listEntryPaths(orders, 'corrections'), sendRequest: sendVoid },
  voidPrepaidEntry: {
    listTargets: ({ customers }) =>
      customers
        .flatMap(({ entries }) => entries.filter(({ method, voidedAt }) => method && !voidedAt))
        .map(({ id, customerId }) => `/customers/${customerId}/prepaid-entries/${id}`),
    sendRequest: sendVoid,
  },
  mergeCustomers: {
    listTargets: ({ customers: [target, ...sources] }) => sources.map((source) => ({ target, source })),
    sendRequest: (shop, { target, source }) =>
      shop.owner.send('POST', `/customers/${target.id}/merge`, { sourceId: source.id }),
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.entries(OPERATIONS).flatMap(([name, { weight = 1 }]) => Array(weight).fill(name))),
  targetIndex: fc.nat(100),
  quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 3 }),
  amount: fc.integer({ min: 1, max: 9000 }),
  refundMethod: fc.constantFrom('cash', 'prepaid', undefined),
  isVariant: fc.constantFrom(true, false, false, false),
});

async function createShopWithImportedBalances() {
  const shop = await createOpenShop(buildBundleMenuFields());
  const form = new FormData();
  form.set('file', new Blob([CUSTOMER_FILE]), 'customers.csv');
  await shop.owner.post('/customers/import', form, { 'idempotency-key': randomUUID() });
  return shop;
}

async function readState({ owner, listOrders }) {
  const { customers } = await owner.get('/customers');
  for (const customer of customers) {
    customer.entries = (await owner.get(`/customers/${customer.id}/prepaid-entries?limit=500`)).entries;
  }
  return {
    orders: await listOrders(),
    customers: customers.sort((first, second) => first.name.localeCompare(second.name)),
  };
}

/** Sums the orders and ledger entries of a customer, without the product's own calculations. */
function calculateAccount({ id, prepaidBalance, entries }, allOrders) {
  const orders = allOrders.filter(({ customerId }) => customerId === id);
  const sumEntries = (...kinds) => sumAmounts(entries.filter(({ kind }) => kinds.includes(kind)));
  const getUnpaidAmount = (order) => (order.status === 'cancelled' ? 0 : order.amountDue) - order.amountPaid;
  return {
    moneyReceived: sumAmounts(orders.flatMap(({ payments }) => payments)) + sumEntries('top_up', 'withdrawal'),
    grantedAmount: sumEntries('bonus', 'adjustment', 'import'),
    total: sumBy(orders, ({ status, total }) => (status === 'cancelled' ? 0 : total)),
    prepaidBalance,
    refundDue: sumBy(orders, (order) => Math.max(0, -getUnpaidAmount(order))),
    outstanding: sumBy(orders, (order) => Math.max(0, getUnpaidAmount(order))),
  };
}

function listAccounts({ customers, orders }) {
  return [...customers, { id: null, prepaidBalance: 0, entries: [] }].map((customer) =>
    calculateAccount(customer, orders),
  );
}

function checkEquation({ moneyReceived, grantedAmount, total, prepaidBalance, refundDue, outstanding }) {
  expect(moneyReceived + grantedAmount).toBe(total + prepaidBalance + refundDue - outstanding);
}

async function checkReports({ owner, today, store }, accounts) {
  const sumAccounts = (field) => sumBy(accounts, (account) => account[field]);
  const { overall, refundDue, moneyReceived } = await owner.get(`/settlement?from=${today}&to=${today}`);

  expect(overall).toMatchObject({ total: sumAccounts('total'), amountOutstanding: sumAccounts('outstanding') });
  expect(refundDue).toBe(sumAccounts('refundDue'));
  expect(sumBy(moneyReceived, (row) => row.paymentAmount + row.topUpAmount)).toBe(sumAccounts('moneyReceived'));
  expect((await owner.get('/unpaid-balances')).amountOutstanding).toBe(sumAccounts('outstanding'));
  expect(await listInvariantViolations(database, store.id)).toEqual([]);
}

it("balances each customer's money after any sequence of writes", { timeout: 300_000 }, async () => {
  const results = [];
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 60, maxLength: 60 }));
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const shop = await createShopWithImportedBalances();
    let state = await readState(shop);

    for (const step of steps) {
      const { listTargets, sendRequest } = OPERATIONS[step.name];
      const targets = listTargets(state);
      if (targets.length === 0) continue;
      const { statusCode } = await sendRequest(shop, targets[step.targetIndex % targets.length], step);
      results.push({ name: step.name, statusCode });
      state = await readState(shop);

      expect(statusCode).toBeOneOf([200, 409]);
      listAccounts(state).forEach(checkEquation);
    }
    await checkReports(shop, listAccounts(state));
  });

  await fc.assert(property, { seed: 20_270_310, numRuns: 12 });

  const acceptedNames = results.filter(({ statusCode }) => statusCode === 200).map(({ name }) => name);
  expect(acceptedNames.length / results.length).toBeGreaterThan(0.75);
  expect(new Set(acceptedNames)).toEqual(new Set(Object.keys(OPERATIONS)));
});
