import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AuthenticatorEmulator, PasskeysCredentialsMemoryRepository, WebAuthnEmulator } from 'nid-webauthn-emulator';

import { TOKEN_KEY } from '@/lib/auth/sessionStorage';
import { createAuthenticator } from '@/lib/services/createAuthenticator';

import { createShop, createUser, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';

it('changes the display name', async () => {
  const shop = await createShop({ displayName: 'Kim' });
  await renderApp({ user: shop.owner, url: '/more' });

  await pressButton('Account: Kim');
  await pressButton('Your name');
  fireEvent.changeText(await screen.findByDisplayValue('Kim'), 'Kim Sora');
  await pressButton('Save');

  expect(await screen.findByText('Kim Sora')).toBeOnTheScreen();
});

it('changes the app language', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/more' });

  await pressButton('App language');
  await pressControl('radio', '한국어');

  expect(await screen.findByText('로그아웃')).toBeOnTheScreen();
});

it('stores the order sound preference', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/more' });

  await pressControl('switch', 'New order sound');

  expect(JSON.parse(await AsyncStorage.getItem('preferences')).state.isOrderSoundEnabled).toBe(false);
});

it('signs out', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/more' });

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

describe('passkeys', () => {
  const ORIGIN = 'https://orders.chanjang.test';

  /** Returns the app's authenticator with a software one in the role of the native library. */
  function createSoftwareAuthenticator() {
    const credentialsRepository = new PasskeysCredentialsMemoryRepository();
    const emulator = new WebAuthnEmulator(new AuthenticatorEmulator({ credentialsRepository }));
    return createAuthenticator({
      isSupported: () => true,
      create: async (options) => emulator.createJSON(ORIGIN, options),
      get: async (options) => emulator.getJSON(ORIGIN, options),
    });
  }

  async function registerPasskey() {
    const shop = await createShop({ displayName: 'Kim' });
    await renderApp({ user: shop.owner, url: '/more', services: { authenticator: createSoftwareAuthenticator() } });
    await pressButton('Account: Kim');
    await pressButton('Add a passkey');
    await screen.findByLabelText(/^Remove passkey/);
  }

  async function signInAgainWithPasskey() {
    await pressButton('Back');
    await pressButton('Sign out');
    await pressButton('Sign in with a passkey');
  }

  it('signs in with a registered passkey', async () => {
    await registerPasskey();

    await signInAgainWithPasskey();

    expect(await screen.findByText('No menu for this day')).toBeOnTheScreen();
  });

  it('rejects a removed passkey', async () => {
    await registerPasskey();
    await pressButton(/^Remove passkey/);
    await waitFor(() => expect(screen.queryByLabelText(/^Remove passkey/)).not.toBeOnTheScreen());

    await signInAgainWithPasskey();

    expect(await screen.findByRole('alert')).toHaveTextContent('The passkey could not be verified');
  });

  it('explains what to do on a phone without a passkey', async () => {
    const get = jest.fn().mockRejectedValue(new Error('NoCredentials'));
    await renderApp({ services: { authenticator: createAuthenticator({ isSupported: () => true, get }) } });

    await pressButton('Sign in with a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This phone has no Chanjang passkey/);
  });
});

describe('account deletion', () => {
  async function deleteStore(typedName) {
    await pressButton('Delete account');
    await fillField('Type "Sodam" to confirm', typedName);
    await pressButton('Delete my account and store');
  }

  it('rejects an owner who types another store name', async () => {
    const shop = await createShop({ name: 'Sodam' });
    await renderApp({ user: shop.owner, url: '/account' });

    await deleteStore('Sodom');

    expect(await screen.findByRole('alert')).toHaveTextContent('The store name does not match');
  });

  it('leaves nothing of an owner on the device, the mutation queue included', async () => {
    const shop = await createShop({ name: 'Sodam', displayName: 'Kim' });
    await shop.submitLinkOrder(await shop.openMenuDay());
    const app = await renderApp({ user: shop.owner, url: '/status' });
    await pressButton('Japchae');
    await pressButton('Increase Japchae produced');
    await app.restart('/account');

    await deleteStore('Sodam');
    await screen.findByText('Your account was deleted');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await app.services.secureStorage.getItem(TOKEN_KEY)).toBeNull();
  });

  it("keeps another user's mutation queue when staff delete their account", async () => {
    const shop = await createShop();
    const ownerKey = `mutations/${(await shop.owner.get('/me')).user.id}/${shop.store.id}`;
    await AsyncStorage.setItem(ownerKey, '{}');
    await renderApp({ user: await shop.addStaff(), url: '/account' });

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await screen.findByText('Your account was deleted');

    expect(await AsyncStorage.getAllKeys()).toEqual([ownerKey]);
  });

  it('deletes the account of a user without a store', async () => {
    const user = await createUser();
    await renderApp({ user });

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await screen.findByText('Your account was deleted');

    expect((await user.send('GET', '/me')).statusCode).toBe(401);
  });
});
