import { numberEqualTitles, type Menu } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui';

type MenuChipsProps = { menus: Menu[]; menuId: string; onChange: (menuId: string) => void };

/** The choice between the day's menu and its sales. Renders nothing when there is no other to choose. */
export function MenuChips({ menus, menuId, onChange }: MenuChipsProps): ReactElement | null {
  const { t } = useTranslation('orderForm');
  if (menus.every(({ id }) => id === menuId)) return null;

  const dayOptions = menus
    .filter((menu) => menu.kind === 'day')
    .map(({ id }) => ({ value: id, label: t('items.dayMenu') }));
  const sales = numberEqualTitles(menus.filter((menu) => menu.kind === 'sale'));
  return (
    <ChipGroup
      label={t('field.menu')}
      options={[...dayOptions, ...sales.map(({ id, title }) => ({ value: id, label: title }))]}
      value={menuId}
      onChange={onChange}
      isScrollable
    />
  );
}
