import type { ChangeEvent } from '@chanjang/core';

import type { ConnectionStore } from '@/store/connectionStore';

import { openChangeStream } from './openChangeStream';
import type { Device } from './types';

const POLL_INTERVAL_MS = 5000;
const MAX_TIMER_DRIFT_MS = 4000;

type LiveUpdateOptions = {
  token: string;
  connectionStore: ConnectionStore;
  hasPullFailed: () => boolean;
  /** Called when changes may have happened without an event. */
  refreshAll: () => void;
  onChanges: (events: ChangeEvent[]) => void;
  onHeartbeat: () => void;
};

/** Follows change events, or polls while the stream is down. Returns the stop function. */
export function startLiveUpdates(
  device: Pick<Device, 'apiUrl' | 'fetch' | 'clock'>,
  { token, connectionStore, hasPullFailed, refreshAll, onChanges, onHeartbeat }: LiveUpdateOptions,
): () => void {
  const { clock } = device;
  const stream = openChangeStream(device, {
    token,
    onConnect: refreshAll,
    // The request reveals at once whether the device is offline or the session has ended.
    onDisconnect: refreshAll,
    onEvents: (events) => {
      connectionStore.setState({ isOnline: true });
      if (events.length > 0) onChanges(events);
      else onHeartbeat();
    },
  });
  let cancelPollTimer = schedulePoll();

  function schedulePoll(): () => void {
    const dueTime = clock.now().getTime() + POLL_INTERVAL_MS;
    return clock.startTimer(() => pollServer(dueTime), POLL_INTERVAL_MS);
  }

  function pollServer(dueTime: number): void {
    const isStreamDown = !stream.isConnected() || !connectionStore.getState().isOnline;
    // The device's clock has been changed, and a pull measures its offset again.
    const hasClockChanged = Math.abs(clock.now().getTime() - dueTime) > MAX_TIMER_DRIFT_MS;
    if (isStreamDown || hasPullFailed() || hasClockChanged) refreshAll();
    cancelPollTimer = schedulePoll();
  }

  return () => {
    cancelPollTimer();
    stream.close();
  };
}
