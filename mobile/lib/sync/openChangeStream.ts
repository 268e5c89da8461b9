import { EVENT_HEARTBEAT_INTERVAL_MS, type ChangeEvent } from '@chanjang/core';
import { EventSource } from 'eventsource';

import { REQUEST_TIMEOUT_MS, toBearerHeader } from '@/lib/api/createApiClient';

import { calculateBackoffMs, type CancelTimer } from './clock';
import type { Device } from './types';

const HEARTBEAT_TIMEOUT_MS = EVENT_HEARTBEAT_INTERVAL_MS + 5000;

type ChangeStreamOptions = {
  token: string;
  /** Called on each connection. Events that occurred before it are not delivered. */
  onConnect: () => void;
  /** `events` is empty for a heartbeat. */
  onEvents: (events: ChangeEvent[]) => void;
};

export type ChangeStream = { isConnected: () => boolean; close: () => void };

/** Receives the store's change events until it is closed. Reconnects after an error or a missed heartbeat. */
export function openChangeStream(
  { apiUrl, fetch, clock }: Pick<Device, 'apiUrl' | 'fetch' | 'clock'>,
  { token, onConnect, onEvents }: ChangeStreamOptions,
): ChangeStream {
  let eventSource: EventSource | null = null;
  let cancelTimer: CancelTimer | null = null;
  let isConnected = false;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function closeConnection(): void {
    isConnected = false;
    cancelTimer?.();
    eventSource?.close();
  }

  function handleFailure(): void {
    closeConnection();
    failureCount += 1;
    replaceTimer(openConnection, calculateBackoffMs(failureCount));
  }

  function handleMessage({ data }: { data: string }): void {
    replaceTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
    if (!isConnected) onConnect();
    isConnected = true;
    failureCount = 0;
    onEvents(JSON.parse(data));
  }

  function openConnection(): void {
    replaceTimer(handleFailure, REQUEST_TIMEOUT_MS);
    eventSource = new EventSource(`${apiUrl}/events`, {
      fetch: (url, init) =>
        fetch(String(url), { ...init, headers: { ...init.headers, authorization: toBearerHeader(token) } }),
    });
    eventSource.addEventListener('change', handleMessage);
    eventSource.addEventListener('error', handleFailure);
  }

  openConnection();
  return { isConnected: () => isConnected, close: closeConnection };
}
