import { hasOnlyStandingItems, type DaySnapshot } from '@chanjang/core';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueOrdersNotice } from '@/components/standingOrders/DueOrdersNotice';
import { ListGroup, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDishes } from '@/lib/dish/hooks';
import { useEditableMenuDay } from '@/lib/menu/useEditableMenuDay';

import { ChooseDishesRow } from './ChooseDishesRow';
import { CopyMenuSheet } from './CopyMenuSheet';
import { CutoffRow } from './CutoffRow';
import { MenuItemList } from './MenuItemList';
import { MenuNoticeRow } from './MenuNoticeRow';
import { PastePostRow } from './PastePostRow';

type MenuDayEditorProps = { day: DaySnapshot; onRefresh: () => Promise<unknown> };

export function MenuDayEditor({ day, onRefresh }: MenuDayEditorProps): ReactElement {
  const { t } = useTranslation('menu');
  const { isOwner } = useMembership();
  const menuDay = useEditableMenuDay(day);
  const hasDishes = useDishes().length > 0;
  const [isCopying, setIsCopying] = useState(false);
  const copyAction = { label: t('copy.action'), icon: Copy, onPress: (): void => setIsCopying(true) };

  return (
    <>
      <MenuItemList
        menu={menuDay}
        header={
          <>
            <DueOrdersNotice date={day.date} />
            <ListGroup>
              {isOwner && hasDishes && <ChooseDishesRow date={day.date} />}
              <CutoffRow menuDay={menuDay} />
              <MenuNoticeRow menu={menuDay} />
              {isOwner && <PastePostRow date={day.date} />}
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
