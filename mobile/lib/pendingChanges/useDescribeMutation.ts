import type { Mutation } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { useCustomerDirectory } from '@/lib/customer/hooks';
import { useFormatters } from '@/lib/i18n/useFormatters';

import { describeMutation, type ChangeDescription } from './describeMutation';

export function useDescribeMutation(): (mutation: Mutation) => ChangeDescription {
  const { t } = useTranslation(['sync', 'common']);
  const formatters = useFormatters();
  const { findCustomer } = useCustomerDirectory();

  function getCustomerName(customerId: string): string {
    return findCustomer(customerId)?.name || t('field.customer');
  }

  return (mutation) => describeMutation(mutation, { ...formatters, t, getCustomerName });
}
