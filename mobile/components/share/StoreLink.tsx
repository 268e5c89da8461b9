import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '@/lib/auth/hooks';

import { LinkCard } from './LinkCard';
import { LinksPausedNotice } from './LinksPausedNotice';
import { ReplaceLinkRow } from './ReplaceLinkRow';

type StoreLinkProps = { url: string };

export function StoreLink({ url }: StoreLinkProps): ReactElement {
  const { t } = useTranslation('share');
  const { store } = useMembership();

  return (
    <>
      <LinksPausedNotice />
      <LinkCard url={url} title={t('store.title')} hint={t('store.hint')} />
      <ReplaceLinkRow target={{ kind: 'store', id: store.id }} />
    </>
  );
}
