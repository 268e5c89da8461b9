import { hasOnlyStandingItems, type DaySnapshot } from '@chanjang/core';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueOrdersNotice } from '@/components/standingOrders/DueOrdersNotice';
import { ListGroup, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useEditableMenuDay } from '@/lib/menu/useEditableMenuDay';

import { CopyMenuSheet } from './CopyMenuSheet';
import { CutoffRow } from './CutoffRow';
import { FillMenuButtons } from './FillMenuButtons';
import { MenuItemList } from './MenuItemList';
import { MenuNoticeRow } from './MenuNoticeRow';

type MenuDayEditorProps = { day: DaySnapshot; onRefresh: () => Promise<unknown> };

export function MenuDayEditor({ day, onRefresh }: MenuDayEditorProps): ReactElement {
  const { t } = useTranslation('menu');
  const { isOwner } = useMembership();
  const menuDay = useEditableMenuDay(day);
  const [isCopying, setIsCopying] = useState(false);
  const copyAction = { label: t('copy.action'), icon: Copy, onPress: (): void => setIsCopying(true) };

  return (
    <>
      <MenuItemList
        menu={menuDay}
        header={
          <>
            <DueOrdersNotice date={day.date} />
            {isOwner && <FillMenuButtons date={day.date} />}
            <ListGroup>
              <CutoffRow menuDay={menuDay} />
              <MenuNoticeRow menu={menuDay} />
              {isOwner && hasOnlyStandingItems(menuDay) && <ListRow {...copyAction} />}
            </ListGroup>
          </>
        }
        emptyStateAction={copyAction}
        onRefresh={onRefresh}
      />
      {isCopying && <CopyMenuSheet day={day} onClose={() => setIsCopying(false)} />}
    </>
  );
}
