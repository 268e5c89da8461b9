import { countDaysBetween, toBusinessDate } from '../date/businessDate';
import { appendToGroup } from '../paste/text/appendToGroup';
import type { Candidate } from './candidates';
import { createDebtorFinder, groupByDebtor, type Debtor, type Receivables } from './debtors';
import { isNonCustomer, listPayerKeys } from './payerNames';
import {
  compareCandidates,
  createCandidateRanker,
  fitsExactly,
  MATCH_WINDOW_DAYS,
  type RankedCandidate,
} from './rankCandidates';
import type { Deposit, DepositChoices, DepositSuggestion, SuggestionReason } from './schemas';

const MAX_SUGGESTION_COUNT = 5;

/** Staff record a transfer of what is owed when the customer promises it, and a different amount can then arrive. */
const PROMISED_TRANSFER_DAYS = 3;

export type UnmatchedDeposit = Pick<
  Deposit,
  'id' | 'depositedAt' | 'remainingAmount' | 'payerName' | 'holderName' | 'duplicateOfTime'
>;

/** `ranking` holds the candidates that the payer's name points to, best first. */
type PayerMatch = { deposit: UnmatchedDeposit; identified: Debtor[]; ranking: RankedCandidate[] };

/** Returns the ids of the deposits that may be meant for each order, by order id. */
function listOrderClaims(matches: PayerMatch[]): Map<string, string[]> {
  const claims = new Map<string, string[]>();
  for (const { deposit, ranking } of matches) {
    for (const [index, { candidate, evidence, dayCount }] of ranking.entries()) {
      const isLikely = fitsExactly(candidate) ? evidence === ranking[0]?.evidence : index === 0 && evidence === 'name';
      if (!isLikely || dayCount < -MATCH_WINDOW_DAYS) continue;
      for (const { orderId, isRecorded } of candidate.orders) {
        if (!isRecorded) appendToGroup(claims, orderId, deposit.id);
      }
    }
  }
  return claims;
}

function hasRecentTransfer({ transfers }: Debtor, { depositedAt }: UnmatchedDeposit): boolean {
  const date = toBusinessDate(depositedAt);
  return transfers.some(({ at }) => Math.abs(countDaysBetween(toBusinessDate(at), date)) <= PROMISED_TRANSFER_DAYS);
}

function getFitReason(candidate: Candidate, deposit: UnmatchedDeposit): SuggestionReason {
  const canBeRecorded = !fitsExactly(candidate) && hasRecentTransfer(candidate.debtor, deposit);
  return canBeRecorded ? 'other_recorded_amount' : candidate.fit;
}

/** Returns 'exact' only for a certain match, and otherwise the first cause of uncertainty. */
function getReason(ranked: RankedCandidate, match: PayerMatch, isClaimedByOther: boolean): SuggestionReason {
  const { candidate, evidence, dayCount } = ranked;
  if (evidence !== 'name') return evidence;
  if (candidate.fit !== 'exact') return getFitReason(candidate, match.deposit);
  if (match.deposit.duplicateOfTime !== null) return 'possible_duplicate';
  if (dayCount < 0) return 'before_order';
  if (match.identified.filter(({ orders }) => orders.length > 0).length > 1) return 'several_customers';

  const alternatives = match.ranking.filter((other) => other !== ranked && other.evidence === 'name');
  if (alternatives.some((other) => other.candidate.fit === 'recorded')) return 'possibly_recorded';
  if (alternatives.some((other) => other.candidate.fit === 'exact' && other.dayCount >= 0)) return 'several_orders';
  return isClaimedByOther ? 'competing_deposit' : 'exact';
}

function toSuggestion({ debtor, orders, topUp, shortfall }: Candidate, reason: SuggestionReason): DepositSuggestion {
  const { name: customerName = null, phone: customerPhone = null } = debtor.customer ?? {};
  return { isCertain: reason === 'exact', reason, customerName, customerPhone, orders, topUp, shortfall };
}

/** Returns the suggestions for each deposit, best first, by deposit id. A known non-customer has no entry. */
export function matchDeposits(
  deposits: UnmatchedDeposit[],
  receivables: Receivables,
): Map<string, DepositSuggestion[]> {
  const debtors = groupByDebtor(receivables);
  const findDebtors = createDebtorFinder(debtors);
  const { rankByPayer, rankByAmount } = createCandidateRanker(debtors, deposits);
  const matches = deposits
    .filter(({ payerName }) => !listPayerKeys([payerName]).some(isNonCustomer))
    .map((deposit): PayerMatch => {
      const payerDebtors = findDebtors([deposit.payerName, deposit.holderName]);
      return { deposit, identified: payerDebtors.identified, ranking: rankByPayer(deposit, payerDebtors) };
    });
  const claims = listOrderClaims(matches);

  function listSuggestions(match: PayerMatch): DepositSuggestion[] {
    const { deposit, ranking } = match;
    const isClaimedByOther = ({ candidate }: RankedCandidate): boolean =>
      candidate.orders.some(({ orderId }) => claims.get(orderId)?.some((depositId) => depositId !== deposit.id));
    const hasExactFit = ranking.some(({ candidate }) => fitsExactly(candidate));
    const amountRanking = hasExactFit ? [] : rankByAmount(deposit).filter((ranked) => !isClaimedByOther(ranked));

    return [...ranking, ...amountRanking]
      .sort(compareCandidates)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map((ranked) => toSuggestion(ranked.candidate, getReason(ranked, match, isClaimedByOther(ranked))));
  }

  return new Map(matches.map((match) => [match.deposit.id, listSuggestions(match)]));
}

/** Returns what `deposit` can pay once staff have chosen the customer that `receivables` holds. */
export function listDepositChoices(deposit: UnmatchedDeposit, receivables: Receivables): DepositChoices {
  const debtors = groupByDebtor(receivables);
  const ranking = createCandidateRanker(debtors, [deposit]).rankByPayer(deposit, { identified: debtors, similar: [] });
  return {
    suggestions: ranking
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ candidate }) => ({ ...toSuggestion(candidate, getFitReason(candidate, deposit)), isCertain: false })),
    orders: debtors
      .flatMap((debtor) => debtor.orders)
      .map(({ orderId, number, businessDate, amountOutstanding }) => ({
        orderId,
        number,
        businessDate,
        amountOutstanding,
      })),
  };
}
