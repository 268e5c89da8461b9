import { buildMadeAsOrderedRequests, listMenus, type DaySnapshot } from '@chanjang/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useDailySales } from '@/lib/sale/useDailySales';
import { useDispatchUndoable, useUndoPeriod } from '@/lib/sync/hooks';

type MadeAsOrderedButtonProps = { day: DaySnapshot };

/** Counts everything that is to produce as produced, and then offers Undo in its place. */
export function MadeAsOrderedButton({ day }: MadeAsOrderedButtonProps): ReactElement {
  const { t } = useTranslation('status');
  const dispatchUndoable = useDispatchUndoable();
  const { mutations, undoMutations } = useUndoPeriod();
  const guardDoubleTap = useDoubleTapGuard();
  const requests = buildMadeAsOrderedRequests(listMenus({ ...day, sales: useDailySales(day) }), day.date);
  const raisedItems = mutations.flatMap(({ type, body }) =>
    type === 'raiseProduction' && body.date === day.date ? body.items : [],
  );

  if (raisedItems.length > 0) {
    return (
      <Button
        label={t('madeAsOrdered.undo', { count: raisedItems.length })}
        icon={Undo2}
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => guardDoubleTap(undoMutations)}
      />
    );
  }
  return (
    <Button
      label={t('madeAsOrdered.action')}
      icon={CheckCheck}
      size="small"
      className="grow"
      disabled={requests.length === 0}
      onPress={() =>
        guardDoubleTap(() => dispatchUndoable(requests.map((body) => ({ type: 'raiseProduction', body }))))
      }
    />
  );
}
