import { calculateSurplusQty, calculateToProduceQty, formatNumber, type MenuItem } from '@chanjang/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { joinDetails } from '@/lib/text/joinDetails';

import { StatusCell } from './StatusCell';
import { StatusColumns } from './StatusColumns';
import { StatusRowControls } from './StatusRowControls';

type StatusRowProps = {
  item: MenuItem;
  date: string;
  note?: string;
  isExpanded: boolean;
  onExpand: (menuItemId: string | null) => void;
  onEnterBatch: (item: MenuItem) => void;
};

export const StatusRow = memo(function StatusRow(props: StatusRowProps): ReactElement {
  const { item, date, note, isExpanded, onExpand, onEnterBatch } = props;
  const { t } = useTranslation('status');
  const { name, producedQty, movedQty } = item;
  const toProduceQty = calculateToProduceQty(item);
  const surplusQty = calculateSurplusQty(item);
  const notes = joinDetails([
    surplusQty > 0 && t('surplus', { qty: formatNumber(surplusQty) }),
    movedQty > 0 && t('moved', { qty: formatNumber(movedQty) }),
    note,
  ]);

  return (
    <View className="bg-card">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? null : item.id)}
        className="min-h-11 justify-center py-0.5 active:bg-background"
      >
        <StatusColumns renderCell={(column) => <StatusCell item={item} column={column} />}>
          <Text variant="bodyStrong">{name}</Text>
          {notes ? (
            <Text variant="caption" color="textMuted">
              {notes}
            </Text>
          ) : null}
        </StatusColumns>
      </Pressable>
      {isExpanded && <StatusRowControls item={item} date={date} onEnterBatch={() => onEnterBatch(item)} />}
      <View className="px-4">
        <ProgressBar
          isThin
          label={t('progress', { name })}
          value={producedQty}
          max={producedQty + toProduceQty}
          color={toProduceQty === 0 ? 'success' : 'primary'}
        />
      </View>
    </View>
  );
});
