import { sumMoneyByMethod, type Settlement } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountRow, Divider, Text, TitledCard } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';

type MoneyReceivedCardProps = Pick<Settlement, 'moneyReceived'>;

export function MoneyReceivedCard({ moneyReceived }: MoneyReceivedCardProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const { formatWon } = useFormatters();
  const rows = sumMoneyByMethod(moneyReceived);
  const totalAmount = rows.reduce((sum, row) => sum + row.paymentAmount + row.topUpAmount, 0);

  return (
    <TitledCard title={t('money.title')} hint={t('money.hint')}>
      {rows.map(({ method, paymentAmount, topUpAmount }) => (
        <View key={method}>
          <AmountRow label={t(`common:paymentMethod.${method}`)} value={paymentAmount + topUpAmount} />
          {topUpAmount !== 0 && (
            <Text variant="caption" color="textMuted" className="text-right">
              {t(topUpAmount > 0 ? 'money.topUpShare' : 'money.withdrawalShare', {
                amount: formatWon(Math.abs(topUpAmount)),
              })}
            </Text>
          )}
        </View>
      ))}
      <Divider />
      <AmountRow variant="strong" label={t('money.total')} value={totalAmount} />
    </TitledCard>
  );
}
