import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { createRateLimitError, DomainError, type Locale, type VerifyCodeRequest } from '@chanjang/core';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies, Mail } from '../../dependencies';
import { calculateRequestDelayMs, countRemainingAttempts } from './codeLimits';
import {
  activateCode,
  deactivateCodes,
  deleteCode,
  insertCode,
  listActiveCodes,
  listRelatedCodes,
  lockEmail,
  recordFailedAttempt,
} from './codeQueries';
import { upsertUser } from './queries';

const CODE_LIFETIME_MINUTES = 10;

function computeHmac(authSecret: string, text: string): string {
  return createHmac('sha256', authSecret).update(text).digest('base64url');
}

export function buildSignInMail(to: string, code: string, locale: Locale): Mail {
  if (locale === 'ko') {
    const text = `찬장 로그인 인증번호: ${code}\n\n${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요. 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.`;
    return { to, subject: '찬장 로그인 인증번호', text };
  }
  const text = `Your Chanjang sign-in code: ${code}\n\nIt expires in ${CODE_LIFETIME_MINUTES} minutes. If you did not request it, ignore this message.`;
  return { to, subject: 'Your Chanjang sign-in code', text };
}

/**
 * Passes a new code to sendCode. Once sent, it replaces the previous code of the same client. A code that was not sent
 * is never valid and counts against no limit. The steps are the same whether or not an account exists.
 */
export async function issueSignInCode(
  { database, clock, config }: Dependencies,
  { email, clientAddress }: { email: string; clientAddress: string },
  sendCode: (code: string) => Promise<void>,
): Promise<void> {
  const now = clock.now();
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = computeHmac(config.authSecret, `${email}:${code}`);
  const requester = { email, clientHash: computeHmac(config.authSecret, clientAddress) };

  await database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    const delayMs = calculateRequestDelayMs(await listRelatedCodes(transaction, requester), requester, now);
    if (delayMs > 0) throw createRateLimitError(delayMs);
    await insertCode(transaction, { ...requester, id, codeHash, requestedAt: now.toISOString() });
  });
  try {
    await sendCode(code);
  } catch (error) {
    await deleteCode(database, id);
    throw error;
  }
  await activateCode(database, requester, id);
}

/** Returns the id of the user, who is created on first sign-in. Success ends every code of the e-mail address. */
export async function verifySignInCode(
  { database, clock, config }: Dependencies,
  { email, code, clientAddress }: VerifyCodeRequest & { clientAddress: string },
): Promise<string> {
  const now = clock.now();
  const codeHash = computeHmac(config.authSecret, `${email}:${code}`);
  const clientHash = computeHmac(config.authSecret, clientAddress);

  // The rejection is returned, because throwing it would roll back the record of the failed attempt.
  const rejection = await database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    const activeCodes = await listActiveCodes(transaction, email, subMinutes(now, CODE_LIFETIME_MINUTES));
    const candidates = activeCodes.filter((row) => countRemainingAttempts(row, clientHash) > 0);
    if (candidates.some((row) => row.codeHash === codeHash)) {
      await deactivateCodes(transaction, email);
      return null;
    }
    await recordFailedAttempt(transaction, candidates, clientHash);
    const remainingAttemptCount = Math.max(0, ...candidates.map((row) => countRemainingAttempts(row, clientHash) - 1));
    return new DomainError('invalid_code', { remainingAttemptCount });
  });
  if (rejection) throw rejection;
  return upsertUser(database, email, now);
}
