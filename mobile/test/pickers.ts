import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { parsePickerValue } from '@/native/pickerValue';

function pressDone() {
  fireEvent.press(screen.getAllByRole('button', { name: /^(Done|완료)$/ }).at(-1));
}

/** Chooses `optionLabel` in the Select labelled `label`, through the platform's own picker. */
export async function selectOption(label: string, optionLabel: string) {
  const trigger = screen.getByRole('button', { name: new RegExp(`^${label}(: |$)`), disabled: false });
  // On Android the native picker lies over the trigger and receives the touch.
  if (Platform.OS === 'ios') fireEvent.press(trigger);

  const picker = await waitFor(() => {
    const match = screen.UNSAFE_getAllByType(Picker).findLast(({ props }) => props.prompt === label);
    expect(match).toBeDefined();
    return match;
  });
  const optionLabels = picker.props.children.map(({ props }) => props.label);
  expect(optionLabels).toContain(optionLabel);

  const index = optionLabels.indexOf(optionLabel);
  await act(async () => picker.props.onValueChange(String(index), index));
  if (Platform.OS === 'ios') pressDone();
}

/** Presses the button named `label` and picks `value` ('YYYY-MM-DD' or 'HH:mm') in the platform's own picker. */
export async function pickDateOrTime(label: string, value: string) {
  const date = parsePickerValue(value.includes(':') ? 'time' : 'date', value);
  const openAndroidDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue(undefined);
  fireEvent.press(screen.getByRole('button', { name: label }));

  if (Platform.OS === 'android') {
    await act(async () => openAndroidDialog.mock.lastCall[0].onValueChange({}, date));
    return;
  }

  const picker = await waitFor(() => screen.UNSAFE_getByType(DateTimePicker));
  await act(async () => picker.props.onValueChange({}, date));
  pressDone();
}
