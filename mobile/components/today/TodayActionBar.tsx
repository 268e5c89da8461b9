import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { openNewOrder } from '@/lib/order/navigation';

type TodayActionBarProps = { date: string };

export function TodayActionBar({ date }: TodayActionBarProps): ReactElement {
  const { t } = useTranslation(['today', 'counter']);

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('counter:title')}
        icon={ShoppingBasket}
        variant="tinted"
        size="compact"
        className="flex-1"
        onPress={() => router.navigate('/counter')}
      />
      <Button
        label={t('shortcut.newOrder')}
        icon={Plus}
        size="compact"
        className="flex-1"
        onPress={() => openNewOrder(date)}
      />
    </View>
  );
}
