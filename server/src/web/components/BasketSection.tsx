/** @jsxRuntime automatic */
import { calculateLineAmount, calculateQuote, formatItemQty, formatWon } from '@chanjang/core';
import type { ReactNode } from 'react';
import { BILL_ROWS, formatBillAmounts } from '../orderForm/billAmounts';
import { getQtyFieldName } from '../orderForm/fieldNames';
import { usePage } from '../pageContext';
import type { FormSectionProps } from './sectionProps';

/** Shows the posted quantities, each with a link to its field. The script replaces them with rows that have steppers. */
export function BasketSection({ menu, values }: Omit<FormSectionProps, 'errors'>): ReactNode {
  const { locale, text } = usePage();
  const isDelivery = values.fulfilment === 'delivery';
  const quote = calculateQuote(menu, values.typedQtys, isDelivery);
  const amounts = formatBillAmounts(quote, isDelivery, locale);
  const itemNames = new Map(menu.items.map((item) => [item.id, item.name]));

  return (
    <section id="basket" className="panel">
      <h2 className="panel-title">{text.basket.heading}</h2>
      <ul id="basket-lines" className="peer mt-1">
        {quote.lines.map((line) => (
          <li key={line.menuItemId} className="flex items-center gap-3">
            <span className="flex-1">{formatItemQty(itemNames.get(line.menuItemId) ?? '', line.qty)}</span>
            {formatWon(calculateLineAmount(line), locale)}
            <a
              href={`#${getQtyFieldName(line.menuItemId)}`}
              className="button min-h-11 px-2 text-label text-primary-dark"
            >
              {text.basket.edit}
            </a>
          </li>
        ))}
      </ul>
      <p className="hidden pt-2 text-label text-text-muted peer-empty:block">{text.basket.quoteHint}</p>
      <dl className="mt-2 flex flex-col gap-1 border-t border-border pt-3 text-text-muted peer-empty:hidden">
        {BILL_ROWS.map((row) => (
          <div key={row} data-bill-row={row} hidden={amounts[row] === null} className="flex justify-between">
            <dt>{text.form[row]}</dt>
            <dd className={row === 'discount' ? 'text-success' : 'text-text'}>{amounts[row]}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
