/** @jsxRuntime automatic */
import { LIMITS, parseTypedQty, type LinkItem } from '@chanjang/core';
import type { ReactNode } from 'react';
import { getQtyFieldName } from '../orderForm/fieldNames';
import { usePage } from '../pageContext';
import { getErrorAttributes } from './errorAttributes';
import type { FormSectionProps } from './sectionProps';

type QtyStepperProps = Omit<FormSectionProps, 'menu'> & { item: LinkItem };

/** A sold-out item has a stepper only while a quantity of it is in the basket. */
export function QtyStepper({ item, values, errors }: QtyStepperProps): ReactNode {
  const { text } = usePage();
  const fieldName = getQtyFieldName(item.id);
  const typedQty = values.typedQtys[item.id] ?? '';
  if (item.soldOut && parseTypedQty(typedQty) === 0) return null;

  const maxQty = item.soldOut ? 0 : Math.min(item.remainingQty ?? Infinity, LIMITS.linkLineQty);
  return (
    <div className="stepper">
      <button type="button" data-step="-1" aria-label={text.menu.getDecreaseLabel(item.name)} />
      <input
        id={fieldName}
        name={fieldName}
        defaultValue={typedQty}
        inputMode="numeric"
        data-max-qty={maxQty}
        placeholder="0"
        aria-label={text.menu.getQtyLabel(item.name)}
        {...getErrorAttributes(fieldName, errors)}
      />
      <button type="button" data-step="1" aria-label={text.menu.getIncreaseLabel(item.name)} />
    </div>
  );
}
