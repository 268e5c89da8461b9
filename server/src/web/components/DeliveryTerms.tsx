/** @jsxRuntime automatic */
import { formatWon } from '@chanjang/core';
import type { ReactNode } from 'react';
import type { MenuView } from '../menuView';
import { usePage } from '../pageContext';
import { Icon } from './Icon';

type DeliveryTermsProps = { menu: MenuView };

/** Stands above the menu, because a cost that is added to an order must appear with the first price. */
export function DeliveryTerms({ menu }: DeliveryTermsProps): ReactNode {
  const { locale, text } = usePage();
  const { isDeliveryEnabled, defaultDeliveryFee, minDeliverySubtotal, freeDeliveryThreshold, deliveryRegions } = menu;
  const hasFee = defaultDeliveryFee > 0;
  const terms = [
    hasFee ? text.form.getDeliveryFee(formatWon(defaultDeliveryFee, locale)) : text.form.freeDelivery,
    hasFee && freeDeliveryThreshold !== null && text.form.getFreeThreshold(formatWon(freeDeliveryThreshold, locale)),
  ];
  return (
    <div className="icon-line text-text-muted">
      <Icon name={isDeliveryEnabled ? 'truck' : 'bag'} />
      <div>
        <p>{isDeliveryEnabled ? terms.filter(Boolean).join(' · ') : text.form.pickupOnly}</p>
        {isDeliveryEnabled && minDeliverySubtotal > 0 && (
          <p>{text.form.getMinimum(formatWon(minDeliverySubtotal, locale))}</p>
        )}
        {isDeliveryEnabled && deliveryRegions.length > 0 && (
          <p className="line-clamp-2">{text.form.getRegions(deliveryRegions.join(', '))}</p>
        )}
      </div>
    </div>
  );
}
