import { EventEmitter, once } from 'node:events';
import { CHANGE_TOPICS, type ChangeEvent } from '@chanjang/core';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { superviseTask } from '../../superviseTask';
import { CHANGE_CHANNEL, type ChangeNotification } from './notifyChanges';

const ALL_CHANGES: ChangeEvent[] = CHANGE_TOPICS.map((topic) => ({ topic }));

export type ChangeListener = {
  /** Returns the function that ends the subscription. */
  subscribe: (storeId: string, onChange: (events: ChangeEvent[]) => void) => () => void;
  stop: () => Promise<void>;
};

/** Receives the change events of every server process on one connection, and reconnects when it is lost. */
export function startChangeListener(pool: pg.Pool, log: FastifyBaseLogger): ChangeListener {
  const emitter = new EventEmitter().setMaxListeners(0);

  async function listenUntilDisconnected(signal: AbortSignal): Promise<void> {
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

  return {
    subscribe(storeId, onChange) {
      emitter.on(storeId, onChange);
      return () => emitter.off(storeId, onChange);
    },
    stop: superviseTask('change listener', listenUntilDisconnected, log),
  };
}
