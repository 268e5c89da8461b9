import {
  accountSchema,
  deleteAccountRequestSchema,
  DomainError,
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
  verifyPasskeyRequestSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { getSession } from '../../plugins/authentication';
import { getClientAddress } from '../../plugins/clientAddress';
import { negotiateLocale } from '../../plugins/locale';
import { RATE_LIMITS } from '../../plugins/rateLimits';
import { verifyPasskey } from '../passkeys/verifyPasskey';
import { deleteAccount } from './deleteAccount';
import { getAccount } from './getAccount';
import { createSession } from '../auth/sessions';
import { buildSignInMail, issueSignInCode, verifySignInCode } from '../auth/signInCodes';
import { signOut } from '../auth/signOut';

export function registerSignInRoutes(app: App): void {
  const { dependencies } = app;

  app.post('/auth/request-code', {
    config: { rateLimit: RATE_LIMITS.signInAttempt },
    schema: {
      summary: 'Send a sign-in code by e-mail',
      body: requestCodeRequestSchema,
      response: { 200: z.object({}) },
    },
    async handler(request) {
      const { email } = request.body;
      const locale = negotiateLocale(request, 'en');
      await issueSignInCode(dependencies, { email, clientAddress: getClientAddress(request) }, (code) =>
        dependencies.mailer.send(buildSignInMail(email, code, locale)).catch((error: NodeJS.ErrnoException) => {
          // The message of an SMTP error can quote the recipient's address.
          request.log.error({ code: error.code }, 'mailer.send failed');
          throw new DomainError('mail_failed');
        }),
      );
      return {};
    },
  });

  app.post('/auth/verify', {
    config: { rateLimit: RATE_LIMITS.signInAttempt },
    schema: {
      summary: 'Exchange a sign-in code or a passkey assertion for a session token',
      body: z.union([verifyCodeRequestSchema, verifyPasskeyRequestSchema]),
      response: { 200: z.object({ token: z.string() }) },
    },
    async handler(request) {
      const { body } = request;
      const userId =
        'credential' in body
          ? await verifyPasskey(dependencies, body)
          : await verifySignInCode(dependencies, { ...body, clientAddress: getClientAddress(request) });
      return { token: await createSession(dependencies, userId) };
    },
  });
}

export function registerAccountRoutes(app: App): void {
  const { dependencies } = app;

  app.get('/me', {
    config: { access: 'user' },
    schema: {
      summary: 'Get the signed-in user, their membership and their store',
      response: { 200: accountSchema },
    },
    handler: (request) => getAccount(dependencies, getSession(request)),
  });

  app.delete('/me', {
    config: { access: 'user' },
    schema: {
      summary: 'Delete the account, and the store if the user owns it',
      querystring: deleteAccountRequestSchema,
      response: { 200: z.object({}) },
    },
    async handler(request) {
      await deleteAccount(dependencies, getSession(request), request.query.storeName);
      return {};
    },
  });

  app.delete('/auth/session', {
    config: { access: 'user' },
    schema: {
      summary: 'Sign out',
      response: { 200: z.object({}) },
    },
    async handler(request) {
      await signOut(dependencies.database, getSession(request));
      return {};
    },
  });
}
