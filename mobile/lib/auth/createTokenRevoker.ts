import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';
import { z } from 'zod';

import { ApiError } from '@/lib/api/errors';
import { calculateBackoffMs, type CancelTimer } from '@/lib/clock/clock';
import { logStorageError, parseStoredValue } from '@/lib/storage/keyValueStorage';
import type { Device } from '@/lib/sync/types';

import { revokeSession } from './api';

const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens';

type TokenRevoker = {
  /** Resolves once `token` is stored, without waiting for the server. */
  addToken: (token: string) => Promise<void>;
  /** Revokes the stored tokens, and retries with backoff until the server has answered. Never rejects. */
  revokeTokens: () => Promise<void>;
  cancelRetry: () => void;
};

/** Signing out works offline, so a token stays in secure storage until the server has revoked it. */
export function createTokenRevoker({ secureStorage, clock }: Device, apiClient: AxiosInstance): TokenRevoker {
  const runWithStorage = pLimit(1);
  let cancelTimer: CancelTimer | undefined;
  let attemptCount = 0;

  async function readTokens(): Promise<string[]> {
    return parseStoredValue(await secureStorage.getItem(SIGNED_OUT_TOKENS_KEY), z.array(z.string())) ?? [];
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runWithStorage(async () =>
      secureStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(update(await readTokens()))),
    );
  }

  /** Resolves to false when the token may still be valid. */
  async function revokeToken(token: string): Promise<boolean> {
    const isRevoked = await revokeSession(apiClient, token).then(
      () => true,
      (error: unknown) => error instanceof ApiError && error.status === 401,
    );
    if (isRevoked) await updateTokens((tokens) => tokens.filter((other) => other !== token));
    return isRevoked;
  }

  async function revokeTokens(): Promise<void> {
    cancelTimer?.();
    attemptCount += 1;
    // The timer starts before the requests, so that cancelRetry also covers an attempt that is in flight.
    const cancelOwnTimer = clock.startTimer(revokeTokens, calculateBackoffMs(attemptCount));
    cancelTimer = cancelOwnTimer;
    try {
      const results = await Promise.all((await readTokens()).map(revokeToken));
      if (results.every(Boolean)) cancelOwnTimer();
    } catch (error) {
      logStorageError(error);
    }
  }

  async function addToken(token: string): Promise<void> {
    await updateTokens((tokens) => [...tokens, token]);
    void revokeTokens();
  }

  return { addToken, revokeTokens, cancelRetry: () => cancelTimer?.() };
}
