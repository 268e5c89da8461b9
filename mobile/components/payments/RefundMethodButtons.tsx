import { canKeepCredit, type Order, type RefundMethod } from '@chanjang/core';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';

import { PaymentMethodButtons } from './PaymentMethodButtons';

type RefundMethodButtonsProps = { orders: Order[]; onSelect: (method: RefundMethod) => void; disabled?: boolean };

export function RefundMethodButtons({ orders, onSelect, disabled }: RefundMethodButtonsProps): ReactElement {
  const { t } = useTranslation('payments');
  const hasCreditOption = orders.every((order) => canKeepCredit(order) && !order.isAnonymized);

  return (
    <View className="gap-2">
      <PaymentMethodButtons label={t('refundForm.methodPrompt')} disabled={disabled} onSelect={onSelect} />
      {hasCreditOption && (
        <Button
          label={t('keepCredit')}
          icon={Wallet}
          variant="tinted"
          disabled={disabled}
          onPress={() => onSelect('prepaid')}
        />
      )}
    </View>
  );
}
