import { FULFILMENTS, type Fulfilment, type Settlement } from '@chanjang/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Button, Card, Divider, SegmentedControl } from '@/components/ui';

type BreakdownCardProps = { settlement: Settlement };

export function BreakdownCard({ settlement }: BreakdownCardProps): ReactElement {
  const { t } = useTranslation(['settlement', 'common']);
  const [scope, setScope] = useState<Fulfilment | 'overall'>('overall');
  const totals = settlement[scope];
  const hasOutstanding = totals.amountOutstanding > 0;

  return (
    <Card className="gap-2.5">
      <SegmentedControl
        label={t('scope')}
        value={scope}
        onChange={setScope}
        options={[
          { value: 'overall', label: t('overall') },
          ...FULFILMENTS.map((value) => ({ value, label: t(`common:fulfilment.${value}`) })),
        ]}
      />
      <AmountRow label={t('field.subtotal')} value={totals.subtotal} />
      <AmountRow label={t('field.deliveryFee')} value={totals.deliveryFee} />
      {totals.discount > 0 && <AmountRow label={t('field.discount')} value={-totals.discount} />}
      {totals.correctionAmount > 0 && (
        <AmountRow label={t('field.correctionAmount')} value={-totals.correctionAmount} />
      )}
      <AmountRow label={t('field.prepaidApplied')} value={-totals.prepaidApplied} />
      <Divider />
      <AmountRow variant="strong" label={t('field.amountDue')} value={totals.amountDue} />
      <AmountRow label={t('field.amountCollected')} value={totals.amountCollected} valueColor="success" />
      <AmountRow
        label={t('field.amountOutstanding')}
        value={totals.amountOutstanding}
        valueColor={hasOutstanding ? 'warning' : 'text'}
      />
      {scope === 'overall' && settlement.refundDue > 0 && (
        <AmountRow label={t('field.refundDue')} value={settlement.refundDue} valueColor="danger" />
      )}
      {hasOutstanding && (
        <Button label={t('seeUnpaid')} variant="secondary" size="small" onPress={() => router.navigate('/unpaid')} />
      )}
    </Card>
  );
}
