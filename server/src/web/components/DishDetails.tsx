/** @jsxRuntime automatic */
import { formatAllergens } from '@chanjang/core';
import type { ReactNode } from 'react';
import type { DishItems } from '../groupDishes';
import { usePage } from '../pageContext';

type DishDetailsProps = { items: DishItems };

/** Korean labelling rules put the origin next to the price, in the same size. */
export function DishDetails({ items }: DishDetailsProps): ReactNode {
  const { locale, text } = usePage();
  const { origin, allergens = [] } = items[0].dish ?? {};
  const descriptions = new Set(items.flatMap((item) => item.description ?? []));
  if (!origin && descriptions.size === 0 && allergens.length === 0) return null;
  return (
    <div className="mt-1 space-y-1 text-text-muted">
      {origin && <p className="text-price">{text.menu.getOrigin(origin)}</p>}
      {descriptions.size > 0 && <p className="text-label text-placeholder">{[...descriptions].join(' / ')}</p>}
      {allergens.length > 0 && (
        <p className="w-fit rounded-md bg-background px-1.5 py-0.5 text-caption">
          {text.menu.getAllergens(formatAllergens(allergens, locale))}
        </p>
      )}
    </div>
  );
}
