/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import type { PublicOrder } from '../publicOrder';

type TransferDetailsProps = { order: PublicOrder; bankAccount: string };

export function TransferDetails({ order: { payerName, maskedName }, bankAccount }: TransferDetailsProps): ReactNode {
  const { text } = usePage();
  return (
    <>
      <dl className="space-y-2 rounded-xl bg-card p-3">
        <div>
          <dt className="text-caption text-text-muted">{text.payment.bankAccount}</dt>
          <dd id="bank-account" className="select-all font-bold">
            {bankAccount}
          </dd>
        </div>
        <div>
          <dt className="text-caption text-text-muted">{text.form.payerName}</dt>
          <dd className="font-bold">
            {payerName ?? text.payment.ownName}
            {!payerName && maskedName && <span className="font-normal text-text-muted"> ({maskedName})</span>}
          </dd>
        </div>
      </dl>
      <button
        id="copy-bank-account"
        type="button"
        aria-live="polite"
        data-copied-label={text.payment.copied}
        className="button button-primary hidden w-full js:flex"
      >
        {text.payment.copy}
      </button>
      <p className="text-label text-text-muted">{text.payment.alreadySentNote}</p>
    </>
  );
}
