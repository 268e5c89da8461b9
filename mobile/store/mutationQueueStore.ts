import type { Conflict, Mutation } from '@chanjang/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ErrorBody } from '@/lib/api/errors';

export type RejectedMutation = { mutation: Mutation; error: ErrorBody };

/** Each list is in sequence order. */
export type MutationLists = {
  /** Not yet answered by the server. */
  pending: Mutation[];
  /** What the replica applies on top of server data: applied mutations that its stored rows may still lack, then unsent ones. */
  overlay: Mutation[];
  /** Rejected by the server after they were reported to the user as saved. */
  rejected: RejectedMutation[];
  /** Results of applied mutations that differ from what the device showed, until the user dismisses them. */
  conflicts: Conflict[];
};

type MutationQueueState = MutationLists & {
  /** The end of the overlay, which is stored but not sent while the user can undo it. */
  undoable: Mutation[];
  addUndoable: (mutations: Mutation[]) => void;
  /** Appends new mutations, or moves undoable or rejected ones to the end of the queue. */
  addPending: (mutations: Mutation[]) => void;
  markApplied: (mutation: Mutation, conflicts: Conflict[]) => void;
  /** Makes applied mutations pending again, at their positions in the overlay. */
  markPending: (mutations: Mutation[]) => void;
  markRejected: (rejections: RejectedMutation[]) => void;
  removeMutations: (mutations: Mutation[]) => void;
  addConflicts: (conflicts: Conflict[]) => void;
  removeConflicts: (conflicts: Conflict[]) => void;
};

export type MutationQueueStore = StoreApi<MutationQueueState>;

function omitConflicts(conflicts: Conflict[], omittedConflicts: Conflict[]): Conflict[] {
  const ids = new Set(omittedConflicts.map(({ id }) => id));
  return conflicts.filter(({ id }) => !ids.has(id));
}

function mergeConflicts(conflicts: Conflict[], newConflicts: Conflict[]): Conflict[] {
  return newConflicts.length > 0 ? [...omitConflicts(conflicts, newConflicts), ...newConflicts] : conflicts;
}

function omitMutations(
  { pending, undoable, overlay, rejected }: MutationQueueState,
  mutations: Mutation[],
): Pick<MutationQueueState, 'pending' | 'undoable' | 'overlay' | 'rejected'> {
  const ids = new Set(mutations.map(({ id }) => id));
  return {
    pending: pending.filter(({ id }) => !ids.has(id)),
    undoable: undoable.filter(({ id }) => !ids.has(id)),
    overlay: overlay.filter(({ id }) => !ids.has(id)),
    rejected: rejected.filter(({ mutation }) => !ids.has(mutation.id)),
  };
}

/** The queue's state in memory. Only createMutationQueue changes it, after the matching storage operation. */
export function createMutationQueueStore(initialLists: MutationLists): MutationQueueStore {
  return createStore<MutationQueueState>((set) => ({
    ...initialLists,
    undoable: [],
    addUndoable: (mutations) => set(({ overlay }) => ({ undoable: mutations, overlay: [...overlay, ...mutations] })),
    addPending: (mutations) =>
      set((state) => {
        const { pending, overlay, ...otherLists } = omitMutations(state, mutations);
        return { ...otherLists, pending: [...pending, ...mutations], overlay: [...overlay, ...mutations] };
      }),
    markApplied: (mutation, newConflicts) =>
      set(({ pending, conflicts }) => ({
        pending: pending.filter(({ id }) => id !== mutation.id),
        conflicts: mergeConflicts(conflicts, newConflicts),
      })),
    markPending: (mutations) =>
      set(({ pending, overlay }) => {
        const pendingMutations = new Set([...pending, ...mutations]);
        return { pending: overlay.filter((mutation) => pendingMutations.has(mutation)) };
      }),
    markRejected: (rejections) =>
      set((state) => {
        const mutations = rejections.map(({ mutation }) => mutation);
        return { ...omitMutations(state, mutations), rejected: [...state.rejected, ...rejections] };
      }),
    removeMutations: (mutations) => set((state) => omitMutations(state, mutations)),
    addConflicts: (conflicts) => set((state) => ({ conflicts: mergeConflicts(state.conflicts, conflicts) })),
    removeConflicts: (conflicts) => set((state) => ({ conflicts: omitConflicts(state.conflicts, conflicts) })),
  }));
}
