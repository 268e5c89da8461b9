/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { FieldError } from './FieldError';
import { ItemRow } from './ItemRow';
import type { FormSectionProps } from './sectionProps';

export function ItemSection({ menu, values, errors }: FormSectionProps): ReactNode {
  const { text } = usePage();
  return (
    <section className="card pt-1">
      <h2 className="sr-only">{text.menu.heading}</h2>
      <FieldError fieldName="lines" errors={errors} />
      <ul className="divide-y divide-border">
        {menu.items.map((item) => (
          <ItemRow key={item.id} item={item} typedQty={values.typedQtys[item.id] ?? ''} errors={errors} />
        ))}
      </ul>
    </section>
  );
}
