import { formatOrderNumber, getOrderCustomerName } from '@chanjang/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { ReceiptEntry } from '@/lib/cashReceipt/receiptEntries';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { openOrderDetail } from '@/lib/order/navigation';

import { CashReceiptControls } from './CashReceiptControls';

type CashReceiptRowProps = { entries: ReceiptEntry[]; onRecord: (recordedEntries: ReceiptEntry[]) => void };

export function CashReceiptRow({ entries, onRecord }: CashReceiptRowProps): ReactElement | null {
  const { t } = useTranslation('cashReceipts');
  const { formatBusinessDate } = useFormatters();
  const firstOrder = entries[0]?.order;
  if (!firstOrder) return null;

  const customerName = getOrderCustomerName(firstOrder);
  const orderLabel = `${formatBusinessDate(firstOrder.businessDate)} ${formatOrderNumber(firstOrder)}`;
  return (
    <View className="px-4 pb-3">
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center pt-1 active:opacity-70"
        onPress={() => openOrderDetail(firstOrder)}
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          {customerName ? <Text variant="bodyStrong">{customerName}</Text> : null}
          <Text variant="caption" color="textMuted">
            {entries.length > 1 ? t('moreOrders', { order: orderLabel, qty: entries.length - 1 }) : orderLabel}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="placeholder" />
      </Pressable>
      <CashReceiptControls entries={entries} onRecord={onRecord} />
    </View>
  );
}
