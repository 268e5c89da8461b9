import { randomUUID } from 'node:crypto';
import type { Executor } from '../../database/connection';
import { requireRow } from '../../database/rows';
import type { EncodedPhoto } from './encodePhoto';

/** Returns the id of the photo. Its content never changes: a replacement is a new photo. */
export async function insertPhoto(executor: Executor, storeId: string, photo: EncodedPhoto): Promise<string> {
  const id = randomUUID();
  await executor
    .insertInto('photos')
    .values({ ...photo, id, storeId })
    .execute();
  return id;
}

export async function deletePhoto(executor: Executor, photoId: string | null): Promise<void> {
  if (photoId) await executor.deleteFrom('photos').where('id', '=', photoId).execute();
}

export async function getPhotoContent(executor: Executor, photoId: string, size: keyof EncodedPhoto): Promise<Buffer> {
  return requireRow(await executor.selectFrom('photos').select(size).where('id', '=', photoId).executeTakeFirst())[
    size
  ];
}
