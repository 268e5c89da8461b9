/** @jsxRuntime automatic */
import { LIMITS, type LinkItem } from '@chanjang/core';
import type { ReactNode } from 'react';
import { getQtyFieldName } from '../orderForm/fieldNames';
import { usePage } from '../pageContext';
import { getErrorAttributes, type FormErrors } from './errorAttributes';
import { Icon } from './Icon';

const BUTTON_CLASSES =
  'hidden size-11 touch-manipulation items-center justify-center rounded-xl text-primary-dark active:bg-primary-tint aria-disabled:text-border-strong js:flex';

type QtyStepperProps = { item: LinkItem; typedQty: string; errors: FormErrors };

export function QtyStepper({ item, typedQty, errors }: QtyStepperProps): ReactNode {
  const { text } = usePage();
  const fieldName = getQtyFieldName(item.id);
  const maxQty = item.soldOut ? 0 : Math.min(item.remainingQty ?? Infinity, LIMITS.linkLineQty);
  return (
    <div
      data-max-qty={maxQty}
      className="flex shrink-0 rounded-xl border border-border-strong bg-card data-[selected]:border-primary-dark data-[selected]:bg-primary-tint"
    >
      <button
        type="button"
        data-step="-1"
        aria-label={text.menu.getDecreaseLabel(item.name)}
        className={BUTTON_CLASSES}
      >
        <Icon name="minus" />
      </button>
      <input
        name={fieldName}
        defaultValue={typedQty}
        inputMode="numeric"
        placeholder="0"
        aria-label={text.menu.getQtyLabel(item.name)}
        className="h-11 w-16 rounded-xl bg-[inherit] text-center font-bold placeholder:font-normal placeholder:text-placeholder focus-visible:-outline-offset-2 js:w-9"
        {...getErrorAttributes(fieldName, errors)}
      />
      <button type="button" data-step="1" aria-label={text.menu.getIncreaseLabel(item.name)} className={BUTTON_CLASSES}>
        <Icon name="plus" />
      </button>
    </div>
  );
}
