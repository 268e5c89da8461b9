import type { Account, Member, Store } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { SessionState } from '@/store/sessionStore';

import { MemberAccountContext, useDataLayer } from './contexts';

const ACCOUNT_POLL_INTERVAL_MS = 5000;

type Membership = Account & { member: Member; store: Store; isOwner: boolean };

export function useSessionState(): SessionState {
  return useStore(useDataLayer().session.store);
}

/** For screens of the (app) group. It works offline, and keeps its last value during sign-out. */
export function useMembership(): Membership {
  const account = use(MemberAccountContext);

  return useMemo(() => {
    if (!account?.member || !account.store)
      throw new Error('useMembership must be called on a screen of the (app) group.');
    return { ...account, member: account.member, store: account.store, isOwner: account.member.role === 'owner' };
  }, [account]);
}

/**
 * Refreshes the account on 'store' events. A user without a store has no event stream, so their account is polled.
 * The session holds the account, so the query itself has no data.
 */
export function useLiveAccount(): void {
  const { session } = useDataLayer();
  const { status } = useSessionState();
  useQuery({
    queryKey: ['account'],
    queryFn: () => session.refreshAccount().then(() => null),
    refetchInterval: status === 'withoutStore' && ACCOUNT_POLL_INTERVAL_MS,
    meta: { topics: ['store'] },
    notifyOnChangeProps: [],
  });
}
