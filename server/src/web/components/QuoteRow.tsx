/** @jsxRuntime automatic */
import { calculateQuote, formatWon } from '@chanjang/core';
import type { ReactNode } from 'react';
import { formatBundleStatus } from '../orderForm/bundleStatus';
import type { OrderFormState } from '../orderForm/rejection';
import { usePage } from '../pageContext';

type QuoteRowProps = Pick<OrderFormState, 'menu' | 'values'> & { action: string };

/** Replaces the running total when the script does not run. Its button posts the form without placing an order. */
export function QuoteRow({ action, menu, values }: QuoteRowProps): ReactNode {
  const { locale, text } = usePage();
  const quote = calculateQuote(menu, values.typedQtys, values.fulfilment === 'delivery');
  return (
    <div className="flex items-center justify-end gap-3 js:hidden">
      {quote.totalQty > 0 && (
        <p className="flex-1 font-bold">
          {text.form.total} {formatWon(quote.total, locale)}
          <span className="block text-caption text-success">{formatBundleStatus(menu, quote, locale)}</span>
        </p>
      )}
      <button
        type="submit"
        formAction={`${action}#basket`}
        name="isQuoteRequest"
        value="true"
        className="button button-secondary min-h-11 text-label only:flex-1"
      >
        {text.form.requestQuote}
      </button>
    </div>
  );
}
