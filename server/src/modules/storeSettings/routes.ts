import {
  createStoreRequestSchema,
  DomainError,
  idParamsSchema,
  storeSchema,
  updateStoreRequestSchema,
} from '@chanjang/core';
import type { App } from '../../app';
import { getMember, getSession } from '../../plugins/authentication';
import { executeMutation, ID_RESPONSE } from '../sync/executeMutation';
import { readIdempotencyKey } from '../sync/syncHeaders';
import { createStore } from './createStore';
import { discardStore } from './deleteStore';
import { registerLogoRoutes } from './logoRoutes';
import { getStore } from '../stores/queries';
import { createSignUpPolicy } from './signUpPolicy';
import { runStoreTransaction } from '../stores/storeTransaction';
import { updateStore, verifyNewChat } from './updateStore';

export function registerStoreRoutes(app: App): void {
  app.post('/stores', {
    config: { access: 'user' },
    preHandler: createSignUpPolicy(app.dependencies),
    schema: {
      summary: 'Create a store that the signed-in user owns',
      body: createStoreRequestSchema,
      response: { 200: storeSchema },
    },
    handler: (request) => createStore(app.dependencies, getSession(request), request.body, readIdempotencyKey(request)),
  });

  app.patch('/stores/:id', {
    config: { access: 'owner' },
    schema: {
      summary: 'Change the settings of the store',
      params: idParamsSchema,
      body: updateStoreRequestSchema,
      response: { 200: storeSchema },
    },
    async handler(request) {
      if (request.params.id !== getMember(request).storeId) throw new DomainError('not_found');
      const changes = await verifyNewChat(app.dependencies, request.params.id, request.body);
      return executeMutation(request, (context) => updateStore(context, changes), getStore);
    },
  });

  app.register(registerLogoRoutes);

  app.delete('/stores/:id', {
    config: { access: 'owner' },
    schema: {
      summary: 'Discard a store that has no orders and no prepaid balances',
      params: idParamsSchema,
      response: ID_RESPONSE,
    },
    async handler(request) {
      const { id } = request.params;
      if (id !== getMember(request).storeId) throw new DomainError('not_found');
      await runStoreTransaction(app.dependencies, id, discardStore);
      return { id };
    },
  });
}
