import { formatPhone, type OrderCustomer } from '@chanjang/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InitialTile, ListRow } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

type CustomerRowProps = {
  customer: OrderCustomer & { aliases?: string[] };
  trailing?: ReactNode;
  onPress?: () => void;
};

export function CustomerRow({ customer, trailing, onPress }: CustomerRowProps): ReactElement {
  const { t } = useTranslation('orderForm');
  const { formatWon } = useFormatters();
  const { name, phone, region, aliases, prepaidBalance } = customer;
  const details = joinDetails([phone ? formatPhone(phone) : t('customer.noPhone'), region, aliases?.at(-1)]);
  const balance = t('customer.balance', { amount: formatWon(prepaidBalance) });

  return (
    <ListRow
      leading={<InitialTile name={name} />}
      label={name || t('customer.removed')}
      hint={prepaidBalance > 0 ? `${details}\n${balance}` : details}
      trailing={trailing}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
