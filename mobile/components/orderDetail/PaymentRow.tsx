import type { Payment } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Text } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useAuthorName } from '@/lib/order/useAuthorName';

type PaymentRowProps = { payment: Payment };

export function PaymentRow({ payment }: PaymentRowProps): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { formatDateTime } = useFormatters();
  const getAuthorName = useAuthorName();
  const methodLabel = t(`common:paymentMethod.${payment.method}`);

  return (
    <View>
      <AmountRow label={payment.amount < 0 ? `${t('refund')} · ${methodLabel}` : methodLabel} value={payment.amount} />
      <Text variant="caption" color="textMuted">
        {getAuthorName(payment.createdBy)} · {formatDateTime(payment.paidAt)}
      </Text>
    </View>
  );
}
