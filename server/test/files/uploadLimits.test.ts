import { PassThrough } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { createImportShop } from '../customers/importHelpers';

/** Starts `count` uploads whose bodies do not arrive. The returned function ends them. */
function startStalledUploads(shop, count) {
  const bodies = Array.from({ length: count }, () => new PassThrough());
  const headers = { 'content-type': 'multipart/form-data; boundary=b', 'transfer-encoding': 'chunked' };
  const responses = bodies.map((body) => shop.owner.send('POST', '/customers/import', body, headers));
  async function endUploads() {
    for (const body of bodies) if (body.writable) body.end('--b--');
    await Promise.all(responses);
  }
  onTestFinished(endUploads);
  return { firstResponse: Promise.race(responses), endUploads };
}

it('answers 429 to the fourth simultaneous upload of an account', async () => {
  const { firstResponse } = startStalledUploads(await createImportShop(), 4);

  expect(await firstResponse).toMatchObject({ statusCode: 429, body: { code: 'too_many_uploads' } });
});

it('accepts the upload of another account meanwhile', async () => {
  await startStalledUploads(await createImportShop(), 4).firstResponse;
  const otherShop = await createImportShop();

  expect((await otherShop.importFile('name\nKim')).createdCount).toBe(1);
});

it('accepts an upload again after the earlier ones have ended', async () => {
  const shop = await createImportShop();
  const { firstResponse, endUploads } = startStalledUploads(shop, 4);
  await firstResponse;

  await endUploads();

  expect((await shop.importFile('name\nKim')).createdCount).toBe(1);
});
