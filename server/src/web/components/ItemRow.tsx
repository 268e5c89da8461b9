/** @jsxRuntime automatic */
import { calculateDiscountPercent, formatBundle, parseTypedQty, type Bundle, type LinkItem } from '@chanjang/core';
import type { ReactNode } from 'react';
import { getQtyFieldName } from '../orderForm/fieldNames';
import { usePage } from '../pageContext';
import type { FormErrors } from './errorAttributes';
import { FieldError } from './FieldError';
import { ItemPrice } from './ItemPrice';
import { QtyStepper } from './QtyStepper';
import { StockBadge } from './StockBadge';

type ItemRowProps = { item: LinkItem; bundle?: Bundle; typedQty: string; errors: FormErrors };

export function ItemRow({ item, bundle, typedQty, errors }: ItemRowProps): ReactNode {
  const { locale } = usePage();
  const hasStepper = !item.soldOut || parseTypedQty(typedQty) !== 0;
  const discountPercent = calculateDiscountPercent(item);
  return (
    <li className={`py-3 last:pb-0 ${item.soldOut ? 'text-placeholder' : ''}`}>
      <div className="flex items-center gap-2">
        <div className="min-w-0 flex-1">
          <h3 className="font-bold">
            {item.name}
            {discountPercent > 0 && <span className="text-primary-dark"> {discountPercent}%</span>}
          </h3>
          <p className="mt-0.5 flex flex-wrap items-center gap-x-1.5">
            <ItemPrice item={item} />
            {bundle && !item.soldOut && (
              <span className="badge bg-success-tint text-success">{formatBundle(bundle, locale)}</span>
            )}
            <StockBadge item={item} />
          </p>
        </div>
        {hasStepper && <QtyStepper item={item} typedQty={typedQty} errors={errors} />}
      </div>
      {item.description && <p className="mt-1 text-label text-text-muted">{item.description}</p>}
      <FieldError fieldName={getQtyFieldName(item.id)} errors={errors} />
    </li>
  );
}
