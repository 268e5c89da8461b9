import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadState, Screen } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useDay } from '@/lib/day/hooks';
import { useDateParam } from '@/lib/day/useDateParam';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { MenuActionBar } from './MenuActionBar';
import { MenuDayEditor } from './MenuDayEditor';
import { OrderingStateBadge } from './OrderingStateBadge';

export function MenuEditorScreen(): ReactElement {
  const { t } = useTranslation('menu');
  const { formatBusinessDate } = useFormatters();
  const { isOwner } = useMembership();
  const date = useDateParam();
  const { day, error, refetch } = useDay(date);
  const menuDay = day?.menuDay;

  return (
    <Screen
      title={t('title')}
      subtitle={formatBusinessDate(date)}
      isScrollable={false}
      actions={menuDay && <OrderingStateBadge menu={menuDay} className="mr-2" />}
      footer={isOwner && menuDay && <MenuActionBar menu={menuDay} date={date} />}
    >
      {day ? <MenuDayEditor day={day} onRefresh={refetch} /> : <LoadState error={error} onRetry={refetch} />}
    </Screen>
  );
}
