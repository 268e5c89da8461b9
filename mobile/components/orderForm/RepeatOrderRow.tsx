import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/components/ui';
import { formatLines, matchLinesByName } from '@/lib/orderForm/lastOrder';
import { toQuantities } from '@/lib/orderForm/orderInput';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import { useLastOrder } from '@/lib/orderForm/useLastOrder';
import type { ChangeInput } from '@/lib/orderForm/useOrderForm';

type RepeatOrderRowProps = { customerId: string; form: ResolvedOrderForm; onChange: ChangeInput };

/** "Same as last time". Items that are already in the order keep their quantities. */
export function RepeatOrderRow({ customerId, form, onChange }: RepeatOrderRowProps): ReactElement | null {
  const { t } = useTranslation('orderForm');
  const lastOrder = useLastOrder(customerId);
  if (!lastOrder) return null;

  const { matchedLines, missingNames } = matchLinesByName(lastOrder.lines, form.menu.items);
  const missingText = missingNames.length > 0 && t('lastOrder.missing', { names: missingNames.join(', ') });
  return (
    <Card isPadded={false}>
      <ListRow
        icon={RotateCcw}
        label={t('lastOrder.repeat')}
        hint={[formatLines(matchedLines), missingText].filter(Boolean).join('\n')}
        hasChevron={false}
        disabled={matchedLines.length === 0}
        onPress={() => onChange({ quantities: { ...toQuantities(matchedLines), ...toQuantities(form.preview.lines) } })}
      />
    </Card>
  );
}
