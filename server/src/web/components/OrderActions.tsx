/** @jsxRuntime automatic */
import { buildConfirmationPath, isFinalStatus } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import type { PublicOrder } from '../publicOrder';
import { buildOrderPath } from '../urls';
import { CallButton } from './CallButton';
import { Icon } from './Icon';

type OrderActionsProps = {
  order: PublicOrder;
  storePhone: string | null;
  linkToken: string | null;
  canChange: boolean;
};

export function OrderActions({ order, storePhone, linkToken, canChange }: OrderActionsProps): ReactNode {
  const text = usePage().text.confirmation;
  const path = buildConfirmationPath(order.id);
  const isInProgress = !isFinalStatus(order.status);
  return (
    <div className="panel flex flex-col gap-2">
      {isInProgress && (
        <p className="mb-1 text-label text-text-muted">{canChange ? text.changeHint : text.changeNote}</p>
      )}
      {canChange && (
        <>
          <a href={`${path}/change`} className="button button-secondary">
            {text.change}
          </a>
          {/* Asks before it cancels, also without a script. */}
          <details className="group">
            <summary className="button button-secondary">
              <span className="text-danger group-open:hidden">{text.cancel}</span>
              <span className="hidden group-open:inline">{text.keepOrder}</span>
            </summary>
            <form method="post" action={`${path}/cancel`} className="mt-2 space-y-3 rounded-xl bg-danger-tint p-3">
              <p className="text-center text-label font-bold">{text.cancelQuestion}</p>
              <button type="submit" className="button w-full bg-danger text-card">
                {text.confirmCancellation}
              </button>
            </form>
          </details>
        </>
      )}
      {linkToken && (
        <a href={buildOrderPath({ token: linkToken }, String(order.number))} className="button button-secondary">
          {order.status === 'cancelled' ? text.orderAgain : text.orderMore}
        </a>
      )}
      <CallButton phone={storePhone} />
      <a href={path} className="button min-h-11 text-label text-primary-dark js:hidden">
        <Icon name="refresh" size={16} />
        {text.refresh}
      </a>
    </div>
  );
}
