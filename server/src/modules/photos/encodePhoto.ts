import { DomainError, LIMITS } from '@chanjang/core';
import sharp, { type Sharp } from 'sharp';

export type EncodedPhoto = { large: Buffer; thumbnail: Buffer };

const LARGE_QUALITY = 78;
const DECODE_TIMEOUT_SECONDS = 15;

/** Three times the 88 dp at which the order page shows a thumbnail. */
const THUMBNAIL_SIDE = 264;
const THUMBNAIL_QUALITY = 70;
const THUMBNAIL_SHRINK_FACTOR = 0.85;

// These settings apply to the process. A photo uses one thread and leaves nothing in memory, and no other decoder runs.
sharp.concurrency(1);
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

function rejectUnreadable(): never {
  throw new DomainError('photo_unreadable');
}

/** Returns the upright pixels of the large size, which carry no metadata. */
async function decodePhoto(content: Buffer): Promise<Sharp> {
  if (content.length === 0) rejectUnreadable();
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectUnreadable);
  if (width * height > LIMITS.photoPixels) throw new DomainError('photo_too_large');

  const { data, info } = await image
    .resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadable);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Reduces `side` until the result fits LIMITS.thumbnailBytes. */
async function encodeThumbnail(pixels: Sharp, side: number): Promise<Buffer> {
  const thumbnail = await pixels.clone().resize(side, side).webp({ quality: THUMBNAIL_QUALITY }).toBuffer();
  if (thumbnail.length <= LIMITS.thumbnailBytes) return thumbnail;
  return encodeThumbnail(pixels, Math.floor(side * THUMBNAIL_SHRINK_FACTOR));
}

/** Runs off the event loop. Throws 'photo_unreadable' unless `content` is a whole JPEG, PNG or WebP file. */
export async function encodePhoto(content: Buffer): Promise<EncodedPhoto> {
  const pixels = await decodePhoto(content);
  return {
    large: await pixels.clone().jpeg({ quality: LARGE_QUALITY, progressive: true }).toBuffer(),
    thumbnail: await encodeThumbnail(pixels, THUMBNAIL_SIDE),
  };
}
