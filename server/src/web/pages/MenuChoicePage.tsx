/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { Document } from '../components/Document';
import { Icon } from '../components/Icon';
import { MenuSchedule } from '../components/MenuSchedule';
import { PageHeader } from '../components/PageHeader';
import { summarizeItems, type MenuView } from '../menuView';
import { usePage } from '../pageContext';
import { buildOrderPath } from '../urls';

type MenuChoicePageProps = { token: string; storeName: string; menus: MenuView[] };

/** Links use the store's token, not the menus' own, so that replacing it ends all access gained through it. */
export function MenuChoicePage({ token, storeName, menus }: MenuChoicePageProps): ReactNode {
  const { text } = usePage();
  return (
    <Document title={storeName}>
      <PageHeader storeName={storeName}>
        <h1 className="text-figure font-extrabold">{text.menu.choiceTitle}</h1>
      </PageHeader>
      <main className="space-y-3 p-4">
        {menus.map((menu) => (
          <a
            key={menu.id}
            href={buildOrderPath({ token, menuId: menu.id })}
            className="card flex items-center gap-2 active:bg-primary-tint"
          >
            <div className="min-w-0 flex-1 space-y-1.5">
              <h2 className="heading flex flex-wrap items-center gap-x-2">
                {menu.title}
                {menu.kind === 'sale' && <span className="badge bg-primary-dark text-card">{text.menu.sale}</span>}
              </h2>
              <p className="line-clamp-2 text-label text-text-muted">{summarizeItems(menu)}</p>
              <MenuSchedule menu={menu} />
            </div>
            <Icon name="chevron" />
          </a>
        ))}
      </main>
    </Document>
  );
}
