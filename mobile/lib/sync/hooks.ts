import type { Mutation, MutationInput } from '@chanjang/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/lib/api/showErrorToast';

import { useSyncEngine } from './contexts';
import type { MutationResult } from './types';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/**
 * For forms, which show a rejection inline: a rejected mutation leaves the queue, with those after it in its array.
 * An array is stored in one write and resolves to its first rejection, or else to its last result.
 */
export function useEnqueueMutation(): (input: MutationInput | MutationInput[]) => Promise<MutationResult> {
  return useSyncEngine().queue.enqueueMutation;
}

/** For one-tap actions, which do not wait. A rejection or a storage failure becomes a toast. */
export function useDispatchMutation(): (input: MutationInput | MutationInput[]) => void {
  const enqueueMutation = useEnqueueMutation();

  return useCallback(
    (input) => {
      void enqueueMutation(input).then((result) => {
        if (result.status === 'rejected') showErrorToast(result.error);
      });
    },
    [enqueueMutation],
  );
}

/** Like useDispatchMutation, with an undo period before the mutations are sent. */
export function useDispatchUndoable(): (input: MutationInput[]) => void {
  const { enqueueUndoable } = useSyncEngine().queue;
  return useCallback(
    (input) => {
      void enqueueUndoable(input).then((result) => {
        if (result?.status === 'rejected') showErrorToast(result.error);
      });
    },
    [enqueueUndoable],
  );
}

/** `mutations` is empty outside an undo period. */
export function useUndoPeriod(): { mutations: Mutation[]; undoMutations: () => Promise<void> } {
  const { queue } = useSyncEngine();
  return {
    mutations: useStoreWhileFocused(queue.store, (state) => state.undoable),
    undoMutations: () => queue.undoMutations().catch(showErrorToast),
  };
}

/** Returns the mutations that the server has not answered yet, in the order in which they are sent. */
export function usePendingMutations(): Mutation[] {
  return useStoreWhileFocused(useSyncEngine().queue.store, (state) => state.pending);
}

/** Returns the number of entries under "Needs attention". */
export function useAttentionCount(): number {
  return useStore(useSyncEngine().queue.store, ({ rejected, conflicts }) => rejected.length + conflicts.length);
}

export function useIsOnline(): boolean {
  return useStore(useSyncEngine().connectionStore, (state) => state.isOnline);
}
