import { assertOwner, DomainError, type Member } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import type { App } from '../app';
import { authenticateToken, type Session } from '../modules/auth/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** 'user' admits a signed-in user without a store. The default is 'member'. */
    access?: 'user' | 'member' | 'owner';
  }
}

export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}

export function getMember(request: FastifyRequest): Member {
  const { member } = getSession(request);
  if (!member) throw new DomainError('store_required');
  return member;
}

/** Reads the session and the membership from the database. Throws 'unauthorized' when there is no valid session. */
export function authenticateRequest(request: FastifyRequest): Promise<Session> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  return authenticateToken(request.server.dependencies, token);
}

/** Protects every route in the scope of `app`. The check runs before the body is read. */
export function requireSession(app: App): void {
  app.decorateRequest('session', null);
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [route.config?.access ?? 'member'] }] };
  });
  app.addHook('onRequest', async (request) => {
    request.setDecorator('session', await authenticateRequest(request));
    const { access } = request.routeOptions.config;
    if (access === 'user') return;
    const member = getMember(request);
    if (access === 'owner') assertOwner(member);
  });
}
