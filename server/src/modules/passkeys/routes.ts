import {
  DomainError,
  idParamsSchema,
  passkeySchema,
  registerPasskeyRequestSchema,
  signInMethodsSchema,
} from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { getSession } from '../../plugins/authentication';
import { RATE_LIMITS } from '../../plugins/rateLimits';
import { ID_RESPONSE } from '../sync/executeMutation';
import { deletePasskey, listPasskeys } from './queries';
import { createRegistrationOptions, registerPasskey } from './registerPasskey';
import { listPasskeyPlatforms } from './relyingParty';
import { createSignInOptions } from './verifyPasskey';

const OPTIONS_RESPONSE = { 200: z.object({ challenge: z.string() }).describe('WebAuthn options in their JSON form') };

export function registerPublicPasskeyRoutes(app: App): void {
  const { config } = app.dependencies;

  app.get('/auth/methods', {
    schema: {
      summary: 'List the available sign-in methods',
      response: { 200: signInMethodsSchema },
    },
    handler: async () => ({ passkeyPlatforms: listPasskeyPlatforms(config) }),
  });

  app.post('/auth/passkey-options', {
    config: { rateLimit: RATE_LIMITS.signInAttempt },
    schema: {
      summary: 'Create a challenge for signing in with a passkey',
      response: OPTIONS_RESPONSE,
    },
    handler: () => createSignInOptions(app.dependencies),
  });

  app.get('/.well-known/apple-app-site-association', async () => {
    if (!config.iosAppId) throw new DomainError('not_found');
    return { webcredentials: { apps: [config.iosAppId] } };
  });

  app.get('/.well-known/assetlinks.json', async () => {
    if (!config.androidApp) throw new DomainError('not_found');
    const { packageName, certificateFingerprints } = config.androidApp;
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: packageName,
          sha256_cert_fingerprints: certificateFingerprints,
        },
      },
    ];
  });
}

export function registerPasskeyRoutes(app: App): void {
  const { dependencies } = app;
  const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) });

  app.get('/passkeys', {
    config: { access: 'user' },
    schema: {
      summary: 'List the passkeys of the user',
      response: { 200: passkeyListSchema },
    },
    handler: async (request) =>
      passkeyListSchema.parse({ passkeys: await listPasskeys(dependencies.database, getSession(request).user.id) }),
  });

  app.post('/passkeys/options', {
    config: { access: 'user' },
    schema: {
      summary: 'Create a challenge for registering a passkey',
      response: OPTIONS_RESPONSE,
    },
    handler: (request) => createRegistrationOptions(dependencies, getSession(request)),
  });

  app.post('/passkeys', {
    config: { access: 'user' },
    schema: {
      summary: 'Register a passkey',
      body: registerPasskeyRequestSchema,
      response: { 200: passkeySchema },
    },
    handler: (request) => registerPasskey(dependencies, getSession(request), request.body),
  });

  app.delete('/passkeys/:id', {
    config: { access: 'user' },
    schema: {
      summary: 'Delete a passkey',
      params: idParamsSchema,
      response: ID_RESPONSE,
    },
    handler: (request) => deletePasskey(dependencies.database, getSession(request).user.id, request.params.id),
  });
}
