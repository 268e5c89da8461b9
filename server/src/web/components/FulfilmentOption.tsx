/** @jsxRuntime automatic */
import type { Fulfilment } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { getErrorAttributes, type FormErrors } from './errorAttributes';

type FulfilmentOptionProps = { fulfilment: Fulfilment; hint: string; isSelected: boolean; errors: FormErrors };

export function FulfilmentOption({ fulfilment, hint, isSelected, errors }: FulfilmentOptionProps): ReactNode {
  const { text } = usePage();
  return (
    <label className="flex flex-1 cursor-pointer items-center gap-2 rounded-xl border border-border-strong p-2.5 active:opacity-75 has-[:checked]:border-primary-dark has-[:checked]:bg-primary-tint">
      <input
        type="radio"
        name="fulfilment"
        value={fulfilment}
        defaultChecked={isSelected}
        className="size-5 shrink-0 accent-primary-dark"
        {...(isSelected && getErrorAttributes('fulfilment', errors))}
      />
      <span>
        <span id={`${fulfilment}-label`} className="block font-bold">
          {text.form.fulfilments[fulfilment]}
        </span>{' '}
        <span className="block text-caption text-text-muted">{hint}</span>
      </span>
    </label>
  );
}
