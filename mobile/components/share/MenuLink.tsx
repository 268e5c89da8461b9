import type { Menu } from '@chanjang/core';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderingStateBadge } from '@/components/menu/OrderingStateBadge';
import { Badge, Notice, SegmentedControl } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { SHARE_FORMATS, type ShareFormat } from '@/lib/link/shareText';
import { isMutationOfMenu } from '@/lib/menu/menuMutations';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';

import { LinkCard } from './LinkCard';
import { LinksPausedNotice } from './LinksPausedNotice';
import { OrderingStateNotice } from './OrderingStateNotice';
import { PostPreview } from './PostPreview';
import { ReplaceLinkRow } from './ReplaceLinkRow';

type MenuLinkProps = {
  menu: Menu;
  format: ShareFormat;
  /** The link or the post, according to `format`. */
  text: string;
  onFormatChange: (format: ShareFormat) => void;
};

/** The link or a post of a menu day or a sale, under whatever keeps customers from ordering through it. */
export function MenuLink({ menu, format, text, onFormatChange }: MenuLinkProps): ReactElement {
  const { t } = useTranslation('share');
  const { formatBusinessDate } = useFormatters();
  const isOnline = useIsOnline();
  const isPending = usePendingMutations().some((mutation) => isMutationOfMenu(mutation, menu));
  const options = SHARE_FORMATS.map((value) => ({ value, label: t(`format.${value}`) }));

  return (
    <>
      <SegmentedControl label={t('formatChoice')} options={options} value={format} onChange={onFormatChange} />
      <LinksPausedNotice />
      <OrderingStateNotice menu={menu} />
      {isPending && !isOnline && <Notice tone="warning" message={t('pending.message')} />}
      {format === 'link' ? (
        <>
          <LinkCard
            url={text}
            title={menu.kind === 'sale' ? menu.title : t('dayTitle', { date: formatBusinessDate(menu.date) })}
            hint={t('hint')}
            badges={
              <>
                <OrderingStateBadge menu={menu} />
                {isPending && <Badge label={t('pending.badge')} tone="warning" icon={CloudUpload} />}
              </>
            }
          />
          <ReplaceLinkRow target={menu} hasPendingChanges={isPending} />
        </>
      ) : (
        <PostPreview text={text} hint={t(`postHint.${format}`)} />
      )}
    </>
  );
}
