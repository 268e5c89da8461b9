import type { Menu } from '@chanjang/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhonePrompt } from '@/components/settings/usePhonePrompt';
import { Notice, type Action } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useOrderingState } from '@/lib/menu/useOrderingState';
import { useDispatchMutation } from '@/lib/sync/hooks';

type OrderingStateNoticeProps = { menu: Menu };

/** Says why the link of `menu` accepts no orders. Renders nothing while it accepts them. */
export function OrderingStateNotice({ menu }: OrderingStateNoticeProps): ReactNode {
  const { t } = useTranslation(['share', 'menu']);
  const { isOwner } = useMembership();
  const dispatchMutation = useDispatchMutation();
  const { promptForPhone, phoneSheet } = usePhonePrompt();
  const orderingState = useOrderingState(menu);

  if (orderingState === 'open') return phoneSheet;
  if (orderingState === 'scheduled') return <Notice message={t('state.scheduled')} />;
  if (menu.status === 'open') return <Notice tone="warning" message={t('state.expired')} />;

  const canOpen = isOwner && menu.items.length > 0;
  const openAction: Action = {
    label: t('menu:open'),
    onPress: (): void => {
      dispatchMutation(buildMenuMutation(menu, { status: 'open' }));
      promptForPhone();
    },
  };
  return <Notice tone="warning" message={t(`state.${menu.status}`)} action={canOpen ? openAction : undefined} />;
}
