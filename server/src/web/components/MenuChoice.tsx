/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { summarizeItems, type MenuView } from '../menuView';
import { usePage } from '../pageContext';
import { Icon } from './Icon';
import { MenuSchedule } from './MenuSchedule';

type MenuChoiceProps = { menu: MenuView; path: string };

export function MenuChoice({ menu, path }: MenuChoiceProps): ReactNode {
  const { text } = usePage();
  const availableItems = menu.items.filter((item) => !item.soldOut);

  if (availableItems.length === 0) {
    return (
      <h2 className="card heading flex flex-wrap items-center gap-x-2 text-text-muted">
        {menu.title}
        <span className="badge bg-neutral text-card">{text.menu.soldOut}</span>
      </h2>
    );
  }
  return (
    <a href={path} className="card flex items-center gap-2 active:bg-primary-tint">
      <div className="min-w-0 flex-1 space-y-1.5">
        <h2 className="heading flex flex-wrap items-center gap-x-2">
          {menu.title}
          {menu.kind === 'sale' && <span className="badge bg-primary-dark text-card">{text.menu.sale}</span>}
        </h2>
        <p className="line-clamp-2 text-label text-text-muted">{summarizeItems(availableItems)}</p>
        <MenuSchedule menu={menu} />
      </div>
      <Icon name="chevron" />
    </a>
  );
}
