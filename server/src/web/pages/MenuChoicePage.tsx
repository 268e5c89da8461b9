/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { Document } from '../components/Document';
import { MenuChoice } from '../components/MenuChoice';
import { PageHeader } from '../components/PageHeader';
import type { MenuView } from '../menuView';
import { usePage } from '../pageContext';
import { buildOrderPath } from '../urls';

type MenuChoicePageProps = { token: string; nonce: string; storeName: string; menus: MenuView[] };

/** Links use the store's token, not the menus' own, so that replacing it ends all access gained through it. */
export function MenuChoicePage({ token, nonce, storeName, menus }: MenuChoicePageProps): ReactNode {
  const { text } = usePage();
  return (
    <Document title={storeName}>
      <PageHeader storeName={storeName}>
        <h1 className="text-figure font-extrabold">{text.menu.choiceTitle}</h1>
      </PageHeader>
      <main className="space-y-3 p-4">
        {menus.map((menu) => (
          <MenuChoice key={menu.id} menu={menu} path={buildOrderPath({ token, menuId: menu.id }, nonce)} />
        ))}
      </main>
    </Document>
  );
}
