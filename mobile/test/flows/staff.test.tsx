import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createShop, createUser, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';

async function joinStore(code) {
  await pressControl('radio', 'Join a store');
  await fillField('Invite code', code);
  await fillField('Your name', 'Mina');
  await pressButton('Join store');
}

it('shares a new invite code', async () => {
  const shop = await createShop();
  const { services } = await renderApp({ user: shop.owner, url: '/staff' });

  await pressButton('Create invite code');
  await pressButton('Share');

  const { invites } = await shop.owner.get('/invites');
  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(invites[0].code));
});

it('revokes an invite code', async () => {
  const shop = await createShop();
  const { code } = await shop.owner.post('/invites', {});
  await renderApp({ user: shop.owner, url: '/staff' });

  await pressButton(`Revoke ${code}`);
  await screen.findByText('No staff yet');

  expect((await shop.owner.get('/invites')).invites).toEqual([]);
});

it('joins a store with a code typed in lower case', async () => {
  const shop = await createShop();
  const { code } = await shop.owner.post('/invites', {});
  const user = await createUser();
  await renderApp({ user });

  await joinStore(` ${code.toLowerCase()} `);
  await screen.findByText('No menu for this day');

  expect((await user.get('/me')).member).toMatchObject({ storeId: shop.store.id, role: 'staff', displayName: 'Mina' });
});

it('shows why an invite code was rejected', async () => {
  await renderApp({ user: await createUser() });

  await joinStore('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('The invite code is wrong, used or expired');
});

it('lists a member who joins while the screen is open', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner, url: '/staff' });
  await screen.findByText('No staff yet');

  await shop.addStaff('Mina');

  expect(await screen.findByText('Mina')).toBeOnTheScreen();
});

it('revokes the access of a removed member', async () => {
  const shop = await createShop();
  const staff = await shop.addStaff('Mina');
  await renderApp({ user: shop.owner, url: '/staff' });

  await pressButton('Remove Mina');
  await screen.findByText('No staff yet');

  expect((await staff.send('GET', '/me')).statusCode).toBe(401);
});

it("returns a removed member's app to sign-in with no store data cached", async () => {
  const readStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const shop = await createShop({ name: 'Sodam' });
  await shop.submitLinkOrder(await shop.openMenuDay({ items: [{ name: 'Japchae' }] }), { name: 'Haneul' });
  const staff = await shop.addStaff();
  await renderApp({ user: staff });
  await waitFor(async () => expect(await readStorage()).toContain('Japchae'));

  await shop.owner.delete(`/members/${staff.member.id}`);

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(await readStorage()).not.toMatch(/Sodam|Japchae|Haneul/);
});

it("shows staff no link to the owner's screens", async () => {
  const shop = await createShop();
  await renderApp({ user: await shop.addStaff(), url: '/more' });
  await screen.findByRole('button', { name: 'Sign out' });

  expect(screen.queryByLabelText(/^(Store settings|Staff)$/)).not.toBeOnTheScreen();
});

it.each(['/store-settings', '/regions', '/notifications', '/staff'])(
  'opens Today when staff follow a link to %s',
  async (url) => {
    const shop = await createShop();

    await renderApp({ user: await shop.addStaff(), url });

    expect(await screen.findByText('No menu for this day')).toBeOnTheScreen();
  },
);
