/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

/** The script copies this row for each item of the basket and above the menu, and prefixes its labels. */
export function LineTemplate(): ReactNode {
  const { text } = usePage();
  return (
    <template id="line-template">
      <li className="flex items-center gap-2 py-2">
        <div className="min-w-0 flex-1 [[data-removed]>&]:text-text-muted [[data-removed]>&]:line-through">
          <p data-slot="name" className="font-bold" />
          <p data-slot="amount" className="text-label text-text-muted" />
        </div>
        <div data-slot="stepper" className="stepper">
          <button type="button" data-step="-1" aria-label={text.basket.decrease} />
          <span data-slot="qty" />
          <button type="button" data-step="1" aria-label={text.basket.increase} />
        </div>
      </li>
    </template>
  );
}
