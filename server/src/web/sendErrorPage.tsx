/** @jsxRuntime automatic */
import type { FastifyReply, FastifyRequest } from 'fastify';
import { negotiateLinkLocale } from '../modules/links/linkRequest';
import { prepareErrorResponse } from '../plugins/errorHandling';
import { ErrorPage } from './pages/ErrorPage';
import { sendPage } from './sendPage';

export async function sendErrorPage(error: Error, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const locale = await negotiateLinkLocale(request);
  return sendPage(
    reply,
    locale,
    <ErrorPage error={prepareErrorResponse(error, reply, locale)} reloadPath={request.url} />,
  );
}
