import { PAYMENT_METHODS, type PaymentMethod } from '@chanjang/core';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';

const METHOD_ICONS = { cash: Banknote, transfer: Landmark, card: CreditCard, other: Ellipsis };

type PaymentMethodButtonsProps = {
  /** Defaults to "How was it paid?". */
  label?: string;
  onSelect: (method: PaymentMethod) => void;
  disabled?: boolean;
};

export function PaymentMethodButtons({ label, onSelect, disabled }: PaymentMethodButtonsProps): ReactElement {
  const { t } = useTranslation(['payments', 'common']);

  return (
    <View className="gap-2">
      <Text variant="label">{label ?? t('methodPrompt')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {PAYMENT_METHODS.map((method) => (
          <Button
            key={method}
            label={t(`common:paymentMethod.${method}`)}
            icon={METHOD_ICONS[method]}
            variant="tinted"
            className="grow basis-2/5"
            disabled={disabled}
            onPress={() => onSelect(method)}
          />
        ))}
      </View>
    </View>
  );
}
