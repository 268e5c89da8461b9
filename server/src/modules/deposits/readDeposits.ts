import {
  assertOwner,
  LIMITS,
  listDepositChoices,
  matchDeposits,
  type Deposit,
  type DepositChoices,
  type DepositList,
  type DepositListQuery,
  type DepositSuggestion,
  type Member,
} from '@chanjang/core';
import { sql } from 'kysely';
import type { Executor } from '../../database/connection';
import { toPage } from '../../database/rows';
import { getDepositRow, selectDeposits, type DepositRow } from './queries';
import { loadCustomerReceivables, loadReceivables } from './receivables';

/** Returns suggestions by deposit id, for the unmatched ones of `rows` and for the deposits that can compete with them. */
export async function suggestMatches(
  executor: Executor,
  storeId: string,
  rows: DepositRow[],
): Promise<Map<string, DepositSuggestion[]>> {
  const unmatchedRows = rows.filter(({ status }) => status === 'unmatched');
  if (unmatchedRows.length === 0) return new Map();

  const latestRows = await selectDeposits(executor, storeId)
    .where('status', '=', 'unmatched')
    .limit(LIMITS.competingDeposits)
    .execute();
  const deposits = [...new Map([...latestRows, ...unmatchedRows].map((row) => [row.id, row])).values()];
  return matchDeposits(deposits, await loadReceivables(executor, storeId, deposits));
}

function toDeposit({ payerKey, ...fields }: DepositRow, suggestionsById: Map<string, DepositSuggestion[]>): Deposit {
  return { ...fields, suggestions: suggestionsById.get(fields.id) ?? [] };
}

export async function getDeposit(executor: Executor, storeId: string, depositId: string): Promise<Deposit> {
  const row = await getDepositRow(executor, storeId, depositId);
  return toDeposit(row, await suggestMatches(executor, storeId, [row]));
}

/** Only the owner sees ignored deposits, which may be private. */
export async function listDeposits(
  executor: Executor,
  member: Member,
  { status, limit, cursor }: DepositListQuery,
): Promise<DepositList> {
  if (status === 'ignored') assertOwner(member);
  let query = selectDeposits(executor, member.storeId).limit(limit + 1);
  if (status) query = query.where('status', '=', status);
  if (member.role !== 'owner') query = query.where('status', '<>', 'ignored');
  if (cursor) {
    const { depositedAt } = await getDepositRow(executor, member.storeId, cursor);
    query = query.where(sql<boolean>`(deposited_at, id) < (${depositedAt}, ${cursor})`);
  }

  const { rows, nextCursor } = toPage(await query.execute(), limit, (row) => row.id);
  const suggestionsById = await suggestMatches(executor, member.storeId, rows);
  return {
    deposits: rows.map((row) => toDeposit(row, suggestionsById)),
    certainDepositIds: [...suggestionsById].flatMap(([depositId, [best]]) => (best?.isCertain ? depositId : [])),
    nextCursor,
  };
}

export async function getDepositChoices(
  executor: Executor,
  storeId: string,
  { depositId, customerId }: { depositId: string; customerId?: string },
): Promise<DepositChoices> {
  const deposit = await getDepositRow(executor, storeId, depositId);
  if (deposit.status !== 'unmatched') return { suggestions: [], orders: [] };
  const { depositedAt } = deposit;
  return listDepositChoices(deposit, await loadCustomerReceivables(executor, storeId, { customerId, depositedAt }));
}
