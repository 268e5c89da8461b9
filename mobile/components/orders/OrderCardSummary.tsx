import { formatOrderLines, formatOrderNumber, getOrderCustomerName, toBusinessDate, type Order } from '@chanjang/core';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderAmount } from '@/components/payments/OrderAmount';
import { Icon, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

const PREVIEW_LINE_COUNT = 2;

const FULFILMENT_STYLES = {
  pickup: { icon: ShoppingBag, color: 'textMuted' },
  delivery: { icon: Truck, color: 'info' },
} as const;

type OrderCardSummaryProps = { order: Order };

export function OrderCardSummary({ order }: OrderCardSummaryProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { formatTime, formatBusinessDate } = useFormatters();
  const previewLines = order.lines.slice(0, PREVIEW_LINE_COUNT);
  const hiddenLineCount = order.lines.length - previewLines.length;
  const createdDate = toBusinessDate(order.createdAt);
  const createdText =
    createdDate === order.businessDate ? formatTime(order.createdAt) : formatBusinessDate(createdDate);
  const fulfilmentStyle = FULFILMENT_STYLES[order.fulfilment];

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" color="primaryDark">
          {formatOrderNumber(order)}
        </Text>
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {getOrderCustomerName(order) ?? t(order.isAnonymized ? 'removedCustomer' : 'unnamedCustomer')}
        </Text>
        <StatusBadge status={order.status} />
      </View>
      <View className="flex-row items-end gap-1.5">
        <Text numberOfLines={2} className="shrink">
          {formatOrderLines(previewLines)}
        </Text>
        {hiddenLineCount > 0 && <Text color="textMuted">{t('moreLines', { count: hiddenLineCount })}</Text>}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Icon {...fulfilmentStyle} size={15} />
        <Text variant="label" color={fulfilmentStyle.color}>
          {t(`common:fulfilment.${order.fulfilment}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          · {createdText}
        </Text>
        <OrderAmount order={order} className="ml-auto" />
      </View>
      {order.memo !== null && (
        <View className="mt-0.5 flex-row items-center gap-1.5 rounded-lg bg-background px-2.5 py-1.5">
          <Icon icon={MessageSquareText} size={14} />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {order.memo}
          </Text>
        </View>
      )}
    </View>
  );
}
