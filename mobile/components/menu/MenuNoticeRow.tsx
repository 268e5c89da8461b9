import type { Menu } from '@chanjang/core';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

import { MenuNoticeSheet } from './MenuNoticeSheet';

type MenuNoticeRowProps = { menu: Menu };

export function MenuNoticeRow({ menu }: MenuNoticeRowProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const { isOwner } = useMembership();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon={Megaphone}
        tone="info"
        label={t('notice.title')}
        hint={menu.notice ?? t('common:none')}
        onPress={isOwner ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <MenuNoticeSheet menu={menu} onClose={() => setIsEditing(false)} />}
    </>
  );
}
