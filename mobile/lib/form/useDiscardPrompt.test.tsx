import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';

import { Button, Screen, Text } from '@/components/ui';
import { createTestServices } from '@/test/createTestServices';
import { renderRoutes } from '@/test/renderRoutes';

import { useDiscardPrompt } from './useDiscardPrompt';

function EditedFormScreen() {
  const { skipPrompt } = useDiscardPrompt(true);

  function handleSave() {
    skipPrompt();
    router.back();
  }

  return (
    <Screen title="Form">
      <Button label="Save" onPress={handleSave} />
    </Screen>
  );
}

async function openEditedForm({ isDiscardConfirmed }) {
  await renderRoutes({
    services: createTestServices({ showConfirmation: async () => isDiscardConfirmed }),
    routes: { _layout: () => <Stack />, index: () => <Text>Home</Text>, form: EditedFormScreen },
  });
  await act(async () => router.push('/form'));
}

it('stays on the form when the user declines to discard', async () => {
  await openEditedForm({ isDiscardConfirmed: false });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

it('leaves the form when the user agrees to discard', async () => {
  await openEditedForm({ isDiscardConfirmed: true });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});

it('leaves without asking after skipPrompt', async () => {
  await openEditedForm({ isDiscardConfirmed: false });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});
