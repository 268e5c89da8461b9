import type { Authorship } from '@chanjang/core';

import { getCurrentTime } from '@/lib/clock/serverClock';

import { useMembership } from './hooks';

/** Returns a function that gives the signed-in member and the current time. */
export function useCreateAuthorship(): () => Authorship {
  const { member } = useMembership();
  return () => ({ by: member.userId, at: getCurrentTime().toISOString() });
}
