/** @jsxRuntime automatic */
import {
  calculateDiscountPercent,
  findItemBundle,
  formatBundle,
  formatWon,
  getUnitPrice,
  type Bundle,
  type LinkItem,
} from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

const LOW_STOCK_QTY = 5;

type ItemPriceProps = { item: LinkItem; bundles: Bundle[] };

/** The price of an item, followed by its offers and its stock. */
export function ItemPrice({ item, bundles }: ItemPriceProps): ReactNode {
  const { locale, text } = usePage();
  const { price, remainingQty, soldOut } = item;
  const unitPrice = getUnitPrice(item);
  const discountPercent = calculateDiscountPercent(item);
  const bundle = findItemBundle(bundles, item.id);
  return (
    <p className="flex flex-wrap items-center gap-x-1.5 gap-y-0.5 text-price">
      {discountPercent > 0 && <span className="badge bg-primary-dark text-card">{discountPercent}%</span>}
      <span className="font-bold">{formatWon(unitPrice, locale)}</span>
      {unitPrice < price && (
        <s className="text-caption text-text-muted">
          <span className="sr-only">{text.menu.originalPrice} </span>
          {formatWon(price, locale)}
        </s>
      )}
      {soldOut && <span className="badge bg-neutral text-card">{text.menu.soldOut}</span>}
      {!soldOut && remainingQty !== null && (
        <span
          className={remainingQty > LOW_STOCK_QTY ? 'text-caption text-text-muted' : 'badge bg-accent-tint text-accent'}
        >
          {text.menu.getRemainingQty(remainingQty)}
        </span>
      )}
      {!soldOut && bundle && <span className="badge bg-success-tint text-success">{formatBundle(bundle, locale)}</span>}
    </p>
  );
}
