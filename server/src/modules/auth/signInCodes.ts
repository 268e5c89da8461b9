import { createHmac, randomInt } from 'node:crypto';
import { DomainError, type Locale, type VerifyCodeRequest } from '@chanjang/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies, Mail } from '../../dependencies';
import { consumeSignInCode, deleteEndedRequestWindow, upsertSignInCode, upsertUser } from './queries';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const REQUEST_WINDOW_MINUTES = 30;
const MAX_REQUESTS_PER_WINDOW = 5;

function hashCode(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest('base64url');
}

export function buildSignInMail(to: string, code: string, locale: Locale): Mail {
  if (locale === 'ko') {
    const text = `찬장 로그인 인증번호: ${code}\n\n${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요. 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.`;
    return { to, subject: '찬장 로그인 인증번호', text };
  }
  const text = `Your Chanjang sign-in code: ${code}\n\nIt expires in ${CODE_LIFETIME_MINUTES} minutes. If you did not request it, ignore this message.`;
  return { to, subject: 'Your Chanjang sign-in code', text };
}

/** Returns a new code, which replaces the previous one. The steps are the same whether or not an account exists. */
export async function issueSignInCode({ database, clock, config }: Dependencies, email: string): Promise<string> {
  const now = clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    email,
    codeHash: hashCode(config.authSecret, email, code),
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
    requestWindowEndsAt: addMinutes(now, REQUEST_WINDOW_MINUTES).toISOString(),
  };

  await deleteEndedRequestWindow(database, email, now);
  const isSaved = await upsertSignInCode(database, row, MAX_REQUESTS_PER_WINDOW);
  if (!isSaved) throw new DomainError('rate_limited');
  return code;
}

/** Returns the id of the user, who is created on first sign-in. */
export async function verifySignInCode(
  { database, clock, config }: Dependencies,
  { email, code }: VerifyCodeRequest,
): Promise<string> {
  const now = clock.now();
  const codeHash = hashCode(config.authSecret, email, code);
  const isValid = await consumeSignInCode(database, { email, codeHash, now }, MAX_ATTEMPT_COUNT);
  if (!isValid) throw new DomainError('invalid_code');
  return upsertUser(database, email, now);
}
