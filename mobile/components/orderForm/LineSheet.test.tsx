import { DEFAULT_LINE_OPTIONS } from '@chanjang/core';
import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@/test/interactions';
import { renderComponent } from '@/test/renderComponent';

import { LineSheet } from './LineSheet';

function renderLineSheet(props = {}) {
  const onChange = jest.fn();
  const line = { qty: 2, ...DEFAULT_LINE_OPTIONS };
  renderComponent(
    <LineSheet
      itemName="Japchae"
      unitPrice={6000}
      line={line}
      isQtyFirst
      onChange={onChange}
      onClose={jest.fn()}
      {...props}
    />,
  );
  return onChange;
}

it('leaves the quantity unchanged when nothing is typed', async () => {
  const onChange = renderLineSheet();

  await pressButton('Done');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(2, DEFAULT_LINE_OPTIONS));
});

it('submits a typed 0', async () => {
  const onChange = renderLineSheet();

  await fillField('Quantity', '0');
  await pressButton('Done');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(0, DEFAULT_LINE_OPTIONS));
});

it('rejects a quantity of 1.5 and points to the price and note', async () => {
  const onChange = renderLineSheet();

  await fillField('Quantity', '1.5');
  await pressButton('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent(/change the price and add a note/);
  expect(onChange).not.toHaveBeenCalled();
});

it('adds an item that was not ordered when it is given free', async () => {
  const onChange = renderLineSheet({ line: undefined, isQtyFirst: false });

  await fillField('Free units', '2');
  await pressButton('Done');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(2, { ...DEFAULT_LINE_OPTIONS, freeQty: 2 }));
});

it('rejects more free units than the typed quantity', async () => {
  renderLineSheet({ isQtyFirst: false });

  await fillField('Quantity', '1');
  await fillField('Free units', '2');
  await pressButton('Done');

  expect(await screen.findByText('Free units cannot exceed the quantity')).toBeOnTheScreen();
});
