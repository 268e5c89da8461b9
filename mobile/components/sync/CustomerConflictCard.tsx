import {
  buildUpdateCustomerMutation,
  toRestoredFields,
  type CustomerConflict,
  type EditableCustomerField,
} from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomer } from '@/lib/customer/hooks';
import { openCustomer } from '@/lib/customer/navigation';

import { ConflictCard } from './ConflictCard';

type CustomerConflictCardProps = { conflict: CustomerConflict };

export function CustomerConflictCard({ conflict }: CustomerConflictCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const customer = useCustomer(conflict.customerId);
  const isEditable = customer?.status === 'active';

  return (
    <ConflictCard
      conflict={conflict}
      openAction={{ label: t('conflict.openCustomer'), onPress: () => openCustomer(conflict.customerId) }}
      buildRestoreMutation={
        isEditable ? (edits) => buildUpdateCustomerMutation(customer, toRestoredFields(edits)) : undefined
      }
      findCurrentValue={({ field }) => customer?.[field as EditableCustomerField]}
    />
  );
}
