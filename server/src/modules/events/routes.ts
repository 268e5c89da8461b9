import { DomainError, EVENT_HEARTBEAT_INTERVAL_MS, type ChangeEvent } from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../../app';
import { authenticateRequest, getMember } from '../../plugins/authentication';
import { limitConcurrentRequests } from '../../plugins/concurrentRequests';
import { startChangeListener, type ChangeListener } from './changeListener';

/** Allows for the streams that a phone has abandoned on a network change, which stay open until TCP times out. */
const MAX_STREAMS_PER_USER = 20;

/** A database error is not proof that access has ended. The listener sends a 'store' event after it reconnects. */
function hasAccessEnded(request: FastifyRequest): Promise<boolean> {
  return authenticateRequest(request).then(
    ({ member }) => member?.id !== getMember(request).id,
    (error) => error instanceof DomainError,
  );
}

async function streamChanges(listener: ChangeListener, request: FastifyRequest, { sse }: FastifyReply): Promise<void> {
  async function sendEvents(events: ChangeEvent[]): Promise<void> {
    if (events.some((event) => event.topic === 'store') && (await hasAccessEnded(request))) sse.close();
    if (sse.isConnected) await sse.send({ event: 'change', data: events });
  }

  // EventSource does not report comment lines, so the heartbeat is an event: a client can then detect a dead stream.
  const heartbeatTimer = setInterval(sendEvents, EVENT_HEARTBEAT_INTERVAL_MS, []);
  sse.onClose(() => clearInterval(heartbeatTimer));
  sse.onClose(listener.subscribe(getMember(request).storeId, sendEvents));
  sse.keepAlive();
  await sendEvents([]);
}

export function registerEventRoutes(app: App): void {
  const listener = startChangeListener(app.dependencies.database.pool, app.log);
  const openReplies = new Set<FastifyReply>();
  let isClosing = false;

  app.addHook('preClose', async () => {
    isClosing = true;
    for (const reply of openReplies) reply.sse.close();
    await listener.stop();
  });

  app.get('/events', {
    sse: 'only',
    exposeHeadRoute: false,
    onRequest: limitConcurrentRequests(MAX_STREAMS_PER_USER),
    async handler(request, reply) {
      // Nothing would close a stream whose client left, or whose server began closing, during authentication.
      if (reply.raw.destroyed || isClosing) return;
      openReplies.add(reply);
      reply.sse.onClose(() => openReplies.delete(reply));
      await streamChanges(listener, request, reply);
    },
  });
}
