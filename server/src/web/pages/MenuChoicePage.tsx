/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import type { PublicStore } from '../../modules/links/queries';
import { Document } from '../components/Document';
import { MenuChoice } from '../components/MenuChoice';
import { PageHeader } from '../components/PageHeader';
import { RecentOrders } from '../components/RecentOrders';
import { findPhotoId, type MenuView } from '../menuView';
import { usePage } from '../pageContext';
import { buildOrderPath } from '../urls';

type MenuChoicePageProps = { token: string; nonce: string; store: PublicStore; menus: MenuView[] };

/** Links use the store's token, not the menus' own, so that replacing it ends all access gained through it. */
export function MenuChoicePage({ token, nonce, store, menus }: MenuChoicePageProps): ReactNode {
  const { text } = usePage();
  const photoId = store.logoPhotoId ?? findPhotoId(menus.flatMap((menu) => menu.items));
  return (
    <Document store={store} title={store.name} photoId={photoId}>
      <PageHeader store={store}>
        <h1 className="text-figure font-extrabold">{text.menu.choiceTitle}</h1>
        <RecentOrders storeId={store.id} />
      </PageHeader>
      <main className="flex-1 space-y-3 p-4">
        {menus.map((menu) => (
          <MenuChoice key={menu.id} menu={menu} path={buildOrderPath({ token, menuId: menu.id }, nonce)} />
        ))}
      </main>
    </Document>
  );
}
