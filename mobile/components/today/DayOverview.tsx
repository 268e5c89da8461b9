import { listMenus, type DaySnapshot } from '@chanjang/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CopyMenuSheet } from '@/components/menu/CopyMenuSheet';
import { getMenuEditorRoute, openPastePost } from '@/lib/menu/navigation';

import { DayStatsCard } from './DayStatsCard';
import { MenuStatusCard } from './MenuStatusCard';
import { NewOrdersSection } from './NewOrdersSection';
import { NoMenuState } from './NoMenuState';
import { RunningSales } from './RunningSales';
import { ShortcutGrid } from './ShortcutGrid';

type DayOverviewProps = { day: DaySnapshot };

export function DayOverview({ day }: DayOverviewProps): ReactElement {
  const [isCopying, setIsCopying] = useState(false);
  const hasMenus = listMenus(day).length > 0;

  function openMenuEditor(): void {
    router.navigate(getMenuEditorRoute(day.date));
  }

  return (
    <>
      {day.menuDay ? (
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
      <RunningSales date={day.date} />
      {hasMenus && <NewOrdersSection orders={day.orders} />}
      {isCopying && <CopyMenuSheet day={day} onClose={() => setIsCopying(false)} onCopied={openMenuEditor} />}
    </>
  );
}
