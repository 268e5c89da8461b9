import type { Customer } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { openCustomer } from '@/lib/customer/navigation';
import { useFormatters } from '@/lib/i18n/useFormatters';

type AnonymizedBalanceNoticeProps = { customer: Customer };

export function AnonymizedBalanceNotice({ customer }: AnonymizedBalanceNoticeProps): ReactElement {
  const { t } = useTranslation('customers');
  const { formatWon } = useFormatters();

  return (
    <Notice
      tone="warning"
      className="mb-3"
      message={t('removed.balance', { amount: formatWon(customer.prepaidBalance) })}
      action={{ label: t('removed.seeBalance'), onPress: () => openCustomer(customer.id) }}
    />
  );
}
