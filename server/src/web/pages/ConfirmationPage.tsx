/** @jsxRuntime automatic */
import { formatBusinessDate, isFinalStatus, type Store } from '@chanjang/core';
import type { ReactNode } from 'react';
import { CallButton } from '../components/CallButton';
import { Document } from '../components/Document';
import { Icon } from '../components/Icon';
import { OrderBill } from '../components/OrderBill';
import { OrderProgress } from '../components/OrderProgress';
import { PageHeader } from '../components/PageHeader';
import { PaymentSection } from '../components/PaymentSection';
import { usePage } from '../pageContext';
import type { PublicOrder } from '../publicOrder';
import { buildConfirmationPath, buildOrderPath } from '../urls';

type ConfirmationPageProps = { store: Store; order: PublicOrder; token: string | undefined };

export function ConfirmationPage({ store, order, token }: ConfirmationPageProps): ReactNode {
  const { locale, text } = usePage();
  const isCancelled = order.status === 'cancelled';
  const isInProgress = !isFinalStatus(order.status);
  return (
    <Document title={`${store.name} · ${text.confirmation.itemsHeading}`}>
      <PageHeader storeName={store.name} />
      <main className="space-y-3 p-4">
        <section className="card flex flex-col items-center gap-3 pt-6 text-center">
          <div
            className={`rounded-full p-3 ${isCancelled ? 'bg-danger-tint text-danger' : 'bg-success-tint text-success'}`}
          >
            <Icon name={isCancelled ? 'closed' : 'check'} size={28} />
          </div>
          <h1 className="text-balance text-title font-extrabold">{text.confirmation.titles[order.status]}</h1>
          <div>
            <p className="text-label text-text-muted">{text.confirmation.orderNumber}</p>
            <p className="text-display font-extrabold">#{order.number}</p>
            <p className="text-text-muted">
              {formatBusinessDate(order.businessDate, locale)} · {text.form.fulfilments[order.fulfilment]}
            </p>
          </div>
          <OrderProgress status={order.status} />
          {isInProgress && (
            <a
              href={buildConfirmationPath(order.id, token)}
              className="button -my-2 min-h-11 gap-1.5 text-label text-primary-dark"
            >
              <Icon name="refresh" size={16} />
              {text.confirmation.refresh}
            </a>
          )}
        </section>
        <OrderBill order={order} />
        {!isCancelled && <PaymentSection bankAccount={store.bankAccount} />}
        {isInProgress && <p className="px-1 text-center text-label text-text-muted">{text.confirmation.changeNote}</p>}
        <CallButton phone={store.phone} />
        {token && (
          <a href={buildOrderPath({ token }, String(order.number))} className="button button-secondary">
            {text.confirmation.orderMore}
          </a>
        )}
      </main>
    </Document>
  );
}
