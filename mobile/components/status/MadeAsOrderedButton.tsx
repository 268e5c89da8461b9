import {
  buildMadeAsOrderedRequests,
  calculateToProduceQty,
  listMenus,
  type DaySnapshot,
  type MutationInput,
} from '@chanjang/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { buildProductionMutation } from '@/lib/menu/menuMutations';
import { useDailySales } from '@/lib/sale/useDailySales';
import { useDispatchMutation } from '@/lib/sync/hooks';

const UNDO_TIMEOUT_MS = 8000;

type MadeAsOrderedButtonProps = { day: DaySnapshot };

/** Counts everything that is to produce as produced, and then offers Undo in its place. */
export function MadeAsOrderedButton({ day }: MadeAsOrderedButtonProps): ReactElement {
  const { t } = useTranslation('status');
  const dispatchMutation = useDispatchMutation();
  const guardDoubleTap = useDoubleTapGuard();
  const menus = listMenus({ ...day, sales: useDailySales(day) });
  const unfinishedItems = menus.flatMap((menu) => menu.items).filter((item) => calculateToProduceQty(item) > 0);
  const [undoMutations, setUndoMutations] = useState<MutationInput[] | null>(null);

  useEffect(() => {
    if (!undoMutations) return;
    const timer = setTimeout(() => setUndoMutations(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [undoMutations]);

  function raiseProduction(): void {
    dispatchMutation(buildMadeAsOrderedRequests(menus, day.date).map((body) => ({ type: 'raiseProduction', body })));
    setUndoMutations(
      unfinishedItems.map((item) => buildProductionMutation(item, -calculateToProduceQty(item), day.date)),
    );
  }

  function undoProduction(mutations: MutationInput[]): void {
    dispatchMutation(mutations);
    setUndoMutations(null);
  }

  if (undoMutations) {
    return (
      <Button
        label={t('madeAsOrdered.undo', { count: undoMutations.length })}
        icon={Undo2}
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => guardDoubleTap(() => undoProduction(undoMutations))}
      />
    );
  }
  return (
    <Button
      label={t('madeAsOrdered.action')}
      icon={CheckCheck}
      size="small"
      className="grow"
      disabled={unfinishedItems.length === 0}
      onPress={() => guardDoubleTap(raiseProduction)}
    />
  );
}
