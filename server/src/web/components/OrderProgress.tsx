/** @jsxRuntime automatic */
import type { OrderStatus } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

const STEPS = ['new', 'confirmed', 'ready', 'completed'] as const;

type OrderProgressProps = { status: OrderStatus };

export function OrderProgress({ status }: OrderProgressProps): ReactNode {
  const { text } = usePage();
  if (status === 'cancelled') return null;
  return (
    <ol aria-label={text.confirmation.progress} className="flex w-full gap-1 text-caption">
      {STEPS.map((step, index) => (
        <li
          key={step}
          aria-current={step === status ? 'step' : undefined}
          className="flex-1 whitespace-nowrap text-text-muted aria-[current]:font-bold aria-[current]:text-primary-dark"
        >
          <div className={`mb-1.5 h-1.5 rounded-full ${index <= STEPS.indexOf(status) ? 'bg-primary' : 'bg-border'}`} />
          {text.confirmation.steps[step]}
        </li>
      ))}
    </ol>
  );
}
