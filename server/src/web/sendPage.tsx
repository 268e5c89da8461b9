/** @jsxRuntime automatic */
import { gzipSync } from 'node:zlib';
import { toBusinessDate, type Locale } from '@chanjang/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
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

export async function renderPage(request: FastifyRequest, locale: Locale, page: ReactNode): Promise<string> {
  const { config, clock } = request.server.dependencies;
  const settings = {
    locale,
    text: PAGE_TEXTS[locale],
    publicUrl: config.publicUrl,
    assetPath: await getAssetPath(request),
    hostingProvider: config.hostingProvider,
    today: toBusinessDate(clock.now()),
  };
  return `<!doctype html>${renderToStaticMarkup(<PageContext value={settings}>{page}</PageContext>)}`;
}

/** Every response of the server already has `Cache-Control: no-store` and `Referrer-Policy: no-referrer`. */
export function sendHtml(reply: FastifyReply, html: string): FastifyReply {
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('x-robots-tag', 'noindex, nofollow');
  if (!reply.request.accepts().encoding('gzip')) return reply.send(html);
  // The streams of @fastify/compress cost more than compressing a page in one call.
  return reply.header('content-encoding', 'gzip').send(gzipSync(html));
}

export async function sendPage(reply: FastifyReply, locale: Locale, page: ReactNode): Promise<FastifyReply> {
  return sendHtml(reply, await renderPage(reply.request, locale, page));
}
