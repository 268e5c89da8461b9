import { randomInt } from 'node:crypto';
import { formatNumber, toBusinessDate, toTimeOfDay } from '@chanjang/core';

type Transfer = { depositedAt: string; payerName: string; amount: number; balance?: number | null };

/** Returns a KB alert. The random default balance makes each alert a separate transfer. */
export function buildAlert({ depositedAt, payerName, amount, balance = randomInt(1e8, 1e9) }: Transfer): string {
  const time = `${toBusinessDate(depositedAt).slice(5).replace('-', '/')} ${toTimeOfDay(depositedAt)}`;
  const balanceLine = balance === null ? '' : `\n잔액${formatNumber(balance)}`;
  return `[KB]${time}\n700100**246\n${payerName}\n입금\n${formatNumber(amount)}${balanceLine}`;
}
