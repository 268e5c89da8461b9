import { EVENT_HEARTBEAT_INTERVAL_MS, type ChangeEvent } from '@chanjang/core';
import { createParser } from 'eventsource-parser';

import { REQUEST_TIMEOUT_MS, toBearerHeader } from '@/lib/api/createApiClient';
import { calculateBackoffMs, type CancelTimer } from '@/lib/clock/clock';

import type { Device } from './types';

const HEARTBEAT_TIMEOUT_MS = EVENT_HEARTBEAT_INTERVAL_MS + 5000;

type ChangeStreamOptions = {
  token: string;
  /** Called on each connection. Events that occurred before it are not delivered. */
  onConnect: () => void;
  /** Called when the stream goes down or cannot be opened, and not again until it has connected. */
  onDisconnect: () => void;
  /** `events` is empty for a heartbeat. */
  onEvents: (events: ChangeEvent[]) => void;
};

type ChangeStream = { isConnected: () => boolean; close: () => void };

/**
 * Receives the store's change events until it is closed. Reconnects after an error or a missed heartbeat.
 * It uses no EventSource, which needs the MessageEvent global that React Native lacks.
 */
export function openChangeStream(
  { apiUrl, fetch, clock }: Pick<Device, 'apiUrl' | 'fetch' | 'clock'>,
  { token, onConnect, onDisconnect, onEvents }: ChangeStreamOptions,
): ChangeStream {
  let abortController: AbortController | null = null;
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
    abortController?.abort();
  }

  function handleFailure(): void {
    closeConnection();
    if (failureCount === 0) onDisconnect();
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

  async function readMessages(signal: AbortSignal): Promise<void> {
    const headers = { accept: 'text/event-stream', authorization: toBearerHeader(token) };
    const { status, body } = await fetch(`${apiUrl}/events`, { headers, signal });
    if (status !== 200 || !body) return;

    const parser = createParser({ onEvent: handleMessage });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  async function openConnection(): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    replaceTimer(handleFailure, REQUEST_TIMEOUT_MS);
    // An error and the end of the response both mean that the stream is down.
    await Promise.allSettled([readMessages(signal)]);
    if (!signal.aborted) handleFailure();
  }

  void openConnection();
  return { isConnected: () => isConnected, close: closeConnection };
}
