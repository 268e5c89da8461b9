import type { Menu } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui';

type MenuChipsProps = { menus: Menu[]; menuId: string; onChange: (menuId: string) => void };

/** The choice between the day's menu and its sales. Renders nothing when there is no other to choose. */
export function MenuChips({ menus, menuId, onChange }: MenuChipsProps): ReactElement | null {
  const { t } = useTranslation('orderForm');
  if (menus.every(({ id }) => id === menuId)) return null;

  return (
    <ChipGroup
      label={t('field.menu')}
      options={menus.map((menu) => ({ value: menu.id, label: menu.kind === 'sale' ? menu.title : t('items.dayMenu') }))}
      value={menuId}
      onChange={onChange}
      isScrollable
    />
  );
}
