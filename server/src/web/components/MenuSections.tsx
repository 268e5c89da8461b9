/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { groupDishes } from '../groupDishes';
import { usePage } from '../pageContext';
import { CategoryTabs } from './CategoryTabs';
import { DishRow } from './DishRow';
import type { FormSectionProps } from './sectionProps';

export function MenuSections(props: FormSectionProps): ReactNode {
  const { text } = usePage();
  const groups = groupDishes(props.menu);
  const hasTabs = groups.length > 1;
  const sections = groups.map(({ category, entries }, index) => ({
    id: `category-${index + 1}`,
    title: category ?? (hasTabs ? text.menu.otherCategory : text.menu.heading),
    dishes: entries,
  }));

  return (
    <div>
      {hasTabs && <CategoryTabs sections={sections} />}
      <div className="space-y-2">
        {sections.map(({ id, title, dishes }) => (
          <section key={id} id={id} className="panel pb-0">
            <h2 className="panel-title">{title}</h2>
            <ul className="divide-y divide-border">
              {dishes.map((items) => (
                <DishRow key={items[0].id} items={items} {...props} />
              ))}
            </ul>
          </section>
        ))}
      </div>
    </div>
  );
}
