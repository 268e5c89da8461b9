import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferencesStore';
import { renderComponent } from '@/test/renderComponent';

import { TextField } from './TextField';

it.each(['numeric', 'tel'] as const)('gives the %s keypad a Done button in the current language', (inputMode) => {
  usePreferencesStore.setState({ localeOverride: 'ko' });

  renderComponent(<TextField label="번호" inputMode={inputMode} />);

  expect(screen.getByLabelText('번호')).toHaveProp('inputAccessoryViewButtonLabel', '완료');
});

it('keeps typed text until `value` has caught up', () => {
  renderComponent(<TextField label="Memo" value="하" onChangeText={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Memo'), '한');

  expect(screen.getByLabelText('Memo')).toHaveProp('value', '한');
});
