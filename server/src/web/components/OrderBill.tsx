/** @jsxRuntime automatic */
import { calculateLineAmount, formatLineOptions, formatWon, listDeductions } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import type { PublicOrder } from '../publicOrder';

type OrderBillProps = { order: PublicOrder };

export function OrderBill({ order }: OrderBillProps): ReactNode {
  const { locale, text } = usePage();
  return (
    <section className="card space-y-3">
      <h2 className="heading">{text.confirmation.itemsHeading}</h2>
      <dl className="space-y-2">
        {order.lines.map((line, index) => (
          <div key={index} className="flex justify-between gap-3">
            <dt>
              {line.nameSnapshot} <span className="whitespace-nowrap text-text-muted">× {line.qty}</span>
              <span className="block text-label text-text-muted">{formatLineOptions(line, locale)}</span>
            </dt>
            <dd className="whitespace-nowrap">{formatWon(calculateLineAmount(line), locale)}</dd>
          </div>
        ))}
        {order.fulfilment === 'delivery' && (
          <div className="flex justify-between gap-3 text-text-muted">
            <dt>{text.form.deliveryFee}</dt>
            <dd>{order.deliveryFee === 0 ? text.form.noFee : formatWon(order.deliveryFee, locale)}</dd>
          </div>
        )}
        {listDeductions(order, locale).map(({ label, amount }) => (
          <div key={label} className="flex justify-between gap-3 text-success">
            <dt>{label}</dt>
            <dd>{formatWon(amount, locale)}</dd>
          </div>
        ))}
        <div className="flex items-center justify-between gap-3 rounded-xl bg-primary-tint p-3">
          <dt className="font-bold">{text.form.total}</dt>
          <dd className="text-title font-extrabold text-primary-dark">{formatWon(order.total, locale)}</dd>
        </div>
      </dl>
      {order.memo && (
        <div>
          <h3 className="text-caption text-text-muted">{text.confirmation.memo}</h3>
          <p className="whitespace-pre-line">{order.memo}</p>
        </div>
      )}
    </section>
  );
}
