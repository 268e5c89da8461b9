import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatters, type Formatters } from '@/lib/i18n/useFormatters';
import { useSyncEngine } from '@/lib/sync/contexts';
import { resolveCustomer } from '@/lib/sync/replica/entityTables';

export type DescriptionContext = Formatters & {
  t: TFunction<['sync', 'common']>;
  getCustomerName: (customerId: string) => string;
  getItemName: (menuItemId: string) => string;
};

/** Returns what the functions that describe mutations, edits and conflicts need. */
export function useDescriptionContext(): DescriptionContext {
  const { t } = useTranslation(['sync', 'common']);
  const formatters = useFormatters();
  const { replica } = useSyncEngine();

  return {
    ...formatters,
    t,
    getCustomerName: (customerId) => resolveCustomer(replica, customerId)?.name || t('field.customerId'),
    getItemName(menuItemId) {
      const [menu] = replica.menus.listBy('itemId', menuItemId);
      return menu?.items.find(({ id }) => id === menuItemId)?.name ?? '';
    },
  };
}
