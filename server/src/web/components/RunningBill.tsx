/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

type RunningBillProps = { hasDelivery: boolean };

/** The script fills in the amounts. */
export function RunningBill({ hasDelivery }: RunningBillProps): ReactNode {
  const { text } = usePage();
  if (!hasDelivery) return null;
  return (
    <div className="hidden js:contents">
      <dl className="card delivery-only grid grid-cols-2 gap-y-1">
        <dt className="text-text-muted">{text.form.subtotal}</dt>
        <dd id="subtotal" className="text-right" />
        <dt className="text-text-muted">{text.form.deliveryFee}</dt>
        <dd id="delivery-fee" className="text-right" />
      </dl>
    </div>
  );
}
