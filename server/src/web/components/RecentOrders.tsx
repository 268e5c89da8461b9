/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { Icon } from './Icon';

type RecentOrdersProps = { storeId: string };

/** The script copies this link for each current order that the browser remembers. */
export function RecentOrders({ storeId }: RecentOrdersProps): ReactNode {
  const { text, today } = usePage();
  return (
    <template id="recent-order-template" data-store-id={storeId} data-today={today}>
      <a className="flex min-h-12 items-center gap-2 rounded-xl border border-primary/30 bg-card px-3 text-label active:bg-primary-tint [a+&]:!mt-2">
        <span className="font-bold text-primary-dark">{text.confirmation.recentOrder}</span>
        <span data-slot="label" className="flex-1" />
        <Icon name="chevron" size={16} />
      </a>
    </template>
  );
}
