import type { Menu } from '@chanjang/core';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderingStateBadge } from '@/components/menu/OrderingStateBadge';
import { Badge, Notice } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { isMutationOfMenu } from '@/lib/menu/menuMutations';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';

import { LinkCard } from './LinkCard';
import { OrderingStateNotice } from './OrderingStateNotice';

type MenuLinkProps = { menu: Menu; url: string };

/** The link of a menu day or a sale, under whatever keeps customers from ordering through it. */
export function MenuLink({ menu, url }: MenuLinkProps): ReactElement {
  const { t } = useTranslation('share');
  const { formatBusinessDate } = useFormatters();
  const isOnline = useIsOnline();
  const isPending = usePendingMutations().some((mutation) => isMutationOfMenu(mutation, menu));

  return (
    <>
      <OrderingStateNotice menu={menu} />
      {isPending && !isOnline && <Notice tone="warning" message={t('pending.message')} />}
      <LinkCard
        url={url}
        title={menu.kind === 'sale' ? menu.title : t('dayTitle', { date: formatBusinessDate(menu.date) })}
        badges={
          <>
            <OrderingStateBadge menu={menu} />
            {isPending && <Badge label={t('pending.badge')} tone="warning" icon={CloudUpload} />}
          </>
        }
      />
    </>
  );
}
