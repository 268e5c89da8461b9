import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { NumberField } from './NumberField';

it('shows thousands separators', () => {
  renderComponent(<NumberField label="Price" value={1234500} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,234,500');
});

it.each([
  ['6,0000', 60000],
  [' 10,000원', 10000],
  ['６０００', 6000],
  ['0', 0],
  ['', null],
])('reads %j as %j', (text, expected) => {
  const onChange = jest.fn();
  renderComponent(<NumberField label="Price" value={1} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Price'), text);

  expect(onChange).toHaveBeenCalledWith(expected);
});

it.each(['1.5', '2만', '-300'])('refuses %j with a message', (text) => {
  const onChange = jest.fn();
  renderComponent(<NumberField label="Price" value={null} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Price'), text);

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent('Use digits only, 12 at most.');
});
