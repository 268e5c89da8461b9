import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { Sheet } from './Sheet';
import { Text } from './Text';

async function renderSheet({ isDirty = false, isDiscardConfirmed = true } = {}) {
  const onClose = jest.fn();
  renderComponent(
    <Sheet title="Edit item" isDirty={isDirty} onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
    { showConfirmation: async () => isDiscardConfirmed },
  );
  await screen.findByText('Content');
  return { onClose };
}

it('closes on the hardware back key instead of leaving the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('removes its content when it unmounts before the opening animation', async () => {
  await renderSheet();

  await screen.rerenderAsync(<Text>Screen</Text>);

  expect(screen.queryByText('Content')).not.toBeOnTheScreen();
});

it('stays open when the user declines to discard edits', async () => {
  const { onClose } = await renderSheet({ isDirty: true, isDiscardConfirmed: false });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the user agrees to discard edits', async () => {
  const { onClose } = await renderSheet({ isDirty: true, isDiscardConfirmed: true });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
