import {
  isCreation,
  listConflicts,
  MUTATION_DEFINITIONS,
  type Conflict,
  type Mutation,
  type MutationInput,
} from '@chanjang/core';

import { ApiError } from '@/lib/api/errors';
import { calculateBackoffMs, type CancelTimer, type Clock } from '@/lib/clock/clock';
import { logStorageError, throwStorageError } from '@/lib/storage/keyValueStorage';
import { createMutationQueueStore, type MutationQueueStore } from '@/store/mutationQueueStore';

import type { MutationLog } from './openMutationLog';
import { buildRejections, isBlockedByOrder, listBlockedMutations } from './rejections';
import type { MutationResult } from './types';

const MAX_INTERNAL_ERROR_COUNT = 5;
const UNDO_TIMEOUT_MS = 5000;

type MutationQueueOptions = {
  log: MutationLog;
  clock: Clock;
  isOnline: () => boolean;
  /** Resolves to the response body. */
  sendMutation: (mutation: Mutation, isSavedOffline: boolean) => Promise<unknown>;
  /** Called when the queue stops sending, if the server has applied or rejected any mutation since it started. */
  onSent: () => void;
};

type EnqueueOptions = {
  /** False resolves to 'pending' once the input is stored. It is then sent as saved offline, even while online. */
  waitsForServer?: boolean;
};

export type MutationQueue = {
  store: MutationQueueStore;
  /**
   * Validates, stores and sends. While the server answers, it waits for the result, also behind earlier mutations.
   * Never rejects: invalid input and a storage failure are 'rejected' results.
   */
  enqueueMutation: (input: MutationInput | MutationInput[], options?: EnqueueOptions) => Promise<MutationResult>;
  /**
   * Like enqueueMutation, but sends only when the undo period ends: after UNDO_TIMEOUT_MS, or with the next mutation.
   * Resolves to null if the input is undone.
   */
  enqueueUndoable: (input: MutationInput[]) => Promise<MutationResult | null>;
  /** Deletes the undoable mutations. Rejects with a StorageError, after which they are sent at the next start. */
  undoMutations: () => Promise<void>;
  endUndoPeriod: () => void;
  /** Sends the pending mutations now, without waiting for the backoff. */
  sendPendingMutations: () => Promise<void>;
  /** Returns the mutations that the server has acknowledged and that are still in the overlay. */
  listAppliedMutations: () => Mutation[];
  /**
   * Call it once a pull that began after the acknowledgement of `mutations` is stored. It deletes those up to
   * lastAppliedSequence, and sends the others again, since a restored backup has undone them.
   */
  settleAppliedMutations: (mutations: Mutation[], lastAppliedSequence: number) => Promise<void>;
  /** Appends a rejected mutation, and those that it blocks, to the queue. Rejects with a StorageError. */
  retryMutation: (mutation: Mutation) => Promise<void>;
  /** Deletes applied or rejected mutations. After a storage failure they return at the next start. */
  removeMutations: (mutations: Mutation[]) => Promise<void>;
  /** Rejects with a StorageError. */
  addConflicts: (conflicts: Conflict[]) => Promise<void>;
  dismissConflicts: (conflicts: Conflict[]) => Promise<void>;
  /** Stops sending permanently. Pending mutations stay in storage. */
  close: () => void;
};

/** An enqueueMutation call that has not resolved. A pending mutation without one was reported as saved. */
type Caller = { mutations: Mutation[]; resolve: (result: MutationResult) => void };

type UndoPeriod = { cancelTimer: CancelTimer; resolve: (result: Promise<MutationResult> | null) => void };

/** Returns `input` with its body normalized as the server will normalize it. Throws a ZodError. */
function validateInput(input: MutationInput): MutationInput {
  const body = MUTATION_DEFINITIONS[input.type].bodySchema.parse(input.body, { reportInput: true });
  return { ...input, body } as MutationInput;
}

function isRejection({ status }: ApiError): boolean {
  return status < 500 && ![401, 408, 429].includes(status);
}

/** Returns a queue that sends the mutations of `log` one at a time, in sequence order. */
export function createMutationQueue(options: MutationQueueOptions): MutationQueue {
  const { log, clock, isOnline, sendMutation, onSent } = options;
  const store = createMutationQueueStore(log.initialLists);
  const callers = new Set<Caller>();
  const requeueingIds = new Set<string>();
  let isClosed = false;
  let isSending = false;
  let cancelRetryTimer: CancelTimer | null = null;
  let undoPeriod: UndoPeriod | null = null;
  // Both count attempts to send the first pending mutation.
  let failureCount = 0;
  let internalErrorCount = 0;

  function findCaller(mutation: Mutation): Caller | undefined {
    return [...callers].find(({ mutations }) => mutations.includes(mutation));
  }

  function resolveCaller(caller: Caller, result: MutationResult): void {
    callers.delete(caller);
    caller.resolve(result);
  }

  function resolveCallersAsPending(): void {
    for (const caller of callers) resolveCaller(caller, { status: 'pending' });
  }

  function waitForResult(mutations: Mutation[]): Promise<MutationResult> {
    return new Promise((resolve) => callers.add({ mutations, resolve }));
  }

  async function removeMutations(mutations: Mutation[]): Promise<void> {
    await log.removeMutations(mutations).catch(logStorageError);
    store.getState().removeMutations(mutations);
  }

  function listAppliedMutations(): Mutation[] {
    const { overlay, pending, undoable } = store.getState();
    const unsentMutations = new Set([...pending, ...undoable]);
    return overlay.filter((mutation) => !unsentMutations.has(mutation));
  }

  async function settleAppliedMutations(mutations: Mutation[], lastAppliedSequence: number): Promise<void> {
    const includedMutations = mutations.filter(({ sequence }) => sequence <= lastAppliedSequence);
    const undoneMutations = mutations.filter(({ sequence }) => sequence > lastAppliedSequence);
    if (undoneMutations.length > 0) {
      store.getState().markPending(undoneMutations);
      void sendPendingMutations();
    }
    if (includedMutations.length === 0) return;
    // After a storage failure they stay in the overlay, so the next pull settles them again.
    await log
      .removeMutations(includedMutations)
      .then(() => store.getState().removeMutations(includedMutations), logStorageError);
  }

  async function addConflicts(conflicts: Conflict[]): Promise<void> {
    if (conflicts.length === 0) return;
    await log.addConflicts(conflicts).catch(throwStorageError);
    store.getState().addConflicts(conflicts);
  }

  async function dismissConflicts(conflicts: Conflict[]): Promise<void> {
    store.getState().removeConflicts(conflicts);
    await log.removeConflicts(conflicts).catch(logStorageError);
  }

  /** Skips a mutation that is being requeued or is no longer rejected, so a double tap appends it once. */
  async function requeueMutations(candidates: Mutation[]): Promise<void> {
    const rejectedIds = new Set(store.getState().rejected.map(({ mutation }) => mutation.id));
    const mutations = candidates.filter(({ id }) => rejectedIds.has(id) && !requeueingIds.has(id));
    if (mutations.length === 0) return;
    for (const { id } of mutations) requeueingIds.add(id);
    try {
      const requeuedMutations = await log.requeueMutations(mutations);
      endUndoPeriod();
      store.getState().addPending(requeuedMutations);
    } finally {
      for (const { id } of mutations) requeueingIds.delete(id);
    }
  }

  async function retryMutation(mutation: Mutation): Promise<void> {
    const blockedMutations = listBlockedMutations(mutation, store.getState().rejected);
    await requeueMutations([mutation, ...blockedMutations]).catch(throwStorageError);
    void sendPendingMutations();
  }

  async function handleApplied(mutation: Mutation, response: unknown, caller?: Caller): Promise<void> {
    // A corrected order has the id of the rejected one, so the payments and status changes of that one follow it.
    if (isCreation(mutation)) {
      await requeueMutations(listBlockedMutations(mutation, store.getState().rejected)).catch(logStorageError);
    }
    const conflicts = listConflicts(mutation, response);
    // If this write fails, the mutation is sent again after a restart, and the server recognizes its key.
    await log.markApplied(mutation, conflicts).catch(logStorageError);
    store.getState().markApplied(mutation, conflicts);
    if (caller?.mutations.at(-1) === mutation) resolveCaller(caller, { status: 'applied', response });
  }

  /** Rejects when the storage operation fails. */
  async function handleRejected(mutation: Mutation, error: ApiError, caller?: Caller): Promise<void> {
    if (caller && !isBlockedByOrder({ mutation, error }, store.getState().rejected)) {
      // The caller shows the error and still has the user's input, so the rest of its mutations are dropped too.
      const droppedMutations = caller.mutations.slice(caller.mutations.indexOf(mutation));
      await log.removeMutations(droppedMutations);
      store.getState().removeMutations(droppedMutations);
      resolveCaller(caller, { status: 'rejected', error });
      return;
    }
    const rejections = buildRejections(mutation, error, store.getState().pending);
    await log.markRejected(rejections);
    store.getState().markRejected(rejections);
    // A change to a rejected order is kept, and sent when that order is.
    if (caller) resolveCaller(caller, { status: 'pending' });
  }

  /** Resolves to false when `mutation` is still pending. */
  async function attemptMutation(mutation: Mutation): Promise<boolean> {
    const caller = findCaller(mutation);
    let response: unknown;
    try {
      response = await sendMutation(mutation, caller === undefined);
    } catch (error) {
      if (isClosed || !(error instanceof ApiError)) return false;
      if (error.status === 500) internalErrorCount += 1;
      if (!isRejection(error) && internalErrorCount < MAX_INTERNAL_ERROR_COUNT) return false;
      // A mutation that is still pending in storage is sent after a restart, so it must not be reported as rejected.
      await handleRejected(mutation, error, caller).catch(logStorageError);
      return !store.getState().pending.includes(mutation);
    }
    if (isClosed) return false;
    await handleApplied(mutation, response, caller);
    return true;
  }

  function scheduleRetry(): void {
    failureCount += 1;
    cancelRetryTimer = clock.startTimer(sendPendingMutations, calculateBackoffMs(failureCount));
    resolveCallersAsPending();
  }

  async function sendPendingMutations(): Promise<void> {
    if (isSending) return;
    isSending = true;
    cancelRetryTimer?.();

    let hasSentMutations = false;
    let [mutation] = store.getState().pending;
    while (mutation && !isClosed && (await attemptMutation(mutation))) {
      hasSentMutations = true;
      failureCount = 0;
      internalErrorCount = 0;
      [mutation] = store.getState().pending;
    }
    isSending = false;
    if (isClosed) return;
    if (hasSentMutations) onSent();
    if (mutation) scheduleRetry();
  }

  async function submitMutations(
    mutations: Mutation[],
    { waitsForServer = true }: EnqueueOptions = {},
  ): Promise<MutationResult> {
    store.getState().addPending(mutations);
    // After a failure the retry timer sends the queue, so new mutations do not defeat the backoff.
    if (isClosed || (failureCount > 0 && !isSending)) return { status: 'pending' };
    const serverResult = waitsForServer && isOnline() ? waitForResult(mutations) : null;
    void sendPendingMutations();
    return serverResult ?? { status: 'pending' };
  }

  function startUndoPeriod(mutations: Mutation[]): Promise<MutationResult | null> {
    store.getState().addUndoable(mutations);
    return new Promise((resolve) => {
      undoPeriod = { cancelTimer: clock.startTimer(endUndoPeriod, UNDO_TIMEOUT_MS), resolve };
    });
  }

  function endUndoPeriod(): void {
    const { undoable } = store.getState();
    if (undoable.length === 0) return;
    undoPeriod?.cancelTimer();
    undoPeriod?.resolve(submitMutations(undoable));
  }

  async function undoMutations(): Promise<void> {
    const { undoable } = store.getState();
    if (undoable.length === 0) return;
    undoPeriod?.cancelTimer();
    undoPeriod?.resolve(null);
    // Before the storage operation, during which another mutation could end the undo period.
    store.getState().removeMutations(undoable);
    await log.removeMutations(undoable).catch(throwStorageError);
  }

  /** Validates and stores `input`, and passes its mutations to onStored. */
  async function appendInput<Result>(
    input: MutationInput | MutationInput[],
    onStored: (mutations: Mutation[]) => Promise<Result>,
  ): Promise<Result | MutationResult> {
    let mutations: Mutation[];
    try {
      if (isClosed) throw new Error('enqueueMutation was called on a closed queue.');
      mutations = await log.appendMutations([input].flat().map(validateInput)).catch(throwStorageError);
    } catch (error) {
      return { status: 'rejected', error: error as Error };
    }
    if (mutations.length === 0) return { status: 'applied', response: undefined };

    // The undoable mutations have lower sequence numbers, so they are sent first.
    endUndoPeriod();
    return onStored(mutations);
  }

  function closeQueue(): void {
    isClosed = true;
    endUndoPeriod();
    cancelRetryTimer?.();
    resolveCallersAsPending();
  }

  return {
    store,
    enqueueMutation: (input, enqueueOptions) =>
      appendInput(input, (mutations) => submitMutations(mutations, enqueueOptions)),
    enqueueUndoable: (input) => appendInput(input, startUndoPeriod),
    undoMutations,
    endUndoPeriod,
    sendPendingMutations,
    listAppliedMutations,
    settleAppliedMutations,
    retryMutation,
    removeMutations,
    addConflicts,
    dismissConflicts,
    close: closeQueue,
  };
}
