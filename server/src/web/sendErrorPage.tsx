/** @jsxRuntime automatic */
import type { FastifyReply, FastifyRequest } from 'fastify';
import { findRequestedStore } from '../modules/links/linkRequest';
import { prepareErrorResponse } from '../plugins/errorHandling';
import { negotiateLocale } from '../plugins/locale';
import { ErrorPage } from './pages/ErrorPage';
import { sendPage } from './sendPage';

export async function sendErrorPage(error: Error, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const store = await findRequestedStore(request);
  const locale = negotiateLocale(request, store?.locale ?? 'en');
  return sendPage(
    reply,
    locale,
    <ErrorPage error={prepareErrorResponse(error, reply, locale)} store={store} reloadPath={request.url} />,
  );
}
