import { z } from 'zod';

export const photoUrlsSchema = z.object({
  photoUrl: z.string().nullable().describe('A JPEG of up to 1,200 pixels a side, relative to the server. Immutable'),
  thumbnailUrl: z.string().nullable().describe('A square WebP of up to 20 KB, relative to the server. Immutable'),
});
export type PhotoUrls = z.infer<typeof photoUrlsSchema>;

export function getPhotoUrls(photoId: string | null): PhotoUrls {
  return {
    photoUrl: photoId && `/photos/${photoId}/large.jpg`,
    thumbnailUrl: photoId && `/photos/${photoId}/thumbnail.webp`,
  };
}
