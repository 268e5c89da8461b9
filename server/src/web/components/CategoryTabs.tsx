/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

type CategoryTabsProps = { sections: { id: string; title: string }[] };

/** The script marks the tab of the section that is in view. */
export function CategoryTabs({ sections }: CategoryTabsProps): ReactNode {
  const { text } = usePage();
  return (
    <nav
      id="category-tabs"
      aria-label={text.menu.categories}
      className="sticky top-0 z-10 flex overflow-x-auto border-b border-border bg-card px-3 [scrollbar-width:none]"
    >
      {sections.map(({ id, title }) => (
        <a href={`#${id}`} key={id} className="group shrink-0 px-1 py-2 focus-visible:-outline-offset-2">
          <span className="block rounded-full bg-background px-3.5 py-2 text-label font-bold text-text-muted group-active:bg-border group-aria-[current=true]:bg-text group-aria-[current=true]:text-card">
            {title}
          </span>
        </a>
      ))}
    </nav>
  );
}
