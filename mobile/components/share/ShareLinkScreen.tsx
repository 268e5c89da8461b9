import { buildOrderUrl, listMenus } from '@chanjang/core';
import { router, useLocalSearchParams } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayLoadState } from '@/components/day/DayLoadState';
import { MenuRequiredState } from '@/components/menu/MenuRequiredState';
import { ChipGroup, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';

import { LinkActionBar } from './LinkActionBar';
import { MenuLink } from './MenuLink';

/** Shows the link of the day's menu, or of the day's sale that the `menuId` parameter names. */
export function ShareLinkScreen(): ReactElement {
  const { t } = useTranslation('share');
  const { publicUrl } = useMembership();
  const { menuId } = useLocalSearchParams();
  const date = useDateParam();
  const { day, error, refetch } = useDay(date);
  const menus = day ? listMenus(day) : [];
  const menu = menus.find(({ id }) => id === menuId) ?? menus.at(0);

  if (!menu) {
    return (
      <Screen title={t('title')}>
        {day ? (
          <MenuRequiredState icon={Link} title={t('emptyTitle')} date={date} />
        ) : (
          <DayLoadState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  const url = buildOrderUrl(publicUrl, menu.linkToken);
  const options = menus.map((option) => ({
    value: option.id,
    label: option.kind === 'sale' ? option.title : t('dayMenu'),
  }));
  return (
    <Screen title={t('title')} footer={<LinkActionBar text={url} />} onRefresh={refetch}>
      {options.length > 1 && (
        <ChipGroup
          label={t('linkChoice')}
          options={options}
          value={menu.id}
          onChange={(id) => router.setParams({ menuId: id })}
          isScrollable
        />
      )}
      <MenuLink menu={menu} url={url} />
    </Screen>
  );
}
