/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { isDishSoldOut, type DishItems } from '../groupDishes';
import { getQtyFieldName } from '../orderForm/fieldNames';
import { usePage } from '../pageContext';
import { DishDetails } from './DishDetails';
import { DishPhoto } from './DishPhoto';
import { FieldError } from './FieldError';
import { ItemPrice } from './ItemPrice';
import { QtyStepper } from './QtyStepper';
import type { FormSectionProps } from './sectionProps';

type DishRowProps = FormSectionProps & { items: DishItems };

/** A dish with one item has its stepper on the photo. A dish with sizes has a line for each. */
export function DishRow({ items, menu, values, errors }: DishRowProps): ReactNode {
  const { text } = usePage();
  const [firstItem] = items;
  const hasSizes = items.length > 1;
  const name = hasSizes && firstItem.dish ? firstItem.dish.name : firstItem.name;
  const photoId = firstItem.dish?.photoId;
  const isSoldOut = isDishSoldOut(items);

  return (
    <li className={isSoldOut ? 'py-4 text-placeholder' : 'py-4'}>
      <div className="flex items-start gap-2">
        <div className="min-w-0 flex-1">
          <h3 className="heading">{name}</h3>
          {!hasSizes && <ItemPrice item={firstItem} bundles={menu.bundles} />}
          {photoId && <DishDetails items={items} />}
        </div>
        <div className="flex flex-col items-end -space-y-6">
          {photoId && <DishPhoto photoId={photoId} name={name} isSoldOut={isSoldOut} />}
          {!hasSizes && <QtyStepper item={firstItem} values={values} errors={errors} />}
        </div>
      </div>
      {!photoId && <DishDetails items={items} />}
      {hasSizes ? (
        <ul className="mt-3 divide-y divide-border rounded-xl bg-background px-3">
          {items.map((item) => (
            <li key={item.id} className="py-1">
              <div className="flex min-h-11 items-center gap-2">
                <div className={`flex flex-1 flex-wrap items-center gap-x-2 ${item.soldOut ? 'text-text-muted' : ''}`}>
                  <h4 className="min-w-7 text-price">
                    {item.sizeLabel ?? (item.name === name ? text.menu.regularSize : item.name)}
                  </h4>
                  <ItemPrice item={item} bundles={menu.bundles} />
                </div>
                <QtyStepper item={item} values={values} errors={errors} />
              </div>
              <FieldError fieldName={getQtyFieldName(item.id)} errors={errors} />
            </li>
          ))}
        </ul>
      ) : (
        <FieldError fieldName={getQtyFieldName(firstItem.id)} errors={errors} />
      )}
    </li>
  );
}
