import { createNoisePhoto } from '../../dev/test/noisePhoto';

const INGREDIENTS = ['소고기', '돼지고기', '오징어', '고등어', '두부', '감자', '버섯', '가지'];
const CATEGORIES = ['볶음', '조림', '구이', '찌개', '튀김'];

export const SELLER_SETTINGS = {
  phone: '0320000000',
  bankAccount: '농협 000-11-2222',
  businessInfo: {
    representativeName: '남소담',
    address: '경기도 부천시 중동 12',
    email: 'sodam@example.com',
    registrationNumber: '123-45-67890',
  },
};

/** Opens a menu of 40 dishes that have every detail except a photo, in a store that uses every setting of the page. */
export async function openFullMenu(shop) {
  const times = ['11:00', '12:00', '17:00', '18:00'];
  await shop.updateStore({ ...SELLER_SETTINGS, isDeliveryRestricted: true, pickupTimes: times, deliveryTimes: times });
  const items = [];
  for (const category of CATEGORIES) {
    for (const ingredient of INGREDIENTS) {
      const index = items.length;
      const dish = {
        name: `${ingredient} ${category}`,
        description: `아침에 들여온 ${ingredient}로 만든 ${category} · ${150 + index * 10}g`,
        price: 3000 + index * 500,
      };
      const origin = `${ingredient} 국내산, 고춧가루 중국산`;
      await shop.owner.post('/dishes', { ...dish, category, origin, allergens: ['soybean', 'wheat'] });
      items.push({ ...dish, closingQty: index });
    }
  }
  return shop.openMenuDay({ items });
}

export async function addPhotos(shop, menu) {
  const photo = new Blob([await createNoisePhoto()]);
  for (const { dishId } of menu.items) {
    const form = new FormData();
    form.set('file', photo, 'photo.jpg');
    await shop.owner.put(`/dishes/${dishId}/photo`, form);
  }
}
