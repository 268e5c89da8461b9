import { formatOrderNumber, type Conflict } from '@chanjang/core';
import Coins from 'lucide-react-native/icons/coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/i18n/useFormatters';
import { joinDetails } from '@/lib/text/joinDetails';

import type { ChangeDescription } from './describeMutation';

export function useDescribeConflict(): (conflict: Conflict) => ChangeDescription {
  const { t } = useTranslation('sync');
  const { formatWon } = useFormatters();

  return (conflict) => {
    const number = formatOrderNumber(conflict.order);
    // A slip that was printed offline shows only the temporary number.
    const subject = joinDetails([conflict.customerName, conflict.order.temporaryNumber]);
    if (conflict.kind === 'stock') {
      const detail = `${subject}\n${t('conflict.stockDetail')}`.trim();
      return { icon: TriangleAlert, title: t('conflict.stock', { number }), detail };
    }

    const { kind, expectedAmount, actualAmount } = conflict;
    const direction = actualAmount > expectedAmount ? 'higher' : 'lower';
    return {
      icon: Coins,
      title: t(`conflict.${kind}.${direction}`, { number, amount: formatWon(Math.abs(actualAmount - expectedAmount)) }),
      detail: `${subject}\n${formatWon(expectedAmount)} → ${formatWon(actualAmount)}`.trim(),
    };
  };
}
