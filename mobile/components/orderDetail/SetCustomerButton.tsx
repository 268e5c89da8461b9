import type { Order } from '@chanjang/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerAssignment } from '@/components/payments/CustomerAssignment';
import { ActionLink, Sheet } from '@/components/ui';
import { useDispatchMutation } from '@/lib/sync/hooks';

type SetCustomerButtonProps = { order: Order };

export function SetCustomerButton({ order }: SetCustomerButtonProps): ReactElement {
  const { t } = useTranslation('payments');
  const dispatchMutation = useDispatchMutation();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ActionLink action={{ label: t('customer.set'), onPress: () => setIsChoosing(true) }} className="-my-2.5" />
      {isChoosing && (
        <Sheet title={t('customer.set')} onClose={() => setIsChoosing(false)}>
          <CustomerAssignment
            order={order}
            onConfirm={(mutations) => {
              setIsChoosing(false);
              dispatchMutation(mutations);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
