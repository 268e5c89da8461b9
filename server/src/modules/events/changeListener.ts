import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHANGE_TOPICS, type ChangeEvent } from '@chanjang/core';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { CHANGE_CHANNEL, type ChangeNotification } from './notifyChanges';

const RECONNECT_DELAY_MS = 500;
const ALL_CHANGES: ChangeEvent[] = CHANGE_TOPICS.map((topic) => ({ topic }));

export type ChangeListener = {
  /** Returns the function that ends the subscription. */
  subscribe: (storeId: string, onChange: (events: ChangeEvent[]) => void) => () => void;
  stop: () => Promise<void>;
};

/** Receives the change events of every server process on one connection, and reconnects when it is lost. */
export function startChangeListener(pool: pg.Pool, log: FastifyBaseLogger): ChangeListener {
  const emitter = new EventEmitter().setMaxListeners(0);
  const stopController = new AbortController();
  const { signal } = stopController;

  async function listenUntilDisconnected(): Promise<void> {
    const client = await pool.connect();
    try {
      client.on('notification', ({ payload = '' }) => {
        const notification: ChangeNotification = JSON.parse(payload);
        emitter.emit(notification.storeId, notification.events);
      });
      await client.query(`listen ${CHANGE_CHANNEL}`);
      // Notifications sent while no connection was listening are lost, so every subscriber refetches.
      for (const storeId of emitter.eventNames()) emitter.emit(storeId, ALL_CHANGES);
      await once(client, 'end', { signal });
    } finally {
      client.release(true);
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        await listenUntilDisconnected();
      } catch (error) {
        if (signal.aborted) return;
        log.warn({ err: error }, `change listener disconnected; reconnecting in ${RECONNECT_DELAY_MS} ms`);
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  const listening = listenUntilStopped();
  return {
    subscribe(storeId, onChange) {
      emitter.on(storeId, onChange);
      return () => emitter.off(storeId, onChange);
    },
    async stop() {
      stopController.abort();
      await listening;
    },
  };
}
