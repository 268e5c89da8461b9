import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { generateEmail } from '../../../dev/test/shopFixture';
import { createShop, createUser, readCode, renderApp } from '../flow';

async function requestCode(email) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return screen.findByLabelText('Code');
}

it('acceptance check 1: a new user creates a store and sees "No menu for this day"', async () => {
  const email = generateEmail();
  await renderApp();

  fireEvent.changeText(await requestCode(email), await readCode(email));
  fireEvent.changeText(await screen.findByLabelText('Store name'), 'Sodam');
  fireEvent.press(screen.getByRole('button', { name: 'Create store' }));

  expect(await screen.findByText('No menu for this day')).toBeOnTheScreen();
});

it('saves a region that was typed but not added', async () => {
  const user = await createUser();
  await renderApp({ user });

  fireEvent.changeText(await screen.findByLabelText('Store name'), 'Sodam');
  fireEvent.changeText(screen.getByLabelText('Regions'), '중동, 상동');
  fireEvent.press(screen.getByRole('button', { name: 'Add region' }));
  fireEvent.changeText(screen.getByLabelText('Regions'), '심곡동');
  fireEvent.press(screen.getByRole('button', { name: 'Create store' }));
  await screen.findByText('No menu for this day');

  expect((await user.get('/me')).store.regions).toEqual(['중동', '상동', '심곡동']);
});

it('shows an error beside a wrong code', async () => {
  const email = generateEmail();
  await renderApp();
  const codeInput = await requestCode(email);

  fireEvent.changeText(codeInput, (await readCode(email)) === '000000' ? '111111' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code is/);
});

it('returns to sign-in and clears cached data on a 401', async () => {
  const shop = await createShop();
  await renderApp({ user: shop.owner });
  await waitFor(async () => expect(await AsyncStorage.getItem('replica')).not.toBeNull());

  await shop.owner.delete('/auth/session');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect((await AsyncStorage.getAllKeys()).filter((key) => /^(account|replica)/.test(key))).toEqual([]);
});

describe('after the owner removes the member', () => {
  async function renderRemovedMember() {
    const shop = await createShop();
    const staff = await shop.addStaff();
    const app = await renderApp({ user: staff });
    await screen.findByText('No menu for this day');
    await shop.owner.delete(`/members/${staff.member.id}`);
    await screen.findByLabelText('E-mail');
    return app;
  }

  it('gives the reason on Sign-in', async () => {
    await renderRemovedMember();

    expect(await screen.findByText('The owner removed you from the store')).toBeOnTheScreen();
  });

  it('deletes exported and imported files', async () => {
    const app = await renderRemovedMember();

    await waitFor(() => expect(app.services.deleteCachedFiles).toHaveBeenCalled());
  });
});

it('tells a member when the stored data has been lost', async () => {
  const app = await renderApp({ user: (await createShop()).owner });
  await screen.findByText('No menu for this day');
  await AsyncStorage.clear();

  await app.restart();

  expect(await screen.findByText('The data on this phone was erased')).toBeOnTheScreen();
});
