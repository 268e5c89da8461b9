import { listCounterMenus, listMenus } from '@chanjang/core';
import { useIsFocused } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { PrintQueueNotice } from '@/components/printer/PrintQueueNotice';
import { KeepAwake } from '@/components/status/KeepAwake';
import { LoadStateScreen, Screen, ScreenBannerContext } from '@/components/ui';
import { useBasket } from '@/lib/counter/useBasket';
import { useDay } from '@/lib/day/hooks';
import { useToday } from '@/lib/day/useToday';
import { useDiscardPrompt } from '@/lib/form/useDiscardPrompt';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useSalesByPhase } from '@/lib/sale/useSalesByPhase';

import { BasketBar } from './BasketBar';
import { CounterCustomerButton } from './CounterCustomerButton';
import { ItemTileGrid } from './ItemTileGrid';
import { LastSaleBar } from './LastSaleBar';

/** Always sells on the current date, whatever date the tabs display. */
export function CounterScreen(): ReactElement {
  const { t } = useTranslation('counter');
  const { formatBusinessDate } = useFormatters();
  const banner = use(ScreenBannerContext);
  const date = useToday();
  const { day, error, refetch } = useDay(date);
  const { running: runningSales } = useSalesByPhase(day?.sales ?? []);
  const menus = day ? listCounterMenus(day, runningSales) : [];
  // An item stays in the basket when its sale ends.
  const basket = useBasket(day ? listMenus(day) : []);
  const isBasketEmpty = basket.orders.length === 0;
  const isFocused = useIsFocused();
  useDiscardPrompt(!isBasketEmpty);

  if (!day) return <LoadStateScreen title={t('title')} error={error} onRetry={refetch} />;
  if (menus.length === 0 && isBasketEmpty) {
    return (
      <Screen title={t('title')} subtitle={formatBusinessDate(date)} onRefresh={refetch}>
        <MenuRequiredState icon={ShoppingBasket} title={t('emptyTitle')} date={date} />
      </Screen>
    );
  }
  // The banner is below the tiles, so its appearance does not move them under a finger.
  return (
    <ScreenBannerContext value={null}>
      <Screen
        title={t('title')}
        subtitle={formatBusinessDate(date)}
        isScrollable={false}
        actions={<CounterCustomerButton customer={basket.customer} onChange={basket.setCustomerId} />}
        footer={<BasketBar basket={basket} />}
      >
        {isFocused && <KeepAwake />}
        <ItemTileGrid menus={menus} qtyByItemId={basket.qtyByItemId} onAdd={basket.addItem} />
        <PrintQueueNotice className="mx-4 my-2" />
        {banner}
        <LastSaleBar date={date} />
      </Screen>
    </ScreenBannerContext>
  );
}
