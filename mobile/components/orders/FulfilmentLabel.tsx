import { formatFulfilment, type Order } from '@chanjang/core';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';

const FULFILMENT_STYLES = {
  pickup: { icon: ShoppingBag, color: 'textMuted' },
  delivery: { icon: Truck, color: 'info' },
} as const;

type FulfilmentLabelProps = Pick<Order, 'fulfilment' | 'requestedTime'>;

export function FulfilmentLabel({ fulfilment, requestedTime }: FulfilmentLabelProps): ReactElement {
  const locale = useLocale();
  const { icon, color } = FULFILMENT_STYLES[fulfilment];

  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon icon={icon} color={color} size={15} />
      <Text variant="label" color={color} className="shrink">
        {formatFulfilment({ fulfilment, requestedTime }, locale)}
      </Text>
    </View>
  );
}
