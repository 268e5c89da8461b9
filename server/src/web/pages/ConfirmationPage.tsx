/** @jsxRuntime automatic */
import { buildConfirmationPath, formatBusinessDate, formatTimeOfDay, isFinalStatus, type Store } from '@chanjang/core';
import type { ReactNode } from 'react';
import { CallButton } from '../components/CallButton';
import { Document } from '../components/Document';
import { Icon } from '../components/Icon';
import { OrderActions } from '../components/OrderActions';
import { OrderBill } from '../components/OrderBill';
import { OrderProgress } from '../components/OrderProgress';
import { PageHeader } from '../components/PageHeader';
import { PaymentSection } from '../components/PaymentSection';
import { usePage } from '../pageContext';
import type { PublicOrder } from '../publicOrder';
import type { RememberedOrder } from '../rememberedOrder';

type ConfirmationPageProps = {
  store: Store;
  order: PublicOrder;
  /** The customer's own token, or null once it has closed or been replaced. The page never reveals the replacement. */
  linkToken: string | null;
  canChange: boolean;
  errorMessage: string | undefined;
};

export function ConfirmationPage({
  store,
  order,
  linkToken,
  canChange,
  errorMessage,
}: ConfirmationPageProps): ReactNode {
  const { locale, text } = usePage();
  const path = buildConfirmationPath(order.id);
  const date = formatBusinessDate(order.businessDate, locale);
  const time = order.requestedTime && formatTimeOfDay(order.requestedTime, locale);
  const { titles, changedTitle } = text.confirmation;
  const title = order.status === 'new' && order.isChanged ? changedTitle : titles[order.status];
  const isSettled = isFinalStatus(order.status) && order.amountOutstanding === 0 && order.refundDue === 0;
  const rememberedOrder: RememberedOrder = {
    storeId: store.id,
    path,
    label: `#${order.number} · ${date}`,
    businessDate: order.businessDate,
    itemNames: order.lines.map((line) => line.nameSnapshot),
    isCancelled: order.status === 'cancelled',
  };

  return (
    <Document store={store} title={`${store.name} · ${text.confirmation.itemsHeading}`}>
      <PageHeader store={store}>
        {errorMessage && (
          <p role="alert" className="icon-line rounded-xl bg-danger-tint p-3 font-bold text-danger">
            <Icon name="alert" />
            {errorMessage}
          </p>
        )}
        {errorMessage && <CallButton phone={store.phone} />}
      </PageHeader>
      <main
        id="confirmation"
        data-order={JSON.stringify(rememberedOrder)}
        data-refresh-path={isSettled ? undefined : path}
        className="flex-1 space-y-2"
      >
        <div className="panel space-y-4 pt-1">
          <div className="space-y-1">
            <h1 className="text-balance text-figure font-extrabold">{title}</h1>
            <p className="flex flex-wrap items-baseline gap-x-2 text-label text-text-muted">
              <span className="text-title font-extrabold text-primary-dark">
                <span className="sr-only">{text.confirmation.orderNumber} </span>#{order.number}
              </span>
              {[date, time, text.form.fulfilments[order.fulfilment]].filter(Boolean).join(' · ')}
            </p>
          </div>
          <PaymentSection order={order} bankAccount={store.bankAccount} />
          <OrderProgress status={order.status} />
        </div>
        <OrderBill order={order} />
        <OrderActions order={order} storePhone={store.phone} linkToken={linkToken} canChange={canChange} />
      </main>
    </Document>
  );
}
