import { type Customer, formatOrderLines } from '@chanjang/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionLink } from '@/components/ui';
import { getDeliveryInput, matchLinesByName, omitFreeUnits } from '@/lib/orderForm/lastOrder';
import { toQuantities } from '@/lib/orderForm/orderInput';
import type { ResolvedOrderForm } from '@/lib/orderForm/resolveOrderForm';
import { useLastOrder } from '@/lib/orderForm/useLastOrder';
import type { ChangeInput } from '@/lib/orderForm/useOrderForm';
import { useIsOnline } from '@/lib/sync/hooks';
import { joinDetails } from '@/lib/text/joinDetails';
import { showToast } from '@/lib/toast/showToast';

type RepeatOrderLinkProps = { customer: Customer; form: ResolvedOrderForm; onChange: ChangeInput };

/** "Same as last time". Items that are already in the order keep their quantities. */
export function RepeatOrderLink({ customer, form, onChange }: RepeatOrderLinkProps): ReactElement | null {
  const { t } = useTranslation('orderForm');
  const isOnline = useIsOnline();
  const lastOrder = useLastOrder(customer);
  if (!lastOrder && isOnline) return null;

  function repeatLastOrder(): void {
    if (!lastOrder) return showToast(t('lastOrder.offline'), { tone: 'info' });
    const { matchedLines, missingNames } = matchLinesByName(omitFreeUnits(lastOrder.lines), form.menu.items);
    const deliveryInput = getDeliveryInput(lastOrder);
    onChange({ ...deliveryInput, quantities: { ...toQuantities(matchedLines), ...toQuantities(form.preview.lines) } });

    const summary = t('lastOrder.summary', {
      lines: joinDetails([formatOrderLines(lastOrder.lines), deliveryInput.address]),
    });
    if (missingNames.length === 0) showToast(summary);
    else showToast(t('lastOrder.missing', { names: missingNames.join(', ') }), { tone: 'warning', detail: summary });
  }

  return (
    <ActionLink
      action={{ label: t('lastOrder.repeat'), icon: RotateCcw, onPress: repeatLastOrder }}
      className="max-w-[45%]"
    />
  );
}
