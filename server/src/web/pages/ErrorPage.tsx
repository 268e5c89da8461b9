/** @jsxRuntime automatic */
import { describeError, type ErrorResponse } from '@chanjang/core';
import type { ReactNode } from 'react';
import type { LinkStore } from '../../modules/links/queries';
import { usePage } from '../pageContext';
import { MessagePage } from './MessagePage';

type ErrorPageProps = { error: ErrorResponse; store: LinkStore | undefined; reloadPath: string };

export function ErrorPage({ error: { code }, store, reloadPath }: ErrorPageProps): ReactNode {
  const { locale, text } = usePage();
  if (code === 'not_found') return <MessagePage icon="alert" store={store} {...text.messages.notFound} />;
  // The details name request fields, which mean nothing to a customer.
  const body = describeError({ code, details: {} }, locale);
  return (
    <MessagePage icon="alert" store={store} title={text.messages.errorTitle} body={body} reloadPath={reloadPath} />
  );
}
