import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';

import { showToast } from '@/lib/toast/showToast';
import { renderComponent } from '@/test/renderComponent';

import { Input } from './Input';
import { Sheet } from './Sheet';
import { Text } from './Text';

async function renderSheet({ isDirty = false, isDiscardConfirmed = true } = {}) {
  const onClose = jest.fn();
  renderComponent(
    <Sheet title="Edit item" isDirty={isDirty} onClose={onClose}>
      <Text>Content</Text>
      <Input aria-label="Name" />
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

describe('under a toast', () => {
  async function pressToast(options) {
    await act(async () => showToast('New order', options));
    await fireEventAsync.press(screen.getByText('New order'));
  }

  it("closes before the toast's action runs", async () => {
    const { onClose } = await renderSheet();
    const calls = [];
    onClose.mockImplementation(() => calls.push('onClose'));

    await pressToast({ onPress: () => calls.push('onPress') });

    expect(calls).toEqual(['onClose', 'onPress']);
  });

  it("cancels the toast's action when the user declines to discard edits", async () => {
    await renderSheet({ isDirty: true, isDiscardConfirmed: false });
    const onPress = jest.fn();

    await pressToast({ onPress });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('stays open when the toast has no action', async () => {
    const { onClose } = await renderSheet();

    await pressToast({});

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('with a focused field at 500–548 dp', () => {
  const field = { measureLayout: (content, onSuccess) => onSuccess(0, 500, 300, 48) };
  const { scrollTo } = ScrollView.prototype;

  const focusField = () => fireEventAsync(screen.getByLabelText('Name'), 'focus', { target: field, nativeEvent: {} });
  const resizeViewport = (height) =>
    fireEventAsync(screen.getByText('Content'), 'layout', { nativeEvent: { layout: { height } } });

  beforeEach(() => scrollTo.mockClear());

  it('scrolls to the field when the keyboard shrinks the viewport', async () => {
    await renderSheet();
    await resizeViewport(700);
    await focusField();

    await resizeViewport(400);

    expect(scrollTo.mock.calls).toEqual([[{ y: 204 }]]);
  });

  it('scrolls to the field when the keyboard was already open', async () => {
    await renderSheet();
    await resizeViewport(400);

    await focusField();

    expect(scrollTo.mock.calls).toEqual([[{ y: 204 }]]);
  });

  it('does not scroll to a focused control that is not a text input', async () => {
    await renderSheet();
    await resizeViewport(400);

    await fireEventAsync(screen.getByText('Content'), 'focus', { target: field });

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('does not scroll while the field is visible', async () => {
    await renderSheet();
    await resizeViewport(700);

    await focusField();

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
