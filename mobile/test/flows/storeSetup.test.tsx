import { screen } from '@testing-library/react-native';

import { createShop, createUser, renderApp } from '../flow';
import { fillField, pressButton, pressControl } from '../interactions';

it('keeps the typed store name when the user switches tabs', async () => {
  await renderApp({ user: await createUser() });
  await fillField('Store name', 'Sodam');

  await pressControl('radio', 'Join a store');
  await screen.findByLabelText('Invite code');
  await pressControl('radio', 'New store');

  expect(await screen.findByLabelText('Store name')).toHaveDisplayValue('Sodam');
});

it('opens the store that the user has created on another phone', async () => {
  const user = await createUser();
  await renderApp({ user });
  await screen.findByLabelText('Store name');

  await user.post('/stores', { name: 'Sodam', regions: [] });

  expect(await screen.findByText('No menu for this day')).toBeOnTheScreen();
});

it('returns to Store setup when the owner discards a store without orders', async () => {
  await renderApp({ user: (await createShop()).owner, url: '/account' });

  await pressButton(/Discard this store/);

  expect(await screen.findByRole('radio', { name: 'Join a store' })).toBeOnTheScreen();
});
