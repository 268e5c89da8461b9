/** @jsxRuntime automatic */
import { toBusinessDate, type Locale } from '@chanjang/core';
import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { getAssetPath } from './assetRoutes';
import { PageContext } from './pageContext';
import { PAGE_TEXTS } from './text/pageTexts';

/** Omits upgrade-insecure-requests: every URL is relative, and a server on a local network has no certificate. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Every response of the server already has `Cache-Control: no-store` and `Referrer-Policy: no-referrer`. */
export async function sendPage(reply: FastifyReply, locale: Locale, page: ReactNode): Promise<FastifyReply> {
  const { config, clock } = reply.server.dependencies;
  const settings = {
    locale,
    text: PAGE_TEXTS[locale],
    publicUrl: config.publicUrl,
    assetPath: await getAssetPath(reply.request),
    hostingProvider: config.hostingProvider,
    today: toBusinessDate(clock.now()),
  };
  const html = renderToStaticMarkup(<PageContext value={settings}>{page}</PageContext>);
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('x-robots-tag', 'noindex, nofollow')
    .send(`<!doctype html>${html}`);
}
