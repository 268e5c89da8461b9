import {
  isCreation,
  listConflicts,
  MUTATION_DEFINITIONS,
  type Mutation,
  type MutationInput,
  type Conflict,
} from '@chanjang/core';

import { ApiError } from '@/lib/api/errors';
import { logStorageError, throwStorageError } from '@/lib/storage/keyValueStorage';
import { createMutationQueueStore, type MutationQueueStore } from '@/store/mutationQueueStore';

import { calculateBackoffMs, type CancelTimer, type Clock } from './clock';
import type { MutationLog } from './openMutationLog';
import { buildRejections, listBlockedMutations } from './rejections';
import type { MutationResult } from './types';

/** How long a caller waits for earlier mutations before its own resolve to 'pending'. */
const BACKLOG_TIMEOUT_MS = 1500;
const MAX_INTERNAL_ERROR_COUNT = 5;
const LONG_REPLAY_COUNT = 10;

type MutationQueueOptions = {
  log: MutationLog;
  clock: Clock;
  isOnline: () => boolean;
  /** Resolves to the response body. */
  sendMutation: (mutation: Mutation, isSavedOffline: boolean) => Promise<unknown>;
  onApplied: (mutation: Mutation, response: unknown) => void;
};

export type MutationQueue = {
  store: MutationQueueStore;
  /** Validates, stores and sends. Never rejects: invalid input and a storage failure are 'rejected' results. */
  enqueueMutation: (input: MutationInput | MutationInput[]) => Promise<MutationResult>;
  /** Sends the pending mutations now, without waiting for the backoff. */
  sendPending: () => Promise<void>;
  /** False when the queue is empty or waits for a retry. */
  isSending: () => boolean;
  /** Whether the queue is sending without failures and has more than LONG_REPLAY_COUNT mutations left. */
  isInLongReplay: () => boolean;
  /** Appends a rejected mutation, and those that it blocks, to the queue. Rejects with a StorageError. */
  retryMutation: (mutation: Mutation) => Promise<void>;
  /** Deletes applied or rejected mutations. After a storage failure they return at the next start. */
  removeMutations: (mutations: Mutation[]) => Promise<void>;
  dismissConflicts: (conflicts: Conflict[]) => Promise<void>;
  /** Stops sending permanently. Pending mutations stay in storage. */
  close: () => void;
};

/** An enqueueMutation call that has not resolved. A pending mutation without one was reported as saved. */
type Caller = { mutations: Mutation[]; resolve: (result: MutationResult) => void; cancelBacklogTimer: CancelTimer };

/** Returns `input` with its body normalized as the server will normalize it. Throws a ZodError. */
function validateInput(input: MutationInput): MutationInput {
  const body = MUTATION_DEFINITIONS[input.type].bodySchema.parse(input.body, { reportInput: true });
  return { ...input, body } as MutationInput;
}

function isRefusal({ status }: ApiError): boolean {
  return status < 500 && ![401, 408, 429].includes(status);
}

/** Returns a queue that sends the mutations of `log` one at a time, in sequence order. */
export function createMutationQueue(options: MutationQueueOptions): MutationQueue {
  const { log, clock, isOnline, sendMutation, onApplied } = options;
  const store = createMutationQueueStore(log.initialLists);
  const callers = new Set<Caller>();
  const requeueingIds = new Set<string>();
  let isClosed = false;
  let isSending = false;
  let cancelRetryTimer: CancelTimer | null = null;
  // Both count attempts to send the first pending mutation.
  let failureCount = 0;
  let internalErrorCount = 0;

  function findCaller(mutation: Mutation): Caller | undefined {
    return [...callers].find(({ mutations }) => mutations.includes(mutation));
  }

  function resolveCaller(caller: Caller, result: MutationResult): void {
    callers.delete(caller);
    caller.cancelBacklogTimer();
    caller.resolve(result);
  }

  function resolveCallersAsPending(): void {
    for (const caller of callers) resolveCaller(caller, { status: 'pending' });
  }

  function waitForResult(mutations: Mutation[]): Promise<MutationResult> {
    return new Promise((resolve) => {
      const cancelBacklogTimer = clock.startTimer(
        () => resolveCaller(caller, { status: 'pending' }),
        BACKLOG_TIMEOUT_MS,
      );
      const caller: Caller = { mutations, resolve, cancelBacklogTimer };
      callers.add(caller);
    });
  }

  async function removeMutations(mutations: Mutation[]): Promise<void> {
    await log.removeMutations(mutations).catch(logStorageError);
    store.getState().removeMutations(mutations);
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
      store.getState().addPending(await log.requeueMutations(mutations));
    } finally {
      for (const { id } of mutations) requeueingIds.delete(id);
    }
  }

  async function retryMutation(mutation: Mutation): Promise<void> {
    const blockedMutations = listBlockedMutations(mutation, store.getState().rejected);
    await requeueMutations([mutation, ...blockedMutations]).catch(throwStorageError);
    void sendPending();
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
    onApplied(mutation, response);
    if (caller?.mutations.at(-1) === mutation) resolveCaller(caller, { status: 'applied', response });
  }

  /** Rejects when the storage operation fails. */
  async function handleRejected(mutation: Mutation, error: ApiError, caller?: Caller): Promise<void> {
    if (caller) {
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
  }

  /** Resolves to false when `mutation` is still pending. */
  async function attemptMutation(mutation: Mutation): Promise<boolean> {
    const caller = findCaller(mutation);
    caller?.cancelBacklogTimer();
    let response: unknown;
    try {
      response = await sendMutation(mutation, caller === undefined);
    } catch (error) {
      if (isClosed || !(error instanceof ApiError)) return false;
      if (error.status === 500) internalErrorCount += 1;
      if (!isRefusal(error) && internalErrorCount < MAX_INTERNAL_ERROR_COUNT) return false;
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
    cancelRetryTimer = clock.startTimer(sendPending, calculateBackoffMs(failureCount));
    resolveCallersAsPending();
  }

  async function sendPending(): Promise<void> {
    if (isSending) return;
    isSending = true;
    cancelRetryTimer?.();

    let [mutation] = store.getState().pending;
    while (mutation && !isClosed && (await attemptMutation(mutation))) {
      failureCount = 0;
      internalErrorCount = 0;
      [mutation] = store.getState().pending;
    }
    isSending = false;
    if (mutation && !isClosed) scheduleRetry();
  }

  async function enqueueMutation(input: MutationInput | MutationInput[]): Promise<MutationResult> {
    let mutations: Mutation[];
    try {
      if (isClosed) throw new Error('enqueueMutation was called on a closed queue.');
      mutations = await log.appendMutations([input].flat().map(validateInput)).catch(throwStorageError);
    } catch (error) {
      return { status: 'rejected', error: error as Error };
    }
    if (mutations.length === 0) return { status: 'applied', response: undefined };

    store.getState().addPending(mutations);
    // After a failure the retry timer sends the queue, so new mutations do not defeat the backoff.
    if (isClosed || failureCount > 0) return { status: 'pending' };
    const serverResult = isOnline() ? waitForResult(mutations) : null;
    void sendPending();
    return serverResult ?? { status: 'pending' };
  }

  function closeQueue(): void {
    isClosed = true;
    cancelRetryTimer?.();
    resolveCallersAsPending();
  }

  return {
    store,
    enqueueMutation,
    sendPending,
    isSending: () => isSending,
    isInLongReplay: () => isSending && failureCount === 0 && store.getState().pending.length > LONG_REPLAY_COUNT,
    retryMutation,
    removeMutations,
    dismissConflicts,
    close: closeQueue,
  };
}
