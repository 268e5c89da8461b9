/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

type PaymentSectionProps = { bankAccount: string | null };

export function PaymentSection({ bankAccount }: PaymentSectionProps): ReactNode {
  const text = usePage().text.confirmation;
  return (
    <section className="card space-y-3">
      <h2 className="heading">{text.paymentHeading}</h2>
      {bankAccount ? (
        <div className="rounded-xl bg-background p-3">
          <h3 className="text-caption text-text-muted">{text.bankAccount}</h3>
          <p id="bank-account" className="select-all font-bold">
            {bankAccount}
          </p>
          <button
            id="copy-bank-account"
            type="button"
            aria-live="polite"
            data-copied-label={text.copied}
            className="button button-secondary mt-2 hidden min-h-11 w-full text-label js:flex"
          >
            {text.copy}
          </button>
        </div>
      ) : (
        <p>{text.payShop}</p>
      )}
      <p className="text-label text-text-muted">{text.prepaidNote}</p>
    </section>
  );
}
