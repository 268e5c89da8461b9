import { idParamsSchema } from '@chanjang/core';
import pLimit from 'p-limit';
import type { App } from '../../app';
import { getPhotoContent } from './queries';

/** One page requests dozens of thumbnails at once. They may use this many connections of the pool. */
const CONCURRENT_READ_COUNT = 2;

const PHOTO_FILES = [
  { size: 'large', fileName: 'large.jpg', contentType: 'image/jpeg' },
  { size: 'thumbnail', fileName: 'thumbnail.webp', contentType: 'image/webp' },
] as const;

/** A photo needs no session, since order pages show it. Its id is random. */
export function registerPhotoRoutes(app: App): void {
  const limitRead = pLimit(CONCURRENT_READ_COUNT);

  for (const { size, fileName, contentType } of PHOTO_FILES) {
    app.get(`/photos/:id/${fileName}`, {
      schema: { summary: `Get the ${size} size of a photo`, params: idParamsSchema, produces: [contentType] },
      async handler(request, reply) {
        const content = await limitRead(() => getPhotoContent(app.dependencies.database, request.params.id, size));
        return reply
          .header('cache-control', 'public, max-age=31536000, immutable')
          .header('cross-origin-resource-policy', 'cross-origin')
          .type(contentType)
          .send(content);
      },
    });
  }
}
