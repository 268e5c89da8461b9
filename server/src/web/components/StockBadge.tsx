/** @jsxRuntime automatic */
import type { LinkItem } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

const LOW_STOCK_QTY = 5;

type StockBadgeProps = { item: LinkItem };

export function StockBadge({ item }: StockBadgeProps): ReactNode {
  const { text } = usePage();
  if (item.soldOut) return <span className="badge bg-neutral text-card">{text.menu.soldOut}</span>;
  if (item.remainingQty === null) return null;
  const tone = item.remainingQty <= LOW_STOCK_QTY ? 'bg-accent-tint text-accent' : 'bg-neutral-tint text-neutral';
  return <span className={`badge ${tone}`}>{text.menu.getRemainingQty(item.remainingQty)}</span>;
}
