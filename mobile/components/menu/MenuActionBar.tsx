import type { Menu, MenuStatus } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhonePrompt } from '@/components/settings/usePhonePrompt';
import { ShareLinkButton } from '@/components/share/ShareLinkButton';
import { Button } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

type MenuActionBarProps = {
  menu: Menu;
  /** A business date whose DaySnapshot includes `menu`. */
  date: string;
};

/** The owner's bottom bar: Open, and once the menu is open, Close and Share link. */
export function MenuActionBar({ menu, date }: MenuActionBarProps): ReactElement {
  const { t } = useTranslation('menu');
  const dispatchMutation = useDispatchMutation();
  // Open and Close replace each other, so a second tap would undo the first.
  const guardDoubleTap = useDoubleTapGuard();
  const { promptForPhone, phoneSheet } = usePhonePrompt();

  function changeStatus(status: MenuStatus): void {
    void guardDoubleTap(() => {
      dispatchMutation(buildMenuMutation(menu, { status }));
      if (status === 'open') promptForPhone();
    });
  }

  if (menu.status !== 'open') {
    return <Button label={t('open')} disabled={menu.items.length === 0} onPress={() => changeStatus('open')} />;
  }
  return (
    <View className="flex-row gap-2">
      <Button label={t('close')} variant="secondary" className="flex-1" onPress={() => changeStatus('closed')} />
      <ShareLinkButton menu={menu} date={date} className="flex-[2]" />
      {phoneSheet}
    </View>
  );
}
