import { formatOrderLines, formatOrderNumber, getOrderCustomerName, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge, Text, useDelayedFlag } from '@/components/ui';
import { useIsOrderPending } from '@/lib/order/hooks';
import { listOrderFlags } from '@/lib/order/orderFlags';

import { FulfilmentLabel } from './FulfilmentLabel';
import { OrderFlagLabel } from './OrderFlagLabel';
import { OrderMemo } from './OrderMemo';

const PREVIEW_LINE_COUNT = 2;
const MEMO_LINE_COUNT = 2;

type OrderRowSummaryProps = { order: Order };

export function OrderRowSummary({ order }: OrderRowSummaryProps): ReactElement {
  const { t } = useTranslation('orders');
  const isPending = useDelayedFlag(useIsOrderPending(order.id));
  const previewLines = order.lines.slice(0, PREVIEW_LINE_COUNT);
  const hiddenLineCount = order.lines.length - previewLines.length;

  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="heading" color="primaryDark">
          {formatOrderNumber(order)}
        </Text>
        <Text variant="heading" className="shrink">
          {getOrderCustomerName(order) ?? t(order.isAnonymized ? 'removedCustomer' : 'unnamedCustomer')}
        </Text>
        <StatusBadge status={order.status} />
      </View>
      <Text>
        {formatOrderLines(previewLines)}
        {hiddenLineCount > 0 && <Text color="textMuted"> {t('moreLines', { count: hiddenLineCount })}</Text>}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <FulfilmentLabel fulfilment={order.fulfilment} requestedTime={order.requestedTime} />
        {listOrderFlags(order, isPending).map((flag) => (
          <OrderFlagLabel key={flag} flag={flag} />
        ))}
      </View>
      {order.memo !== null && <OrderMemo memo={order.memo} numberOfLines={MEMO_LINE_COUNT} />}
    </View>
  );
}
