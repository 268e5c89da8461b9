import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

// FlashList finishes loading in an animation frame, which must not update its state outside act().
jest.useFakeTimers();

function buildList(names) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores the layout event of a row that has been removed', async () => {
  render(buildList(['Kim', 'Park']));
  const onLayout = findLayoutHandler(await screen.findByText('Park'));

  screen.rerender(buildList(['Kim']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
