/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import type { OrderFormState } from '../orderForm/rejection';
import { usePage } from '../pageContext';
import { CallButton } from './CallButton';
import { Icon } from './Icon';
import { QuoteRow } from './QuoteRow';

type SubmitBarProps = OrderFormState & { action: string };

/** The script fills in the recipient, the hints, the total and the quantity. */
export function SubmitBar({ action, menu, values, rejection }: SubmitBarProps): ReactNode {
  const { text } = usePage();
  const alertTone = rejection?.isRepeatedOrder ? 'bg-info-tint text-info' : 'bg-danger-tint text-danger';
  const submitLabel = menu.changedOrder ? text.change.submit : text.form.submit;
  return (
    <div
      id="submit-bar"
      className="sticky bottom-0 z-20 mt-auto flex flex-col gap-2 border-t border-border bg-card shadow-[0_-4px_16px_#0f172a0f] px-4 pb-[max(0.75rem,env(safe-area-inset-bottom))] pt-3"
    >
      {rejection && (
        <p role="alert" className={`flex gap-1.5 rounded-xl p-2.5 text-label font-bold ${alertTone}`}>
          <Icon name="alert" />
          {rejection.message}
        </p>
      )}
      {menu.isOpen ? (
        <>
          {!rejection && <p id="recipient" className="-mb-1 truncate text-caption text-text-muted empty:hidden" />}
          <p id="bundle-status" aria-live="polite" className="text-caption font-bold text-success empty:hidden" />
          <p id="delivery-hint" className="text-caption font-bold text-primary-dark empty:hidden" />
          <div className="flex items-center gap-3">
            <a href="#basket" className="hidden min-w-28 active:opacity-75 js:block">
              <span className="flex items-center text-caption text-text-muted">
                {text.basket.link}
                <Icon name="expand" size={16} />
              </span>
              <output
                id="total"
                aria-label={text.form.total}
                className="block whitespace-nowrap text-title font-extrabold"
              />
            </a>
            <button type="submit" className="button button-primary flex-1 px-2 aria-busy:opacity-75">
              {rejection?.isRepeatedOrder ? text.form.submitRepeat : submitLabel}
              <span
                id="total-qty"
                aria-hidden
                className="badge min-w-6 rounded-full bg-card text-primary-dark empty:hidden"
              />
            </button>
          </div>
          <QuoteRow action={action} menu={menu} values={values} />
        </>
      ) : (
        <CallButton phone={menu.store.phone} />
      )}
    </div>
  );
}
