import { hasOnlyStandingItems, listMenus, type DaySnapshot } from '@chanjang/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CopyMenuSheet } from '@/components/menu/CopyMenuSheet';
import { getMenuEditorRoute, openPastePost } from '@/lib/menu/navigation';

import { DayStatsCard } from './DayStatsCard';
import { MenuStatusCard } from './MenuStatusCard';
import { NoMenuState } from './NoMenuState';
import { SetupList } from './SetupList';
import { ShortcutGrid } from './ShortcutGrid';
import { TaskList } from './TaskList';

type DayOverviewProps = { day: DaySnapshot };

export function DayOverview({ day }: DayOverviewProps): ReactElement {
  const [isCopying, setIsCopying] = useState(false);
  const hasMenus = listMenus(day).length > 0;

  function openMenuEditor(): void {
    router.navigate(getMenuEditorRoute(day.date));
  }

  return (
    <>
      <TaskList day={day} />
      {day.menuDay && !(day.menuDay.status === 'draft' && hasOnlyStandingItems(day.menuDay)) ? (
        <MenuStatusCard menuDay={day.menuDay} onPress={openMenuEditor} />
      ) : (
        <NoMenuState
          onCreate={openMenuEditor}
          onCopy={() => setIsCopying(true)}
          onPaste={() => openPastePost(day.date)}
        />
      )}
      {hasMenus && <DayStatsCard orders={day.orders} />}
      {hasMenus && <ShortcutGrid date={day.date} />}
      <SetupList />
      {isCopying && <CopyMenuSheet day={day} onClose={() => setIsCopying(false)} onCopied={openMenuEditor} />}
    </>
  );
}
