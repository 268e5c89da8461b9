import type { QueryInvalidator } from '@/lib/query/createQueryInvalidator';
import type { ConnectionStore } from '@/store/connectionStore';

import { openChangeStream } from './openChangeStream';
import type { Device } from './types';

const POLL_INTERVAL_MS = 5000;

type LiveUpdateOptions = { token: string; invalidator: QueryInvalidator; connectionStore: ConnectionStore };

/** Keeps queries current through change events, or by polling while the stream is down. Returns the stop function. */
export function startLiveUpdates(
  device: Pick<Device, 'apiUrl' | 'fetch' | 'clock'>,
  { token, invalidator, connectionStore }: LiveUpdateOptions,
): () => void {
  const stream = openChangeStream(device, {
    token,
    onConnect: invalidator.invalidateAll,
    // The refetch reveals at once whether the device is offline or the session has ended.
    onDisconnect: invalidator.invalidateAll,
    onEvents: (events) => {
      connectionStore.setState({ isOnline: true });
      if (events.length > 0) invalidator.invalidateChanged(events);
      else invalidator.invalidateFailed();
    },
  });
  let cancelPollTimer = device.clock.startTimer(pollServer, POLL_INTERVAL_MS);

  function pollServer(): void {
    if (!stream.isConnected() || !connectionStore.getState().isOnline) invalidator.invalidateAll();
    cancelPollTimer = device.clock.startTimer(pollServer, POLL_INTERVAL_MS);
  }

  return () => {
    cancelPollTimer();
    stream.close();
  };
}
