import { listDeductions, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';

import { AmountRow } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';

type DeductionRowsProps = { order: Order };

export function DeductionRows({ order }: DeductionRowsProps): ReactElement[] {
  return listDeductions(order, useLocale()).map(({ label, amount }) => (
    <AmountRow key={label} label={label} value={amount} valueColor="success" />
  ));
}
