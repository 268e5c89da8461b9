/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import type { LinkAddress } from '../../modules/links/linkService';
import { DeliveryTerms } from '../components/DeliveryTerms';
import { Document } from '../components/Document';
import { MenuSchedule } from '../components/MenuSchedule';
import { OrderForm } from '../components/OrderForm';
import { PageHeader } from '../components/PageHeader';
import { RecentOrders } from '../components/RecentOrders';
import { findPhotoId, summarizeItems } from '../menuView';
import type { OrderFormState } from '../orderForm/rejection';
import { buildOrderPath } from '../urls';

type OrderPageProps = OrderFormState & { address: LinkAddress };

export function OrderPage({ address, ...formState }: OrderPageProps): ReactNode {
  const { menu } = formState;
  const { store, items } = menu;
  // The preview of a store link stays in a pinned post long after this menu has closed.
  const preview = address.menuId
    ? { title: store.name, photoId: store.logoPhotoId ?? findPhotoId(items) }
    : { title: `${store.name} · ${menu.title}`, description: summarizeItems(items), photoId: findPhotoId(items) };

  return (
    <Document store={store} {...preview}>
      <PageHeader store={store}>
        <div className="space-y-1.5">
          <h1 className="text-figure font-extrabold">{menu.title}</h1>
          <MenuSchedule menu={menu} />
          <DeliveryTerms menu={menu} />
        </div>
        <RecentOrders storeId={store.id} />
      </PageHeader>
      <OrderForm action={buildOrderPath(address)} {...formState} />
    </Document>
  );
}
