import type { SettlementTotals } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, TitledCard } from '@/components/ui';

type TaxCardProps = { totals: SettlementTotals };

export function TaxCard({ totals }: TaxCardProps): ReactElement {
  const { t } = useTranslation('settlement');

  return (
    <TitledCard title={t('tax.title')} hint={t('tax.hint')}>
      <AmountRow label={t('field.taxableAmount')} value={totals.taxableAmount} />
      <AmountRow label={t('field.taxExemptAmount')} value={totals.taxExemptAmount} />
    </TitledCard>
  );
}
