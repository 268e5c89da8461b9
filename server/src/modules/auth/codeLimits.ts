import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import type { CodeRequester, SignInCodeRow } from './codeQueries';

const MAX_ATTEMPT_COUNT = 5;

/** Counts the codes that have the same values as the requester in `fields`. */
type RequestLimit = { fields: (keyof CodeRequester)[]; maxCount: number; windowMinutes: number };

/**
 * One client cannot exhaust the limits of an e-mail address. With at most 10 attempts for a code, the address
 * receives at most 1,000 guesses a day.
 */
const REQUEST_LIMITS: RequestLimit[] = [
  { fields: ['clientHash'], maxCount: 30, windowMinutes: 15 },
  { fields: ['email', 'clientHash'], maxCount: 5, windowMinutes: 30 },
  { fields: ['email', 'clientHash'], maxCount: 20, windowMinutes: minutesInDay },
  { fields: ['email'], maxCount: 20, windowMinutes: 30 },
  { fields: ['email'], maxCount: 100, windowMinutes: minutesInDay },
];

/** Returns the time until `requester` may request a code, or 0. earlierCodes is sorted newest first. */
export function calculateRequestDelayMs(earlierCodes: SignInCodeRow[], requester: CodeRequester, now: Date): number {
  const delaysMs = REQUEST_LIMITS.map(({ fields, maxCount, windowMinutes }) => {
    const countedCodes = earlierCodes.filter((code) => fields.every((field) => code[field] === requester[field]));
    const blockingCode = countedCodes[maxCount - 1];
    return blockingCode ? addMinutes(blockingCode.requestedAt, windowMinutes).getTime() - now.getTime() : 0;
  });
  return Math.max(0, ...delaysMs);
}

/**
 * The client that requested `code` has its own attempts. All other clients, such as the same phone on another network,
 * share as many again, and none of them can use all of those.
 */
export function countRemainingAttempts(code: SignInCodeRow, clientHash: string): number {
  const ownFailureCount = code.failedClientHashes.filter((hash) => hash === clientHash).length;
  if (clientHash === code.clientHash) return MAX_ATTEMPT_COUNT - ownFailureCount;
  const sharedFailureCount = code.failedClientHashes.filter((hash) => hash !== code.clientHash).length;
  return MAX_ATTEMPT_COUNT - Math.max(sharedFailureCount, ownFailureCount + 1);
}
