import { formatOrderLines, formatOrderNumber, formatPhone, type DeliveryStop } from '@chanjang/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, IconButton, Text } from '@/components/ui';
import { contactCustomer } from '@/lib/customer/contactCustomer';
import { useFormatters } from '@/lib/i18n/useFormatters';

type DeliveryStopCardProps = { stop: DeliveryStop; onComplete: (stop: DeliveryStop) => void };

export function DeliveryStopCard({ stop, onComplete }: DeliveryStopCardProps): ReactElement {
  const { t } = useTranslation(['lists', 'common', 'orders']);
  const { formatWon } = useFormatters();
  const { address, customerPhone, amountToCollect } = stop;
  const name = stop.customerName ?? t('orders:unnamedCustomer');

  return (
    <Card isPadded={false} className="px-4">
      <View className="gap-2.5 py-3.5">
        <View className="flex-row gap-3">
          <View className="flex-1">
            <Text variant="heading" selectable>
              {address}
            </Text>
            <Text color="textMuted">{customerPhone ? `${name} · ${formatPhone(customerPhone)}` : name}</Text>
          </View>
          {customerPhone !== null && (
            <IconButton
              icon={Phone}
              tone="success"
              label={t('delivery.call', { name })}
              onPress={() => contactCustomer('tel', customerPhone)}
            />
          )}
        </View>
        {stop.orders.map((order) => (
          <View key={order.id} className="flex-row gap-2">
            <Text variant="bodyStrong" color="primaryDark">
              {formatOrderNumber(order)}
            </Text>
            <View className="flex-1 gap-1">
              <Text>{formatOrderLines(order.lines)}</Text>
              {order.memo !== null && (
                <View className="rounded-lg bg-background px-2.5 py-1.5">
                  <Text variant="caption">{order.memo}</Text>
                </View>
              )}
            </View>
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-3 border-t border-border py-2.5">
        <View className="flex-1 items-start">
          {amountToCollect > 0 ? (
            <View accessible>
              <Text variant="caption" color="textMuted">
                {t('delivery.toCollect')}
              </Text>
              <Text variant="heading">{formatWon(amountToCollect)}</Text>
            </View>
          ) : (
            <Badge label={t('common:paymentStatus.paid')} />
          )}
        </View>
        <Button
          label={t('delivery.complete')}
          accessibilityLabel={t('delivery.completeStop', { address })}
          variant="tinted"
          size="small"
          className="min-w-32"
          onPress={() => onComplete(stop)}
        />
      </View>
    </Card>
  );
}
