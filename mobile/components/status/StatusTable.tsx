import type { MenuItem } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle, usePullToRefresh, VirtualList } from '@/components/ui';

import { BatchSheet } from './BatchSheet';
import { SizeTotalRow } from './SizeTotalRow';
import { StatusRow } from './StatusRow';
import { StatusTableHeader } from './StatusTableHeader';

/** `note` is displayed under the item's name. */
export type StatusTableRow =
  | { type: 'title'; key: string; title: string }
  | { type: 'sizeTotal'; key: string; items: MenuItem[] }
  | { type: 'item'; key: string; item: MenuItem; note?: string };

type StatusTableProps = {
  rows: StatusTableRow[];
  /** The date that production is counted for. */
  date: string;
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
};

export function StatusTable({ rows, date, emptyState, onRefresh }: StatusTableProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  const [expandedItemId, setExpandedItemId] = useState<string | null>(null);
  const [batchItem, setBatchItem] = useState<MenuItem | null>(null);

  function renderRow(row: StatusTableRow): ReactElement {
    if (row.type === 'title') return <SectionTitle title={row.title} className="px-4 pb-2" />;
    if (row.type === 'sizeTotal') return <SizeTotalRow items={row.items} />;
    return (
      <StatusRow
        item={row.item}
        date={date}
        note={row.note}
        isExpanded={row.item.id === expandedItemId}
        onExpand={setExpandedItemId}
        onEnterBatch={setBatchItem}
      />
    );
  }

  return (
    <>
      {rows.length > 0 && <StatusTableHeader />}
      <VirtualList
        {...refreshProps}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListEmptyComponent={<View className="p-4">{emptyState}</View>}
        // Room for the controls of the last row, which would otherwise open below the screen.
        ListFooterComponent={<View className="h-14" />}
        renderItem={({ item: row }) => renderRow(row)}
      />
      {batchItem && <BatchSheet item={batchItem} date={date} onClose={() => setBatchItem(null)} />}
    </>
  );
}
