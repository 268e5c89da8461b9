import type { Customer } from '@chanjang/core';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerSearch } from '@/components/orderForm/CustomerSearch';
import { Button, Sheet } from '@/components/ui';

type CounterCustomerButtonProps = { customer: Customer | null; onChange: (customerId: string | null) => void };

export function CounterCustomerButton({ customer, onChange }: CounterCustomerButtonProps): ReactElement {
  const { t } = useTranslation('counter', { keyPrefix: 'customer' });
  const [isSearching, setIsSearching] = useState(false);

  function selectCustomer({ id }: Customer): void {
    setIsSearching(false);
    onChange(id);
  }

  if (customer) {
    return (
      <Button
        label={customer.name}
        accessibilityLabel={t('remove', { name: customer.name })}
        icon={X}
        variant="tinted"
        size="small"
        className="max-w-36"
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <Button
        label={t('action')}
        icon={UserRound}
        variant="secondary"
        size="small"
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <Sheet title={t('action')} subtitle={t('hint')} onClose={() => setIsSearching(false)}>
          <CustomerSearch autoFocus onSelect={selectCustomer} />
        </Sheet>
      )}
    </>
  );
}
