import { formatOrderLines, formatOrderNumber, formatPhone, type DeliveryStop } from '@chanjang/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderMemo } from '@/components/orders/OrderMemo';
import { Badge, Button, IconButton, Text } from '@/components/ui';
import { contactCustomer } from '@/lib/customer/contactCustomer';
import { useFormatters } from '@/lib/i18n/useFormatters';

type DeliveryStopRowProps = { stop: DeliveryStop; onComplete: (stop: DeliveryStop) => void };

export function DeliveryStopRow({ stop, onComplete }: DeliveryStopRowProps): ReactElement {
  const { t } = useTranslation(['lists', 'common', 'orders']);
  const { formatWon } = useFormatters();
  const { address, customerPhone, amountToCollect } = stop;
  const name = stop.customerName ?? t('orders:unnamedCustomer');

  return (
    <View className="gap-1 bg-card px-4 py-2.5">
      <View>
        <Text variant="heading" selectable>
          {address}
        </Text>
        <Text color="textMuted">{customerPhone ? `${name} · ${formatPhone(customerPhone)}` : name}</Text>
      </View>
      {stop.orders.map((order) => (
        <View key={order.id} className="flex-row gap-2">
          <Text variant="bodyStrong" color="primaryDark">
            {formatOrderNumber(order)}
          </Text>
          <View className="flex-1">
            <Text>{formatOrderLines(order.lines)}</Text>
            {order.memo !== null && <OrderMemo memo={order.memo} />}
          </View>
        </View>
      ))}
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
          {amountToCollect > 0 ? (
            <>
              <Text variant="caption" color="textMuted">
                {t('delivery.toCollect')}
              </Text>
              <Text variant="heading">{formatWon(amountToCollect)}</Text>
            </>
          ) : (
            <Badge label={t('common:paymentStatus.paid')} />
          )}
        </View>
        {customerPhone !== null && (
          <IconButton
            icon={Phone}
            tone="success"
            label={t('delivery.call', { name })}
            onPress={() => contactCustomer('tel', customerPhone)}
          />
        )}
        <Button
          label={t('delivery.complete')}
          accessibilityLabel={t('delivery.completeStop', { address })}
          variant="tinted"
          size="small"
          onPress={() => onComplete(stop)}
        />
      </View>
    </View>
  );
}
