import type { ChangeEvent } from '@chanjang/core';

import type { QueryInvalidator } from '@/lib/query/createQueryInvalidator';
import type { ConnectionStore } from '@/store/connectionStore';

import { openChangeStream } from './openChangeStream';
import type { Device } from './types';

const POLL_INTERVAL_MS = 5000;

type LiveUpdateOptions = {
  token: string;
  invalidator: QueryInvalidator;
  connectionStore: ConnectionStore;
  onChanges: (events: ChangeEvent[]) => void;
  isPollingSuspended: () => boolean;
};

/** Keeps queries current through change events, or by polling while the stream is down. Returns the stop function. */
export function startLiveUpdates(
  device: Pick<Device, 'apiUrl' | 'fetch' | 'clock'>,
  { token, invalidator, connectionStore, onChanges, isPollingSuspended }: LiveUpdateOptions,
): () => void {
  const stream = openChangeStream(device, {
    token,
    onConnect: invalidator.invalidateAll,
    // The refetch reveals at once whether the device is offline or the session has ended.
    onDisconnect: invalidator.invalidateAll,
    onEvents: (events) => {
      connectionStore.setState({ isOnline: true });
      if (events.length > 0) onChanges(events);
      else invalidator.invalidateFailed();
    },
  });
  let cancelPollTimer = device.clock.startTimer(pollServer, POLL_INTERVAL_MS);

  function pollServer(): void {
    const isStreamDown = !stream.isConnected() || !connectionStore.getState().isOnline;
    if (isStreamDown && !isPollingSuspended()) invalidator.invalidateAll();
    cancelPollTimer = device.clock.startTimer(pollServer, POLL_INTERVAL_MS);
  }

  return () => {
    cancelPollTimer();
    stream.close();
  };
}
