/** @jsxRuntime automatic */
import { formatPhone, POLICY_FIELDS, POLICY_TITLES } from '@chanjang/core';
import type { ReactNode } from 'react';
import type { PublicStore } from '../../modules/links/queries';
import { usePage } from '../pageContext';

/** The Fair Trade Commission's register of mail-order sellers. */
const BUSINESS_LOOKUP_URL = 'https://www.ftc.go.kr/bizCommPop.do?wrkr_no=';
const LINK_CLASSES = 'flex min-h-11 items-center underline underline-offset-2';

type PageFooterProps = { store: PublicStore };

/** Links open a new tab, so that a form which is being filled in stays as it is. */
export function PageFooter({ store: { id, name, phone, businessInfo } }: PageFooterProps): ReactNode {
  const { locale, text, hostingProvider } = usePage();
  const rows = [
    [text.seller.name, name],
    [text.seller.representativeName, businessInfo?.representativeName],
    [text.seller.address, businessInfo?.address],
    [text.seller.phone, phone && formatPhone(phone)],
    [text.seller.email, businessInfo?.email],
    [text.seller.registrationNumber, businessInfo?.registrationNumber],
    [text.seller.mailOrderNumber, businessInfo?.mailOrderNumber],
    [text.seller.hostingProvider, hostingProvider],
  ].filter(([, value]) => value);

  return (
    <footer className="px-4 pb-8 pt-3 text-caption text-text-muted">
      <div className="flex flex-wrap gap-x-4">
        {POLICY_FIELDS.map((field) => (
          <a
            href={`/policies/${id}#${field}`}
            key={field}
            target="_blank"
            className={`${LINK_CLASSES} ${field === 'privacyPolicy' ? 'font-bold' : ''}`}
          >
            {POLICY_TITLES[field][locale]}
          </a>
        ))}
      </div>
      <dl className="grid grid-cols-[auto_1fr] gap-x-3 gap-y-1">
        {rows.map(([label, value]) => (
          <div key={label} className="contents">
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      {businessInfo && (
        <a
          href={BUSINESS_LOOKUP_URL + businessInfo.registrationNumber.replaceAll('-', '')}
          target="_blank"
          rel="noreferrer"
          className={`${LINK_CLASSES} w-fit`}
        >
          {text.seller.lookUp}
        </a>
      )}
    </footer>
  );
}
