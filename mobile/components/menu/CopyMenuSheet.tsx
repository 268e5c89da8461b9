import { omitStandingItems, type DaySnapshot, type MenuDay } from '@chanjang/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorNotice, ErrorState, ListGroup, LoadingState, Sheet } from '@/components/ui';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { useMenuDays } from '@/lib/menu/hooks';
import { buildCopyMutation } from '@/lib/menu/menuMutations';
import { useEditableMenuDay } from '@/lib/menu/useEditableMenuDay';

import { CopySourceRow } from './CopySourceRow';

type CopyMenuSheetProps = { day: DaySnapshot; onClose: () => void; onCopied?: () => void };

/** Lists the menus before `day`, and copies the pressed one to it. */
export function CopyMenuSheet({ day, onClose, onCopied }: CopyMenuSheetProps): ReactElement {
  const { t } = useTranslation('menu');
  const target = useEditableMenuDay(day);
  const { data: menuDays, isFetching, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } = useMenuDays();
  const { submitMutation, isSubmitting, submitError } = useSubmitMutation();
  const sources =
    menuDays?.map(omitStandingItems).filter((menuDay) => menuDay.date < day.date && menuDay.items.length > 0) ?? [];

  function finishCopy(): void {
    onClose();
    onCopied?.();
  }

  async function copyMenu(source: MenuDay): Promise<void> {
    const successMessage = t('copy.done', { count: source.items.length });
    await submitMutation(buildCopyMutation(source, target), { successMessage, onSaved: finishCopy });
  }

  return (
    <Sheet title={t('copy.title')} subtitle={t('copy.explanation')} onClose={onClose}>
      <ErrorNotice error={submitError} />
      {!menuDays && (isFetching ? <LoadingState /> : <ErrorState onRetry={refetch} />)}
      {menuDays && sources.length === 0 && !hasNextPage && (
        <EmptyState icon={CalendarX} title={t('copy.emptyTitle')} message={t('copy.emptyMessage')} />
      )}
      {sources.length > 0 && (
        <ListGroup>
          {sources.map((source) => (
            <CopySourceRow key={source.id} menuDay={source} disabled={isSubmitting} onPress={() => copyMenu(source)} />
          ))}
        </ListGroup>
      )}
      {hasNextPage && (
        <Button label={t('copy.loadMore')} variant="secondary" isLoading={isFetchingNextPage} onPress={fetchNextPage} />
      )}
    </Sheet>
  );
}
