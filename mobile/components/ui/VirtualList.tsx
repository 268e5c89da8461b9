import { FlashList, useFlashListContext, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type ListCellProps = ViewProps & { index: number; ref?: Ref<View> };

/**
 * Drops a layout event that arrives after `data` has become shorter than `index`, on which FlashList throws:
 * https://github.com/Shopify/flash-list/issues/2291
 */
function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const listContext = useFlashListContext();

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList whose `data` can shrink at any time, as it does during a search. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
