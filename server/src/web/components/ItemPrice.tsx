/** @jsxRuntime automatic */
import { formatWon, getUnitPrice, type LinkItem } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

type ItemPriceProps = { item: LinkItem };

export function ItemPrice({ item }: ItemPriceProps): ReactNode {
  const { locale, text } = usePage();
  const unitPrice = getUnitPrice(item);
  return (
    <>
      <span>{formatWon(unitPrice, locale)}</span>
      {unitPrice < item.price && (
        <s className="text-caption text-text-muted">
          <span className="sr-only">{text.menu.originalPrice} </span>
          {formatWon(item.price, locale)}
        </s>
      )}
    </>
  );
}
