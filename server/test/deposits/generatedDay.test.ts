import { toTimestamp } from '@chanjang/core';
import { buildAlert } from '@chanjang/dev/seed/buildAlert';
import { beforeAll, expect, it } from 'vitest';
import { setTime } from '../support/serverClock';
import { createShop } from '../support/testServer';
import { generateCustomers, generateDay } from './generatedDay';

/** Imports a generated day and answers every deposit correctly. Returns each transfer with its unmatched deposit. */
async function runDay(shop, customers, day) {
  const { owner } = shop;
  const depositedAt = toTimestamp(day.date, '14:03');
  setTime(depositedAt);
  const transfers = await generateDay(shop, customers, day);
  const text = transfers.map((transfer) => buildAlert({ ...transfer, depositedAt })).join('\n');
  await owner.post('/deposits/import-text', { text });

  const { deposits, certainDepositIds } = await owner.get('/deposits?status=unmatched&limit=100');
  await owner.post('/deposits/confirm', { depositIds: certainDepositIds });
  const results = deposits.map(({ id, payerName, suggestions: [suggestion] }) => ({
    ...transfers.find((transfer) => transfer.payerName === payerName),
    id,
    suggestion,
  }));
  for (const { id, orders } of results.filter(({ suggestion }) => !suggestion?.isCertain)) {
    if (orders.length > 0) await owner.post(`/deposits/${id}/allocations`, { orders });
    else await owner.put(`/deposits/${id}/ignored`, { scope: 'payer' });
  }
  return results;
}

function countQuestionsByHabit(results) {
  const counts = {};
  for (const { habit, suggestion } of results) if (!suggestion?.isCertain) counts[habit] = (counts[habit] ?? 0) + 1;
  return counts;
}

let firstDay;
let secondDay;

beforeAll(async () => {
  const shop = await createShop();
  const customers = [];
  for (const customer of generateCustomers()) {
    customers.push({ ...customer, id: (await shop.createCustomer(customer.profile)).id });
  }
  firstDay = await runDay(shop, customers, { date: '2027-03-10', seed: 1 });
  secondDay = await runDay(shop, customers, { date: '2027-03-11', seed: 2 });
});

it('makes no wrong certain match', () => {
  const certainResults = [...firstDay, ...secondDay].filter(({ suggestion }) => suggestion?.isCertain);

  expect(certainResults).toHaveLength(42 + 49);
  expect(certainResults.map(({ suggestion }) => suggestion.orders)).toMatchObject(
    certainResults.map(({ orders }) => orders),
  );
});

it('asks on the first day only where the rule cannot decide', () => {
  expect(countQuestionsByHabit(firstDay)).toEqual({ relative: 7, nonCustomer: 4, short: 4, sameName: 3 });
});

it('asks on the second day about no relative or non-customer again', () => {
  expect(countQuestionsByHabit(secondDay)).toEqual({ short: 4, sameName: 3 });
});
