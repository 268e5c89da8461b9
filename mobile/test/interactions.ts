import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is on the screen and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Presses the button twice, without a render in between. */
export async function doubleTapButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
