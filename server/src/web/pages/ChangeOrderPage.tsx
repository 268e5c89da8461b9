/** @jsxRuntime automatic */
import { buildConfirmationPath } from '@chanjang/core';
import type { ReactNode } from 'react';
import { DeliveryTerms } from '../components/DeliveryTerms';
import { Document } from '../components/Document';
import { MenuSchedule } from '../components/MenuSchedule';
import { OrderForm } from '../components/OrderForm';
import { PageHeader } from '../components/PageHeader';
import type { OrderFormState } from '../orderForm/rejection';
import { usePage } from '../pageContext';

type ChangeOrderPageProps = OrderFormState & { order: { id: string; number: number } };

export function ChangeOrderPage({ order, ...formState }: ChangeOrderPageProps): ReactNode {
  const { text } = usePage();
  const { menu } = formState;
  const title = text.change.getTitle(order.number);
  const confirmationPath = buildConfirmationPath(order.id);
  return (
    <Document store={menu.store} title={`${menu.store.name} · ${title}`}>
      <PageHeader store={menu.store}>
        <div className="space-y-1.5">
          <h1 className="text-figure font-extrabold">{title}</h1>
          <MenuSchedule menu={menu} />
          <DeliveryTerms menu={menu} />
        </div>
        <a href={confirmationPath} className="button button-secondary min-h-11 text-label">
          {text.change.discard}
        </a>
      </PageHeader>
      <OrderForm action={`${confirmationPath}/change`} {...formState} />
    </Document>
  );
}
