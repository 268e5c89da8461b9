import { TEST_PASSKEY_CONFIG } from '@chanjang/dev/api/buildDevServer';
import { createApiClient } from '@chanjang/dev/test/apiClient';
import { signInUser } from '@chanjang/dev/test/shopFixture';
import { AuthenticatorEmulator, PasskeysCredentialsMemoryRepository, WebAuthnEmulator } from 'nid-webauthn-emulator';
import { describe, expect, it } from 'vitest';
import { getVerificationOptions } from '../../src/modules/passkeys/relyingParty';
import { buildServerForTest } from '../support/isolatedServer';
import { database, guest as guestOfDefaultServer } from '../support/testServer';

const IOS_ORIGIN = 'https://orders.chanjang.test';

function buildPasskeyServer(config = TEST_PASSKEY_CONFIG) {
  const { transport } = buildServerForTest({ database, config });
  return { transport, guest: createApiClient(transport) };
}

async function registerPasskey() {
  const { transport, guest } = buildPasskeyServer();
  const user = await signInUser(transport);
  // Like synced passkeys, this authenticator has no signature counter, so only the challenge prevents a replay.
  const credentialsRepository = new PasskeysCredentialsMemoryRepository();
  const emulator = new WebAuthnEmulator(new AuthenticatorEmulator({ credentialsRepository, signCounterIncrement: 0 }));
  const credential = emulator.createJSON(IOS_ORIGIN, await user.post('/passkeys/options', {}));
  const passkey = await user.post('/passkeys', { name: 'iPhone', credential });

  async function signChallenge(origin = IOS_ORIGIN) {
    return { credential: emulator.getJSON(origin, await guest.post('/auth/passkey-options', {})) };
  }
  return { transport, guest, user, passkey, signChallenge };
}

describe('sign-in', () => {
  it('signs in the user who registered the passkey', async () => {
    const { transport, guest, user, signChallenge } = await registerPasskey();

    const { token } = await guest.post('/auth/verify', await signChallenge());

    expect((await createApiClient(transport, token).get('/me')).user.email).toBe(user.email);
  });

  it('rejects a replayed challenge', async () => {
    const { guest, signChallenge } = await registerPasskey();
    const body = await signChallenge();
    await guest.post('/auth/verify', body);

    expect((await guest.send('POST', '/auth/verify', body)).body.code).toBe('invalid_passkey');
  });

  it('rejects a signature made for another origin', async () => {
    const { guest, signChallenge } = await registerPasskey();

    const response = await guest.send(
      'POST',
      '/auth/verify',
      await signChallenge('https://other.orders.chanjang.test'),
    );

    expect(response.body.code).toBe('invalid_passkey');
  });

  it('rejects a removed passkey', async () => {
    const { guest, user, passkey, signChallenge } = await registerPasskey();
    await user.delete(`/passkeys/${passkey.id}`);

    expect((await guest.send('POST', '/auth/verify', await signChallenge())).body.code).toBe('invalid_passkey');
  });

  it("answers 404 to the removal of another user's passkey", async () => {
    const { transport, passkey } = await registerPasskey();
    const otherUser = await signInUser(transport);

    expect((await otherUser.send('DELETE', `/passkeys/${passkey.id}`)).statusCode).toBe(404);
  });

  it('lists a passkey without its key material', async () => {
    const { user, passkey } = await registerPasskey();

    expect((await user.get('/passkeys')).passkeys).toEqual([
      { id: passkey.id, name: 'iPhone', createdAt: passkey.createdAt },
    ]);
  });
});

describe('configuration', () => {
  it('offers no passkeys by default', async () => {
    expect(await guestOfDefaultServer.get('/auth/methods')).toEqual({ passkeyPlatforms: [] });
  });

  it('offers passkeys only on the configured platform', async () => {
    const { guest } = buildPasskeyServer({ iosAppId: 'ABCDE12345.app.chanjang.desk' });

    expect(await guest.get('/auth/methods')).toEqual({ passkeyPlatforms: ['ios'] });
  });

  it.each([
    ['apple-app-site-association', { webcredentials: { apps: ['ABCDE12345.app.chanjang.desk'] } }],
    ['assetlinks.json', [{ target: { namespace: 'android_app', package_name: 'app.chanjang.desk' } }]],
  ])('hosts /.well-known/%s', async (fileName, expectedContent) => {
    expect(await buildPasskeyServer().guest.get(`/.well-known/${fileName}`)).toMatchObject(expectedContent);
  });

  it('expects the Android origin of the signing certificate', () => {
    const { expectedOrigin } = getVerificationOptions({
      publicUrl: IOS_ORIGIN,
      androidApp: TEST_PASSKEY_CONFIG.androidApp,
    });

    expect(expectedOrigin).toEqual([`android:apk-key-hash:${'A'.repeat(43)}`]);
  });
});
