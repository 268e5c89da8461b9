import type { Menu } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type Action } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useOrderingState } from '@/lib/menu/useOrderingState';
import { useDispatchMutation } from '@/lib/sync/hooks';

type OrderingStateNoticeProps = { menu: Menu };

/** Says why the link of `menu` accepts no orders. Renders nothing while it accepts them. */
export function OrderingStateNotice({ menu }: OrderingStateNoticeProps): ReactElement | null {
  const { t } = useTranslation(['share', 'menu']);
  const { isOwner } = useMembership();
  const dispatchMutation = useDispatchMutation();
  const orderingState = useOrderingState(menu);

  if (orderingState === 'open') return null;
  if (orderingState === 'scheduled') return <Notice message={t('state.scheduled')} />;
  if (menu.status === 'open') return <Notice tone="warning" message={t('state.expired')} />;

  const canOpen = isOwner && menu.items.length > 0;
  const openAction: Action = {
    label: t('menu:open'),
    onPress: () => dispatchMutation(buildMenuMutation(menu, { status: 'open' })),
  };
  return <Notice tone="warning" message={t(`state.${menu.status}`)} action={canOpen ? openAction : undefined} />;
}
