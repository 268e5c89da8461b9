import { waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@/test/interactions';
import { renderComponent } from '@/test/renderComponent';

import { QtySheet } from './QtySheet';

function renderQtySheet() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  renderComponent(<QtySheet itemName="Japchae" qty={2} {...handlers} />);
  return handlers;
}

it('starts blank, and leaves the quantity unchanged when nothing is typed', async () => {
  const { onChange, onClose } = renderQtySheet();

  await pressButton('Done');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onChange).not.toHaveBeenCalled();
});

it('submits a typed 0', async () => {
  const { onChange } = renderQtySheet();

  await fillField('Quantity', '0');
  await pressButton('Done');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(0));
});
