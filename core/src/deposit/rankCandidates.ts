import { countDaysBetween, toBusinessDate } from '../date/businessDate';
import { appendToGroup } from '../paste/text/appendToGroup';
import { findFallbackCandidate, listFixedCandidates, type Candidate } from './candidates';
import type { Debtor, PayerDebtors } from './debtors';
import type { Deposit } from './schemas';
import { isSmallShortfall } from './splitDeposit';

/** A transfer is recorded at most this long before its deposit, and a deposit made at most this long before its order. */
export const MATCH_WINDOW_DAYS = 14;

/** Enough to leave some after those that other deposits claim. */
const MAX_AMOUNT_ONLY_COUNT = 50;

type DepositAmount = Pick<Deposit, 'depositedAt' | 'remainingAmount'>;

export type RankedCandidate = {
  candidate: Candidate;
  evidence: 'name' | 'similar_name' | 'amount_only';
  /** From the candidate's entry to the deposit. Negative if the deposit came first. */
  dayCount: number;
};

export type CandidateRanker = {
  rankByPayer: (deposit: DepositAmount, debtors: PayerDebtors) => RankedCandidate[];
  rankByAmount: (deposit: DepositAmount) => RankedCandidate[];
};

export function fitsExactly({ fit }: Candidate): boolean {
  return fit === 'recorded' || fit === 'exact' || fit === 'some_orders';
}

/** Lower is better. */
function getRank({ candidate, evidence }: RankedCandidate): number {
  if (fitsExactly(candidate)) return { name: 0, similar_name: 1, amount_only: 4 }[evidence];
  if (isSmallShortfall(candidate.shortfall, candidate.amount)) return 2;
  return evidence === 'name' && candidate.fit !== 'top_up' ? 3 : 5;
}

/** A named customer's oldest debt comes first, but after a transfer that was recorded within a day of the deposit. */
function getDistance({ candidate, evidence, dayCount }: RankedCandidate): number {
  if (candidate.fit === 'recorded') return Math.abs(dayCount);
  if (dayCount < 0) return MATCH_WINDOW_DAYS - dayCount;
  return evidence === 'amount_only' ? dayCount : 1;
}

export function compareCandidates(left: RankedCandidate, right: RankedCandidate): number {
  return getRank(left) - getRank(right) || getDistance(left) - getDistance(right);
}

/** Omits the transfers that were recorded too long before depositDate. */
function addEvidence(
  candidates: Candidate[],
  evidence: RankedCandidate['evidence'],
  depositDate: string,
): RankedCandidate[] {
  return candidates
    .map((candidate) => ({
      candidate,
      evidence,
      dayCount: countDaysBetween(candidate.entryDate ?? depositDate, depositDate),
    }))
    .filter(({ candidate, dayCount }) => candidate.fit !== 'recorded' || dayCount <= MATCH_WINDOW_DAYS);
}

/** The ranker accepts only `deposits`, since it builds no candidates for other amounts. */
export function createCandidateRanker(debtors: Debtor[], deposits: DepositAmount[]): CandidateRanker {
  const amounts = new Set(deposits.map((deposit) => deposit.remainingAmount));
  const candidatesByDebtor = new Map(debtors.map((debtor) => [debtor, listFixedCandidates(debtor, amounts)]));
  const candidatesByAmount = new Map<string, Candidate[]>();
  for (const candidate of [...candidatesByDebtor.values()].flat()) {
    appendToGroup(candidatesByAmount, String(candidate.amount), candidate);
  }
  const rankingsByDateAndAmount = new Map<string, RankedCandidate[]>();

  return {
    rankByPayer({ depositedAt, remainingAmount }, { identified, similar }) {
      const date = toBusinessDate(depositedAt);

      function listCandidates(debtor: Debtor, evidence: RankedCandidate['evidence']): RankedCandidate[] {
        const sameAmountCandidates = candidatesByDebtor.get(debtor)?.filter(({ amount }) => amount === remainingAmount);
        const fixedCandidates = addEvidence(sameAmountCandidates ?? [], evidence, date);
        const fallback = fixedCandidates.length === 0 && findFallbackCandidate(debtor, remainingAmount);
        return fallback ? addEvidence([fallback], evidence, date) : fixedCandidates;
      }

      return [
        ...identified.flatMap((debtor) => listCandidates(debtor, 'name')),
        ...similar.flatMap((debtor) => listCandidates(debtor, 'similar_name')),
      ].sort(compareCandidates);
    },

    rankByAmount({ depositedAt, remainingAmount }) {
      const date = toBusinessDate(depositedAt);
      const key = `${date}/${remainingAmount}`;
      const ranking =
        rankingsByDateAndAmount.get(key) ??
        addEvidence(candidatesByAmount.get(String(remainingAmount)) ?? [], 'amount_only', date)
          .sort(compareCandidates)
          .slice(0, MAX_AMOUNT_ONLY_COUNT);
      rankingsByDateAndAmount.set(key, ranking);
      return ranking;
    },
  };
}
