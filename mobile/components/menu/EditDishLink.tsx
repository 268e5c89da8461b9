import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionLink } from '@/components/ui';
import { getDishRoute } from '@/lib/dish/navigation';
import { closeOpenSheets } from '@/lib/toast/openSheets';

type EditDishLinkProps = { dishId: string };

/** Leads from the sheet of a menu item to its dish. */
export function EditDishLink({ dishId }: EditDishLinkProps): ReactElement {
  const { t } = useTranslation('menu');

  async function openDish(): Promise<void> {
    if (await closeOpenSheets()) router.navigate(getDishRoute(dishId));
  }

  return (
    <ActionLink className="-my-3 self-start" action={{ label: t('item.editDish'), icon: Camera, onPress: openDish }} />
  );
}
