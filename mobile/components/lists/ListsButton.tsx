import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, ListRow, Sheet } from '@/components/ui';

type ListsButtonProps = { date: string };

/** Offers the packing and delivery lists of `date`. */
export function ListsButton({ date }: ListsButtonProps): ReactElement {
  const { t } = useTranslation('lists');
  const [isOpen, setIsOpen] = useState(false);

  function openList(pathname: '/packing-list' | '/delivery-list'): void {
    setIsOpen(false);
    router.navigate({ pathname, params: { date } });
  }

  return (
    <>
      <IconButton icon={ListChecks} label={t('title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('title')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            <ListRow
              label={t('packing.title')}
              hint={t('packing.hint')}
              icon={Package}
              onPress={() => openList('/packing-list')}
            />
            <ListRow
              label={t('delivery.title')}
              hint={t('delivery.hint')}
              icon={Truck}
              tone="info"
              onPress={() => openList('/delivery-list')}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
