import { buildOrderUrl, deriveMenuDayId, listMenus, numberEqualTitles } from '@chanjang/core';
import { router, useLocalSearchParams } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { ChipGroup, LoadState, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { useDishCategories, useItemDishes } from '@/lib/dish/hooks';
import { formatShareText, type ShareFormat } from '@/lib/link/shareText';
import { useShareableSales } from '@/lib/sale/useShareableSales';

import { LinkActionBar } from './LinkActionBar';
import { MenuLink } from './MenuLink';
import { StoreLink } from './StoreLink';

const STORE_LINK_ID = 'store';

/** The `menuId` parameter names a menu day, a sale or STORE_LINK_ID. It defaults to the first menu of the date. */
export function ShareLinkScreen(): ReactElement {
  const { t } = useTranslation('share');
  const { store, publicUrl } = useMembership();
  const { menuId } = useLocalSearchParams<{ menuId?: string }>();
  const date = useDateParam();
  const { day, error, refetch } = useDay(date);
  const sales = useShareableSales(day, menuId);
  const [format, setFormat] = useState<ShareFormat>('link');

  const dayMenus = day ? listMenus(day) : [];
  const menuDayId = deriveMenuDayId(store.id, date);
  const selectedId = menuId ?? dayMenus.at(0)?.id ?? menuDayId;
  const menu = [...dayMenus, ...sales].find(({ id }) => id === selectedId);
  const categories = useDishCategories();
  const dishesByItemId = useItemDishes(menu?.items ?? []);
  const options = [
    { value: menuDayId, label: t('dayMenu') },
    ...numberEqualTitles(sales).map((sale) => ({ value: sale.id, label: sale.title })),
    { value: STORE_LINK_ID, label: t('store.option') },
  ];
  const screenProps = {
    title: t('title'),
    onRefresh: refetch,
    toolbar: (
      <ChipGroup
        label={t('linkChoice')}
        options={options}
        value={selectedId}
        onChange={(id) => router.setParams({ menuId: id })}
        isScrollable
      />
    ),
  };

  if (selectedId === STORE_LINK_ID) {
    const storeUrl = buildOrderUrl(publicUrl, store.linkToken);
    return (
      <Screen {...screenProps} footer={<LinkActionBar text={storeUrl} />}>
        <StoreLink url={storeUrl} />
      </Screen>
    );
  }
  if (!menu) {
    return (
      <Screen {...screenProps}>
        {day ? (
          <MenuRequiredState icon={Link} title={t('emptyTitle')} date={date} />
        ) : (
          <LoadState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  const url = buildOrderUrl(publicUrl, menu.linkToken);
  const text = formatShareText(format, {
    menu,
    url,
    storeName: store.name,
    locale: store.locale,
    categories,
    dishesByItemId,
  });
  return (
    <Screen {...screenProps} footer={<LinkActionBar text={text} />}>
      <MenuLink menu={menu} format={format} text={text} onFormatChange={setFormat} />
    </Screen>
  );
}
