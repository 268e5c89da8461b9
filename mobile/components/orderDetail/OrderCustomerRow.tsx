import { formatPhone, type Order } from '@chanjang/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ContactButtons } from '@/components/customers/ContactButtons';
import { Icon, InitialTile, Text } from '@/components/ui';
import { openCustomer } from '@/lib/customer/navigation';

import { SetCustomerButton } from './SetCustomerButton';

type OrderCustomerRowProps = { order: Order };

export function OrderCustomerRow({ order }: OrderCustomerRowProps): ReactElement {
  const { t } = useTranslation(['orderDetail', 'orders']);
  const { customerId, customerName, customerPhone } = order;

  if (!customerId || !customerName) {
    return (
      <View className="flex-row items-center gap-2">
        <Text variant="heading" className="flex-1">
          {t(order.isAnonymized ? 'orders:removedCustomer' : 'orders:unnamedCustomer')}
        </Text>
        {!customerId && order.status === 'completed' && <SetCustomerButton order={order} />}
      </View>
    );
  }

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={t('customer.open', { name: customerName })}
        onPress={() => openCustomer(customerId)}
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
          {customerPhone !== null && (
            <Text color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
              {formatPhone(customerPhone)}
            </Text>
          )}
        </View>
      </Pressable>
      {customerPhone !== null && <ContactButtons phone={customerPhone} />}
    </View>
  );
}
