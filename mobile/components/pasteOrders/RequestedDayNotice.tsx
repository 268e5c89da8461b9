import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import type { OrderEntry } from '@/lib/pasteOrders/reviewEntries';

type RequestedDayNoticeProps = { entry: OrderEntry; onMove: (isMoved: boolean) => void };

/** Offers the menu of the day that a message asks for. */
export function RequestedDayNotice({ entry, onMove }: RequestedDayNoticeProps): ReactElement | null {
  const { t } = useTranslation('pasteOrders');
  const { formatBusinessDate } = useFormatters();
  const { draft, form, requestedMenu, openIssues } = entry;
  if (draft.requestedDate === null) return null;

  const date = formatBusinessDate(draft.requestedDate);
  if (form.menu.id === requestedMenu?.id) {
    return (
      <Notice
        message={t('otherDay.moved', { date })}
        action={{ label: t('otherDay.undo'), onPress: () => onMove(false) }}
      />
    );
  }
  if (!openIssues.some(({ reason }) => reason === 'otherDay')) return null;
  if (!requestedMenu) return <Notice tone="warning" message={t('otherDay.noMenu', { date })} />;
  return (
    <Notice
      message={t('otherDay.requested', { date })}
      action={{ label: t('otherDay.move'), onPress: () => onMove(true) }}
    />
  );
}
