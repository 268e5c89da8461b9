import { formatPhone, type Order } from '@chanjang/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { Icon, IconButton, InitialTile, showToast, Text } from '@/components/ui';

type OrderCustomerRowProps = { order: Order };

export function OrderCustomerRow({ order }: OrderCustomerRowProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'orders']);
  const { customerId, customerName, customerPhone } = order;

  function contactCustomer(scheme: 'tel' | 'sms'): void {
    Linking.openURL(`${scheme}:${customerPhone}`).catch(() =>
      showToast(t('customer.contactFailed'), { tone: 'danger' }),
    );
  }

  if (!customerId || !customerName) return <Text variant="heading">{t('orders:unnamedCustomer')}</Text>;

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={t('customer.open', { name: customerName })}
        onPress={() => router.navigate({ pathname: '/customers/[id]', params: { id: customerId } })}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <InitialTile name={customerName} />
        <View className="flex-1">
          <View className="flex-row items-center">
            <Text variant="heading" className="shrink">
              {customerName}
            </Text>
            <Icon icon={ChevronRight} size={18} color="placeholder" />
          </View>
          {customerPhone !== null && <Text color="textMuted">{formatPhone(customerPhone)}</Text>}
        </View>
      </Pressable>
      {customerPhone !== null && (
        <>
          <IconButton icon={Phone} tone="success" label={t('customer.call')} onPress={() => contactCustomer('tel')} />
          <IconButton
            icon={MessageSquare}
            tone="info"
            label={t('customer.text')}
            onPress={() => contactCustomer('sms')}
          />
        </>
      )}
    </View>
  );
}
