import { createStoreRequestSchema, storeSchema } from '@chanjang/core';
import type { App } from '../../app';
import { getSession } from '../../plugins/authentication';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { createStore } from './createStore';

export function registerStoreRoutes(app: App): void {
  app.post('/stores', {
    config: { access: 'user' },
    schema: { body: createStoreRequestSchema, response: { 200: storeSchema } },
    handler: (request) => createStore(app.dependencies, getSession(request), request.body, readIdempotencyKey(request)),
  });
}
