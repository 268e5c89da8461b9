/** @jsxRuntime automatic */
import { calculateLineAmount, formatLineOptions, formatWon, listDeductions } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import type { PublicOrder } from '../publicOrder';

type OrderBillProps = { order: PublicOrder };

export function OrderBill({ order }: OrderBillProps): ReactNode {
  const { locale, text } = usePage();
  const payments = [
    { label: text.payment.prepaidApplied, amount: order.prepaidApplied },
    { label: text.payment.amountPaid, amount: order.amountPaid },
  ].filter(({ amount }) => amount > 0);
  return (
    <section className="panel space-y-3">
      <h2 className="panel-title">{text.confirmation.itemsHeading}</h2>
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
        <div className="!mt-3 flex justify-between gap-3 border-t border-border pt-3 font-bold">
          <dt>{text.form.total}</dt>
          <dd>{formatWon(order.total, locale)}</dd>
        </div>
        {payments.map(({ label, amount }) => (
          <div key={label} className="flex justify-between gap-3 text-text-muted">
            <dt>{label}</dt>
            <dd>{formatWon(-amount, locale)}</dd>
          </div>
        ))}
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
