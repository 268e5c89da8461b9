/** @jsxRuntime automatic */
import { describeError, type ErrorResponse } from '@chanjang/core';
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';
import { MessagePage } from './MessagePage';

type ErrorPageProps = { error: ErrorResponse; reloadPath: string };

export function ErrorPage({ error: { code }, reloadPath }: ErrorPageProps): ReactNode {
  const { locale, text } = usePage();
  if (code === 'not_found') return <MessagePage icon="alert" {...text.messages.notFound} />;
  // The details name request fields, which mean nothing to a customer.
  const body = describeError({ code, details: {} }, locale);
  return <MessagePage icon="alert" title={text.messages.errorTitle} body={body} reloadPath={reloadPath} />;
}
