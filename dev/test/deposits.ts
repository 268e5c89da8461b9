import { randomInt } from 'node:crypto';
import { buildAlert } from '../seed/buildAlert';

/** Imports one alert and returns its deposit. By default it has the amount that buildRouteExamples allocates. */
export async function createDeposit(client, { depositedAt, payerName = `Payer ${randomInt(1e9)}`, amount = 2000 }) {
  await client.post('/deposits/import-text', { text: buildAlert({ depositedAt, payerName, amount }) });
  const { deposits } = await client.get('/deposits?status=unmatched&limit=500');
  return deposits.find((deposit) => deposit.payerName === payerName && deposit.amount === amount);
}
