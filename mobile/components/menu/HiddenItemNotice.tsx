import type { Menu } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

type HiddenItemNoticeProps = { menu: Menu; itemId: string };

export function HiddenItemNotice({ menu, itemId }: HiddenItemNoticeProps): ReactElement {
  const { t } = useTranslation('menu');
  const dispatchMutation = useDispatchMutation();

  function showOnLink(): void {
    dispatchMutation(buildMenuMutation(menu, { itemUpdates: [{ id: itemId, hiddenReason: null }] }));
  }

  return <Notice message={t('hidden.message')} action={{ label: t('hidden.show'), onPress: showOnLink }} />;
}
