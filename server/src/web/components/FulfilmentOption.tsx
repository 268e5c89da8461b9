/** @jsxRuntime automatic */
import type { Fulfilment } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { getErrorAttributes, type FormErrors } from './errorAttributes';

type FulfilmentOptionProps = { fulfilment: Fulfilment; hint: string; isSelected: boolean; errors: FormErrors };

const GRID_CELLS: Record<Fulfilment, string> = {
  pickup: 'col-start-1 row-start-1',
  delivery: 'col-start-2 row-start-1',
};

/** The radio button lies over its label instead of inside it, so that sibling selectors can read its state. */
export function FulfilmentOption({ fulfilment, hint, isSelected, errors }: FulfilmentOptionProps): ReactNode {
  const { text } = usePage();
  return (
    <>
      <input
        id={fulfilment}
        type="radio"
        name="fulfilment"
        value={fulfilment}
        defaultChecked={isSelected}
        className={`${GRID_CELLS[fulfilment]} relative ml-2.5 size-5 self-center accent-primary-dark`}
        {...(isSelected && getErrorAttributes('fulfilment', errors))}
      />
      <label
        htmlFor={fulfilment}
        className={`${GRID_CELLS[fulfilment]} cursor-pointer rounded-xl border border-border-strong p-2.5 pl-9 active:bg-background [:checked+&]:border-primary-dark [:checked+&]:bg-primary-tint`}
      >
        <span id={`${fulfilment}-label`} className="block font-bold">
          {text.form.fulfilments[fulfilment]}
        </span>{' '}
        <span className="block text-caption text-text-muted">{hint}</span>
      </label>
    </>
  );
}
