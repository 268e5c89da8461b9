import { describe, expect, it } from 'vitest';
import { app, createShop, guest } from '../support/testServer';
import { getPage, loadOrderForm } from './orderForm';

describe('GET /order/:token', () => {
  it.each([
    ['ko-KR,ko;q=0.9,en;q=0.8', 'en', 'ko'],
    ['en-US', 'ko', 'en'],
    ['ja', 'ko', 'ko'],
  ])('with Accept-Language %s and store locale %s renders %s', async (acceptLanguage, locale, expectedLocale) => {
    const shop = await createShop({ locale });

    const { body } = await getPage(await shop.openMenuDay(), { 'accept-language': acceptLanguage });

    expect(body).toContain(`<html lang="${expectedLocale}">`);
  });

  it('reveals nothing of a draft', async () => {
    const shop = await createShop();
    const sale = await shop.openSale({
      status: 'draft',
      title: 'Secret',
      notice: 'Secret',
      items: [{ name: 'Secret' }],
    });

    const { body } = await getPage(sale);

    expect(body).toContain('Not open yet');
    expect(body).not.toContain('Secret');
  });

  it('says when a scheduled sale opens', async () => {
    const shop = await createShop();

    const { body } = await getPage(await shop.openSale({ startsAt: '2027-03-10T17:00:00+09:00' }));

    expect(body).toContain('Ordering opens Wed, Mar 10 5:00 PM.');
  });

  it('shows "Ordering closed" after the cutoff', async () => {
    const shop = await createShop();

    const { body } = await getPage(await shop.openMenuDay({ cutoffAt: '2027-03-10T10:00:00+09:00' }));

    expect(body).toContain('Ordering closed');
  });

  it.each(['aaaaaaaaaaaaaaaa', 'short', 'aaaaaaaaaaaaaaaa/more', ''])(
    'returns a 404 page for the token "%s"',
    async (linkToken) => {
      const response = await getPage({ linkToken });

      expect(response.statusCode).toBe(404);
      expect(response.body).toContain('This link does not work');
    },
  );

  it('offers only pickup when delivery is off', async () => {
    const shop = await createShop();
    await shop.updateStore({ isDeliveryEnabled: false });

    const { body } = await getPage(await shop.openMenuDay());

    expect(body).toContain('This shop offers pickup only.');
    expect(body).not.toContain('value="delivery"');
  });
});

describe('link preview', () => {
  it('names the store, the date and the items without their stock', async () => {
    const shop = await createShop();

    const { body } = await getPage(await shop.openMenuDay({ items: [{ closingQty: 7 }, { name: 'Kimchi' }] }));

    expect(body).toContain('<meta property="og:title" content="Sodam · Menu for Wed, Mar 10"/>');
    expect(body).toContain('<meta property="og:description" content="Japchae, Kimchi"/>');
  });

  it('has an image of 800 by 400 pixels', async () => {
    const { body } = await getPage((await createShop()).store);

    const { rawPayload: png } = await app.inject(
      body.match(/og:image" content="https:\/\/orders.chanjang.test(.*?)"/)[1],
    );

    expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({ width: 800, height: 400 });
  });
});

describe('response headers', () => {
  const submitNewForm = async (shop, fields?) => (await loadOrderForm(await shop.openMenuDay()))(fields);

  it.each([
    ['order page', async (shop) => getPage(await shop.openMenuDay())],
    ['store page', (shop) => getPage(shop.store)],
    ['unknown link page', () => getPage({ linkToken: 'unknown' })],
    ['rejected form', (shop) => submitNewForm(shop, { name: '' })],
    ['confirmation', async (shop) => guest.send('GET', (await submitNewForm(shop)).headers.location)],
  ])('keep the %s private', async (_pageName, requestPage) => {
    const { headers } = await requestPage(await createShop());

    expect(headers).toMatchObject({
      'content-security-policy':
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('let browsers cache the current version of an asset', async () => {
    const { body } = await getPage({ linkToken: 'unknown' });

    const { headers } = await guest.send('GET', body.match(/\/assets\/\w+\/styles.css/)[0]);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it('have no :has() selector, which Chrome 87 and Safari 15.0 lack', async () => {
    const response = await guest.send('GET', '/assets/0/styles.css');

    expect(response.body).toContain('.delivery-only');
    expect(response.body).not.toContain(':has(');
  });

  it('keep browsers from caching another version of an asset', async () => {
    const response = await guest.send('GET', '/assets/0/script.js');

    expect(response).toMatchObject({ statusCode: 200, headers: { 'cache-control': 'no-store' } });
  });
});

describe('simultaneous requests for one link', () => {
  it('get different formIds', async () => {
    const menuDay = await (await createShop()).openMenuDay();

    const pages = await Promise.all(Array.from({ length: 5 }, () => getPage(menuDay)));

    expect(new Set(pages.map(({ body }) => body.match(/name="formId" value="(.*?)"/)[1])).size).toBe(5);
  });

  it('get their own languages', async () => {
    const menuDay = await (await createShop()).openMenuDay();

    const pages = await Promise.all(
      ['en', 'ko', 'en'].map((locale) => getPage(menuDay, { 'accept-language': locale })),
    );

    expect(pages.map(({ body }) => body.match(/<html lang="(.*?)"/)[1])).toEqual(['en', 'ko', 'en']);
  });
});
