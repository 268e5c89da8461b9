import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderComponent } from '@/test/renderComponent';

import { Button } from './Button';
import { NumberField } from './NumberField';

function PriceField({ initialValue = null, onChange = jest.fn() }) {
  const [value, setValue] = useState(initialValue);
  const changeValue = (newValue) => {
    setValue(newValue);
    onChange(newValue);
  };
  return (
    <>
      <NumberField label="Price" value={value} onChange={changeValue} />
      <Button label="Preset" onPress={() => setValue(30000)} />
    </>
  );
}

const getField = () => screen.getByLabelText('Price');

/** Appends each character to the displayed text, as a keyboard does. */
function typeText(text) {
  for (const character of text) fireEvent.changeText(getField(), getField().props.value + character);
}

it('shows thousands separators', () => {
  renderComponent(<PriceField initialValue={1234500} />);

  expect(getField()).toHaveDisplayValue('1,234,500');
});

it.each([
  ['6,000', 6000],
  ['6,0000', 60000],
  [' 10,000원', 10000],
  ['₩500', 500],
  ['６０００', 6000],
  ['0', 0],
  ['', null],
])('parses %j as %j', (text, expected) => {
  const onChange = jest.fn();
  renderComponent(<PriceField initialValue={1} onChange={onChange} />);

  fireEvent.changeText(getField(), text);

  expect(onChange).toHaveBeenLastCalledWith(expected);
});

it.each(['1.5', '2만', '-300', '1 5', '1개5'])('rejects the keystrokes %j with a message', (text) => {
  const onChange = jest.fn();
  renderComponent(<PriceField onChange={onChange} />);

  typeText(text);

  expect(onChange).toHaveBeenLastCalledWith(NaN);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number, in digits only.');
});

it.each(['6000', '６０００', '007', '1.5'])('does not rewrite %j during typing', (text) => {
  renderComponent(<PriceField />);

  typeText(text);

  expect(getField().props.value).toBe(text);
});

it('adds thousands separators on blur', () => {
  renderComponent(<PriceField />);
  typeText('6000');

  fireEvent(getField(), 'blur');

  expect(getField()).toHaveDisplayValue('6,000');
});

it('keeps rejected text on blur', () => {
  renderComponent(<PriceField />);
  typeText('1.5');

  fireEvent(getField(), 'blur');

  expect(getField()).toHaveDisplayValue('1.5');
});

it('replaces the typed text with a value that the parent sets', () => {
  renderComponent(<PriceField />);
  typeText('1.5');

  fireEvent.press(screen.getByRole('button', { name: 'Preset' }));

  expect(getField()).toHaveDisplayValue('30,000');
});
