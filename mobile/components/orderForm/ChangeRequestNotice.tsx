import type { Customer } from '@chanjang/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { getCustomerRoute } from '@/lib/customer/navigation';

type ChangeRequestNoticeProps = { customer: Customer | null };

/** Shown for a pasted change or cancellation while there is no order of this day to link to. */
export function ChangeRequestNotice({ customer }: ChangeRequestNoticeProps): ReactElement {
  const { t } = useTranslation('orderForm');

  if (!customer) return <Notice title={t('message.changeTitle')} message={t('message.changeWithoutCustomer')} />;
  return (
    <Notice
      title={t('message.changeTitle')}
      message={t('message.changeWithoutOrder', { name: customer.name })}
      action={{
        label: t('message.openCustomer'),
        onPress: () => router.navigate(getCustomerRoute(customer.id)),
      }}
    />
  );
}
