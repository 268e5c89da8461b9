import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useFormatters, type Formatters } from '@/lib/i18n/useFormatters';

export type DescriptionContext = Formatters & {
  t: TFunction<['sync', 'common']>;
  getCustomerName: (customerId: string) => string;
};

/** Returns what the functions that describe mutations, edits and conflicts need. */
export function useDescriptionContext(): DescriptionContext {
  const { t } = useTranslation(['sync', 'common']);
  const formatters = useFormatters();
  const { findCustomer } = useCustomerDirectory();

  return { ...formatters, t, getCustomerName: (customerId) => findCustomer(customerId)?.name || t('field.customerId') };
}
