import { formatCashReceiptNumber, formatItemQty, toDishKey } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow, Divider, TitledCard } from '@/components/ui';
import { useFormatters } from '@/lib/i18n/useFormatters';
import { useStandingOrderText } from '@/lib/standingOrder/useStandingOrderText';

import { StandingLineText } from './StandingLineText';
import type { StandingOrderScreenProps } from './StandingOrderRoute';
import { StandingStatusBadge } from './StandingStatusBadge';

export function StandingOrderCard({ standingOrder, customer }: StandingOrderScreenProps): ReactElement {
  const { t } = useTranslation(['standingOrders', 'orderDetail']);
  const { formatBusinessDate, formatWon } = useFormatters();
  const { formatDishName, formatSchedule } = useStandingOrderText();
  const { lines, startsOn, endsOn, skipsHolidays, fulfilment, address, deliveryFee, cashReceiptNumber, memo } =
    standingOrder;

  return (
    <TitledCard title={formatSchedule(standingOrder)} trailing={<StandingStatusBadge standingOrder={standingOrder} />}>
      {lines.map((line) => (
        <View key={toDishKey(line)}>
          <StandingLineText title={formatItemQty(formatDishName(line), line.qty)} line={line} />
        </View>
      ))}
      <Divider />
      <View className="gap-1.5">
        <DetailRow label={t('field.startsOn')} value={formatBusinessDate(startsOn)} />
        <DetailRow label={t('field.endsOn')} value={endsOn && formatBusinessDate(endsOn)} />
        <DetailRow label={t('holidays.label')} value={t(skipsHolidays ? 'holidays.skipped' : 'holidays.included')} />
        {fulfilment === 'delivery' && (
          <>
            <DetailRow label={t('field.address')} value={address ?? customer.address} />
            <DetailRow
              label={t('field.deliveryFee')}
              value={deliveryFee === null ? t('storeFee') : formatWon(deliveryFee)}
            />
          </>
        )}
        <DetailRow
          label={t('orderDetail:field.cashReceiptNumber')}
          value={cashReceiptNumber && formatCashReceiptNumber(cashReceiptNumber)}
        />
        <DetailRow label={t('field.memo')} value={memo} />
      </View>
    </TitledCard>
  );
}
