import type { Dish } from '@chanjang/core';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useDoubleTapGuard } from '@/lib/form/useDoubleTapGuard';
import { useDispatchMutation } from '@/lib/sync/hooks';

type DishActionsProps = { dish: Dish };

export function DishActions({ dish }: DishActionsProps): ReactElement {
  const { t } = useTranslation('dishes');
  const dispatchMutation = useDispatchMutation();
  // Archive and Restore replace each other, so a second tap would undo the first.
  const guardDoubleTap = useDoubleTapGuard();

  function changeStatus(status: 'active' | 'archived'): void {
    void guardDoubleTap(() =>
      dispatchMutation({ type: 'updateDish', dishId: dish.id, dishName: dish.name, body: { status } }),
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon={Merge}
        tone="neutral"
        label={t('merge.title')}
        hint={t('merge.hint')}
        // The form closes, because a merge outdates its values.
        onPress={() => router.replace({ pathname: '/dishes/[id]/merge', params: { id: dish.id } })}
      />
      {dish.status === 'archived' ? (
        <ListRow
          icon={ArchiveRestore}
          tone="success"
          label={t('archive.restore')}
          hasChevron={false}
          onPress={() => changeStatus('active')}
        />
      ) : (
        <ListRow
          icon={Archive}
          tone="neutral"
          label={t('archive.action')}
          hint={t('archive.hint')}
          hasChevron={false}
          onPress={() => changeStatus('archived')}
        />
      )}
    </ListGroup>
  );
}
