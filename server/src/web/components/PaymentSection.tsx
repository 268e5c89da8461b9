/** @jsxRuntime automatic */
import { formatWon } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import type { PublicOrder } from '../publicOrder';
import { Icon } from './Icon';
import { TransferDetails } from './TransferDetails';

type PaymentSectionProps = { order: PublicOrder; bankAccount: string | null };

/** Says what to do about money now. The account appears only while an amount is outstanding, so nobody pays twice. */
export function PaymentSection({ order, bankAccount }: PaymentSectionProps): ReactNode {
  const { locale, text } = usePage();

  if (order.refundDue > 0) {
    return (
      <section className="rounded-2xl bg-info-tint p-4">
        <h2 className="text-label font-bold text-info">{text.payment.refundHeading}</h2>
        <p className="text-display font-extrabold">{formatWon(order.refundDue, locale)}</p>
        <p className="mt-1 text-label text-text-muted">{text.payment.refundNote}</p>
      </section>
    );
  }
  if (order.status === 'cancelled') {
    return bankAccount && <p className="text-text-muted">{text.payment.cancelledNote}</p>;
  }

  if (order.amountOutstanding === 0) {
    return (
      <section className="flex items-center gap-3 rounded-2xl bg-success-tint p-4">
        <span className="rounded-full bg-success p-2 text-card">
          <Icon name="check" size={24} />
        </span>
        <div>
          <h2 className="text-title font-extrabold text-success">
            {order.amountPaid > 0 ? text.payment.paidHeading : text.payment.nothingDueHeading}
          </h2>
          <p className="text-label text-text-muted">{text.payment.paidNote}</p>
        </div>
      </section>
    );
  }

  return (
    <section className="space-y-3 rounded-2xl bg-primary-tint p-4">
      <div>
        <h2 className="text-label font-bold text-primary-dark">
          {bankAccount ? text.payment.transferHeading : text.payment.payHeading}
        </h2>
        <p className="text-display font-extrabold">{formatWon(order.amountOutstanding, locale)}</p>
      </div>
      {bankAccount ? <TransferDetails order={order} bankAccount={bankAccount} /> : <p>{text.payment.payShop}</p>}
      {order.status === 'new' && <p className="text-label text-text-muted">{text.payment.prepaidNote}</p>}
    </section>
  );
}
