import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The `ItemSeparatorComponent` of a VirtualList of cards. */
export function ListGap(): ReactElement {
  return <View className="h-3" />;
}
