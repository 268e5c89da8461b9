import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { buildUpload } from '../customers/importHelpers';
import { app, createShop } from '../support/testServer';

function createImage(width = 1600, height = 800) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

async function createPhotoShop() {
  const { owner } = await createShop();
  const dish = await owner.post('/dishes', { name: 'Japchae', price: 6000 });
  const path = `/dishes/${dish.id}/photo`;
  return { owner, path, uploadPhoto: async (content) => (await owner.send('PUT', path, buildUpload(content))).body };
}

async function readMetadata(url) {
  return sharp((await app.inject(url)).rawPayload).metadata();
}

it.each(['jpeg', 'png', 'webp'])('encodes a %s file in two sizes', async (format) => {
  const { uploadPhoto } = await createPhotoShop();

  const dish = await uploadPhoto(await createImage().toFormat(format).toBuffer());

  expect(await readMetadata(dish.photoUrl)).toMatchObject({ format: 'jpeg', width: 1200, height: 600 });
  expect(await readMetadata(dish.thumbnailUrl)).toMatchObject({ format: 'webp', width: 264, height: 264 });
});

it('applies the orientation and removes the metadata', async () => {
  const { uploadPhoto } = await createPhotoShop();

  const dish = await uploadPhoto(await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer());

  const { width, height, exif } = await readMetadata(dish.photoUrl);
  expect({ width, height, exif }).toEqual({ width: 600, height: 1200, exif: undefined });
});

it('keeps the thumbnail of random pixels within 20 KB', async () => {
  const { uploadPhoto } = await createPhotoShop();
  const noise = sharp(randomBytes(264 * 264 * 3), { raw: { width: 264, height: 264, channels: 3 } });

  const dish = await uploadPhoto(await noise.png().toBuffer());

  expect((await readMetadata(dish.thumbnailUrl)).size).toBeLessThanOrEqual(20_000);
});

it('serves a photo as immutable, without a session', async () => {
  const { uploadPhoto } = await createPhotoShop();

  const dish = await uploadPhoto(await createImage().jpeg().toBuffer());

  expect((await app.inject(dish.photoUrl)).headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

it('deletes a replaced photo', async () => {
  const { uploadPhoto } = await createPhotoShop();
  const content = await createImage().jpeg().toBuffer();
  const { photoUrl } = await uploadPhoto(content);

  await uploadPhoto(content);

  expect((await app.inject(photoUrl)).statusCode).toBe(404);
});

it('removes a photo', async () => {
  const { owner, path, uploadPhoto } = await createPhotoShop();
  await uploadPhoto(await createImage().jpeg().toBuffer());

  expect(await owner.delete(path)).toMatchObject({ photoUrl: null, thumbnailUrl: null });
});

it.each([
  ['an empty file', 'photo_unreadable', () => ''],
  ['an SVG file', 'photo_unreadable', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a GIF file', 'photo_unreadable', () => createImage(9, 9).gif().toBuffer()],
  ['a truncated file', 'photo_unreadable', async () => (await createImage().jpeg().toBuffer()).subarray(0, 2000)],
  ['more than 10 MB', 'photo_too_large', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  [
    'more than 50 megapixels',
    'photo_too_large',
    () => createImage(7100, 7100).jpeg({ optimizeCoding: false }).toBuffer(),
  ],
])('answers %s with %s', async (_title, code, buildContent) => {
  const { uploadPhoto } = await createPhotoShop();

  expect((await uploadPhoto(await buildContent())).code).toBe(code);
});
