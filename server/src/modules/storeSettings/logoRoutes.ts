import { DomainError, idParamsSchema, storeSchema } from '@chanjang/core';
import fastifyMultipart from '@fastify/multipart';
import type { App } from '../../app';
import { getMember } from '../../plugins/authentication';
import type { EncodedPhoto } from '../photos/encodePhoto';
import { deletePhoto, insertPhoto } from '../photos/queries';
import { receivePhoto } from '../photos/receivePhoto';
import { executeMutation } from '../sync/executeMutation';
import { getStore, updateStoreRow } from '../stores/queries';
import type { StoreContext } from '../stores/storeTransaction';

async function setLogo(
  { transaction, store, publishChange }: StoreContext,
  photo: EncodedPhoto | null,
): Promise<string> {
  const logoPhotoId = photo && (await insertPhoto(transaction, store.id, photo));
  await updateStoreRow(transaction, { ...store, logoPhotoId });
  await deletePhoto(transaction, store.logoPhotoId);
  publishChange({ topic: 'store' });
  return store.id;
}

/** A plugin, so that only these routes accept multipart bodies. */
export async function registerLogoRoutes(app: App): Promise<void> {
  await app.register(fastifyMultipart);
  const schema = { params: idParamsSchema, response: { 200: storeSchema } };

  app.put('/stores/:id/logo', {
    config: { access: 'owner' },
    schema: {
      ...schema,
      summary: "Set the logo of the customer's pages",
      description: 'Takes a JPEG, PNG or WebP file in the multipart field "file".',
      consumes: ['multipart/form-data'],
    },
    async handler(request) {
      if (request.params.id !== getMember(request).storeId) throw new DomainError('not_found');
      const photo = await receivePhoto(request);
      return executeMutation(request, (context) => setLogo(context, photo), getStore);
    },
  });

  app.delete('/stores/:id/logo', {
    config: { access: 'owner' },
    schema: { ...schema, summary: 'Remove the logo' },
    async handler(request) {
      if (request.params.id !== getMember(request).storeId) throw new DomainError('not_found');
      return executeMutation(request, (context) => setLogo(context, null), getStore);
    },
  });
}
