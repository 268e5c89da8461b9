import { randomInt } from 'node:crypto';
import { formatNumber, toBusinessDate, toTimeOfDay } from '@chanjang/core';

/** Returns a KB alert. The random default balance makes each alert a separate transfer. */
export function buildAlert({ depositedAt, payerName, amount, balance = randomInt(1e8, 1e9) }) {
  const time = `${toBusinessDate(depositedAt).slice(5).replace('-', '/')} ${toTimeOfDay(depositedAt)}`;
  const balanceLine = balance === null ? '' : `\n잔액${formatNumber(balance)}`;
  return `[KB]${time}\n700100**246\n${payerName}\n입금\n${formatNumber(amount)}${balanceLine}`;
}

/** Imports one alert and returns its deposit. By default it has the amount that buildRouteExamples allocates. */
export async function createDeposit(client, { depositedAt, payerName = `Payer ${randomInt(1e9)}`, amount = 2000 }) {
  await client.post('/deposits/import-text', { text: buildAlert({ depositedAt, payerName, amount }) });
  const { deposits } = await client.get('/deposits?status=unmatched&limit=500');
  return deposits.find((deposit) => deposit.payerName === payerName && deposit.amount === amount);
}
