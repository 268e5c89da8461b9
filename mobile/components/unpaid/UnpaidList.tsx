import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow, SectionTitle, usePullToRefresh, VirtualList } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';

type UnpaidListProps<Item> = {
  dueItems: Item[];
  futureItems: Item[];
  header: ReactElement;
  emptyState: ReactElement;
  renderItem: (item: Item, isDue: boolean) => ReactElement;
  onRefresh: () => Promise<unknown>;
};

/** Lists what is due, and under a title of its own what belongs to future dates. */
export function UnpaidList<Item>(props: UnpaidListProps<Item>): ReactElement {
  const { dueItems, futureItems, header, emptyState, renderItem, onRefresh } = props;
  const { t } = useTranslation('unpaid');
  const refreshProps = usePullToRefresh(onRefresh);
  const items = [...dueItems, ...futureItems];

  return (
    <VirtualList
      {...refreshProps}
      data={items}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <>
          {index === dueItems.length && <SectionTitle title={t('future')} className="pb-3" />}
          <CardRow
            isFirst={index === 0 || index === dueItems.length}
            isLast={index === dueItems.length - 1 || index === items.length - 1}
          >
            {renderItem(item, index < dueItems.length)}
          </CardRow>
        </>
      )}
    />
  );
}
