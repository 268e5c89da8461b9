/** @jsxRuntime automatic */
import { findItemBundle, formatBundleOffer } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { FieldError } from './FieldError';
import { ItemRow } from './ItemRow';
import type { FormSectionProps } from './sectionProps';

export function ItemSection({ menu, values, errors }: FormSectionProps): ReactNode {
  const { locale, text } = usePage();
  return (
    <section className="card pt-1">
      <h2 className="sr-only">{text.menu.heading}</h2>
      {menu.bundles.map((bundle, index) => (
        <p key={index} className="mt-3 rounded-xl bg-success-tint p-3 text-label font-bold text-success">
          {formatBundleOffer(bundle, menu.items, locale)}
        </p>
      ))}
      <FieldError fieldName="lines" errors={errors} />
      <ul className="divide-y divide-border">
        {menu.items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            bundle={findItemBundle(menu.bundles, item.id)}
            typedQty={values.typedQtys[item.id] ?? ''}
            errors={errors}
          />
        ))}
      </ul>
    </section>
  );
}
