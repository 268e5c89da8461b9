import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildUpload } from '../customers/importHelpers';
import { createShop, guest } from '../support/testServer';
import { getPage, getPageText } from './orderForm';

async function uploadPhoto({ owner }, path) {
  const image = sharp({ create: { width: 300, height: 300, channels: 3, background: 'orange' } });
  return owner.put(path, buildUpload(await image.png().toBuffer()));
}

/** Returns the names of the categories, dishes and sizes, in page order. */
async function listMenuHeadings(menu) {
  const sections = (await getPage(menu)).body.match(/<section id="category-.*?<\/section>/g).join();
  return [...sections.matchAll(/<h\d.*?>(.*?)</g)].map(([, heading]) => heading);
}

describe('the menu', () => {
  it('groups dishes by category, with the sold-out ones last in theirs', async () => {
    const shop = await createShop();
    await shop.owner.post('/dishes', { name: '미역국', price: 5000, category: '국' });
    await shop.owner.post('/dishes', { name: '육개장', price: 8000, category: '국' });

    const menuDay = await shop.openMenuDay({
      items: [{ name: '잡채' }, { name: '미역국', closingQty: 0 }, { name: '육개장' }],
    });

    expect(await listMenuHeadings(menuDay)).toEqual(['국', '육개장', '미역국', 'Other dishes', '잡채']);
  });

  it('has one row for the sizes of a dish', async () => {
    const shop = await createShop();

    const menuDay = await shop.openMenuDay({ items: [{ name: '잡채(소)' }, { name: '김치' }, { name: '잡채(대)' }] });

    expect(await listMenuHeadings(menuDay)).toEqual(['Menu', '잡채', '소', '대', '김치']);
  });

  it('shows the origin and allergens after the price', async () => {
    const shop = await createShop();
    await shop.owner.post('/dishes', { name: 'Japchae', price: 6000, origin: 'Beef: Korea', allergens: ['beef'] });

    const { linkToken } = await shop.openMenuDay();

    expect(await getPageText(`/order/${linkToken}`)).toContain('Japchae 6,000 won Origin · Beef: Korea Contains: Beef');
  });

  it('uses a dish photo for the link preview', async () => {
    const shop = await createShop();
    const menuDay = await shop.openMenuDay();

    const { photoUrl } = await uploadPhoto(shop, `/dishes/${menuDay.items[0].dishId}/photo`);

    expect((await getPage(menuDay)).body).toMatch(new RegExp(`"og:image" content="http[^"]+${photoUrl}"`));
  });
});

describe('the logo', () => {
  it('appears in the header', async () => {
    const shop = await createShop();

    const { logoPhotoId } = await uploadPhoto(shop, `/stores/${shop.store.id}/logo`);

    expect((await getPage(shop.store)).body).toContain(`<img src="/photos/${logoPhotoId}/thumbnail.webp"`);
  });

  it('is no longer served once it is removed', async () => {
    const shop = await createShop();
    const { logoPhotoId } = await uploadPhoto(shop, `/stores/${shop.store.id}/logo`);

    await shop.owner.delete(`/stores/${shop.store.id}/logo`);

    expect((await guest.send('GET', `/photos/${logoPhotoId}/thumbnail.webp`)).statusCode).toBe(404);
  });
});

describe('seller details and policies', () => {
  const PATH_GETTERS = {
    'order page': async (shop) => `/order/${(await shop.openMenuDay()).linkToken}`,
    'closed page': async (shop) => `/order/${(await shop.openMenuDay({ status: 'closed' })).linkToken}`,
    'policy page': (shop) => `/policies/${shop.store.id}`,
    confirmation: async (shop) => (await shop.submitLinkOrder(await shop.openMenuDay())).body.confirmationPath,
  };

  it.each(Object.entries(PATH_GETTERS))('shows the seller in the footer of the %s', async (_pageName, getPath) => {
    const shop = await createShop();
    await shop.updateStore({
      businessInfo: {
        representativeName: '남소담',
        address: '부천시 중동 1',
        email: 'sodam@example.com',
        registrationNumber: '1234567890',
      },
    });

    const pageText = await getPageText(await getPath(shop));

    expect(pageText).toMatch(/Privacy policy Seller Sodam .*남소담 .*부천시 중동 1 .*sodam@example.com .*123-45-67890/);
  });

  it('names the hosting provider of the configuration', async () => {
    const { store } = await createShop();

    expect(await getPageText(`/policies/${store.id}`)).toContain('Hosting provider Example Hosting');
  });

  it.each([
    ['No refunds after 6 pm.', 'Refund policy No refunds after 6 pm. Privacy policy'],
    [' ', 'Refund policy Until the shop confirms your order'],
  ])('shows the refundPolicy %j, or the default if it is blank', async (refundPolicy, expectedText) => {
    const shop = await createShop();

    await shop.updateStore({ refundPolicy });

    expect(await getPageText(`/policies/${shop.store.id}`)).toContain(expectedText);
  });
});
