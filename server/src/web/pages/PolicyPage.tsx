/** @jsxRuntime automatic */
import { getPolicyText, POLICY_FIELDS, POLICY_TITLES, type Store } from '@chanjang/core';
import type { ReactNode } from 'react';
import { Document } from '../components/Document';
import { PageHeader } from '../components/PageHeader';
import { usePage } from '../pageContext';

type PolicyPageProps = { store: Store };

export function PolicyPage({ store }: PolicyPageProps): ReactNode {
  const { locale, text } = usePage();
  return (
    <Document store={store} title={`${store.name} · ${text.seller.policiesTitle}`}>
      <PageHeader store={store}>
        <h1 className="text-figure font-extrabold">{text.seller.policiesTitle}</h1>
      </PageHeader>
      <main className="flex-1 space-y-2 pt-2">
        {POLICY_FIELDS.map((field) => (
          <section key={field} id={field} className="panel space-y-3">
            <h2 className="panel-title">{POLICY_TITLES[field][locale]}</h2>
            <p className="whitespace-pre-line text-price text-text-muted">{getPolicyText(store, field, locale)}</p>
          </section>
        ))}
      </main>
    </Document>
  );
}
