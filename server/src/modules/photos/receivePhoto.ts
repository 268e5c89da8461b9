import { LIMITS } from '@chanjang/core';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { limitByKey } from '../../limitByKey';
import { getMember } from '../../plugins/authentication';
import type { SizeLimit } from '../files/uploads';
import { encodePhoto, type EncodedPhoto } from './encodePhoto';

const PHOTO_SIZE_LIMIT: SizeLimit = { byteCount: LIMITS.photoFileBytes, errorCode: 'photo_too_large' };
const STORE_QUEUE_TIMEOUT_MS = 45_000;

/** One photo at a time bounds the memory of the process, and leaves the rest of Node's thread pool to requests. */
const enqueueEncoding = pLimit(1);
/** A store has at most one photo in that queue, so stores take turns. */
const enqueueForStore = limitByKey(1, STORE_QUEUE_TIMEOUT_MS);

/** Reads and encodes the multipart file of `request`. Call it before the store is locked. */
export function receivePhoto(request: FastifyRequest): Promise<EncodedPhoto> {
  return request.server.receiveUpload(request, PHOTO_SIZE_LIMIT, ({ content }) =>
    enqueueForStore(getMember(request).storeId, () => enqueueEncoding(() => encodePhoto(content))),
  );
}
