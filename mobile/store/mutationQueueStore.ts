import type { Mutation } from '@chanjang/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorBody } from '@/lib/api/errors';

export type RejectedMutation = { mutation: Mutation; error: ErrorBody };

/** Each list is in sequence order. */
export type MutationLists = {
  /** Not yet answered by the server. */
  pending: Mutation[];
  /** What screens apply on top of server data: applied mutations that a cache may still lack, then `pending`. */
  overlay: Mutation[];
  /** Refused by the server after they were reported to the user as saved. */
  rejected: RejectedMutation[];
};

type MutationQueueState = MutationLists & {
  addPending: (mutations: Mutation[]) => void;
  markApplied: (mutation: Mutation) => void;
  markRejected: (rejection: RejectedMutation) => void;
  removeMutations: (mutations: Mutation[]) => void;
};

export type MutationQueueStore = StoreApi<MutationQueueState>;

function omitMutations({ pending, overlay, rejected }: MutationLists, mutations: Mutation[]): MutationLists {
  const ids = new Set(mutations.map(({ id }) => id));
  return {
    pending: pending.filter(({ id }) => !ids.has(id)),
    overlay: overlay.filter(({ id }) => !ids.has(id)),
    rejected: rejected.filter(({ mutation }) => !ids.has(mutation.id)),
  };
}

/** The queue's state in memory. Only createMutationQueue changes it, after the matching storage operation. */
export function createMutationQueueStore(initialLists: MutationLists): MutationQueueStore {
  return createStore<MutationQueueState>((set) => ({
    ...initialLists,
    addPending: (mutations) =>
      set(({ pending, overlay }) => ({ pending: [...pending, ...mutations], overlay: [...overlay, ...mutations] })),
    markApplied: (mutation) => set(({ pending }) => ({ pending: pending.filter(({ id }) => id !== mutation.id) })),
    markRejected: (rejection) =>
      set((state) => ({ ...omitMutations(state, [rejection.mutation]), rejected: [...state.rejected, rejection] })),
    removeMutations: (mutations) => set((state) => omitMutations(state, mutations)),
  }));
}
