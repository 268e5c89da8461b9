import { businessDateSchema, changePageSchema } from '@chanjang/core';
import { z } from 'zod';
import type { App } from '../../app';
import { readWithSequence } from '../sync/readWithSequence';
import { encodedCursorSchema } from './changeCursor';
import { readChangePage } from './readChangePage';

const changeQuerySchema = z.object({
  cursor: encodedCursorSchema.optional().describe('From the previous response. Without it, the offline window is sent'),
  date: businessDateSchema.optional().describe('Adds the menus and orders of a date before the window'),
});

/** These headers concern documents in a browser. In the response to one change they would be a quarter of the bytes. */
const OMITTED_HEADERS = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
} as const;

export function registerChangeRoutes(app: App): void {
  app.get('/changes', {
    helmet: OMITTED_HEADERS,
    schema: {
      summary: 'List the rows that changed after a cursor',
      querystring: changeQuerySchema,
      response: { 200: changePageSchema },
    },
    handler: (request) =>
      readWithSequence(request, (executor, storeId) =>
        readChangePage(executor, storeId, { ...request.query, now: app.dependencies.clock.now() }),
      ),
  });
}
