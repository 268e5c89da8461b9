import { getUnitPrice, type Menu } from '@chanjang/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type Action } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { buildReviewUpdates } from '@/lib/menu/menuItems';
import { buildMenuMutation } from '@/lib/menu/menuMutations';
import { useDispatchMutation } from '@/lib/sync/hooks';

type UnreviewedItemsNoticeProps = { menu: Menu };

/** Renders nothing for staff, or when `menu` has no unreviewed item. */
export function UnreviewedItemsNotice({ menu }: UnreviewedItemsNoticeProps): ReactElement | null {
  const { t } = useTranslation('menu');
  const { isOwner } = useMembership();
  const dispatchMutation = useDispatchMutation();
  const { formatWon } = useFormatters();
  const items = menu.items.filter((item) => item.hiddenReason === 'unreviewed');
  if (!isOwner || items.length === 0) return null;

  const itemLines = items.map((item) => `· ${item.name} ${formatWon(getUnitPrice(item))}`);
  const action: Action = {
    label: t('review.approve'),
    icon: Check,
    onPress: () => dispatchMutation(buildMenuMutation(menu, { itemUpdates: buildReviewUpdates(menu.items) })),
  };
  return (
    <Notice
      tone="warning"
      title={t('review.title', { count: items.length })}
      message={[t('review.explanation'), ...itemLines].join('\n')}
      action={action}
    />
  );
}
