import type { UpdateDishRequest } from '@chanjang/core';

const PORK: UpdateDishRequest = { origin: '돼지고기: 국내산', allergens: ['soybean', 'wheat', 'pork'] };
const KOREAN_BEEF: UpdateDishRequest = { origin: '쇠고기: 국내산 한우', allergens: ['soybean', 'beef'] };
const AUSTRALIAN_BEEF: UpdateDishRequest = { origin: '쇠고기: 호주산', allergens: ['soybean', 'wheat', 'beef'] };
const KIMCHI: UpdateDishRequest = { origin: '고춧가루: 국내산', allergens: ['shrimp'], isTaxExempt: true };
const TOFU: UpdateDishRequest = { origin: '두부(콩: 국내산)', allergens: ['soybean'] };

/** By category and name. A dish with a price is on none of the sample menus. */
export const SAMPLE_CATALOG: Record<string, Record<string, UpdateDishRequest>> = {
  메인: {
    제육볶음: { ...PORK, aliases: ['두루치기'] },
    소불고기: AUSTRALIAN_BEEF,
    잡채: PORK,
    닭볶음탕: { origin: '닭고기: 국내산', allergens: ['soybean', 'chicken'], aliases: ['닭도리탕'] },
    오징어볶음: { origin: '오징어: 원양산', allergens: ['soybean', 'squid'] },
    고등어무조림: { origin: '고등어: 노르웨이산', allergens: ['soybean', 'mackerel'] },
    코다리조림: { origin: '명태: 러시아산', allergens: ['soybean'] },
    모둠전: { origin: '명태: 러시아산, 돼지고기: 국내산', allergens: ['egg', 'wheat', 'pork'] },
    돼지갈비찜: {
      ...PORK,
      price: 13_000,
      sizes: [
        { label: '중', price: 13_000 },
        { label: '대', price: 22_000 },
      ],
    },
  },
  '국·찌개': {
    소고기미역국: KOREAN_BEEF,
    '한우 사골곰탕': { ...KOREAN_BEEF, allergens: ['beef'] },
    육개장: AUSTRALIAN_BEEF,
    된장찌개: TOFU,
    김치찌개: { ...PORK, origin: '돼지고기: 국내산, 배추김치(배추·고춧가루: 국내산)' },
    황태국: { origin: '명태: 러시아산', allergens: ['egg'], price: 7000, closingQty: 15 },
    청국장: { ...TOFU, price: 7000 },
  },
  밑반찬: {
    진미채볶음: { origin: '오징어: 페루산', allergens: ['squid'] },
    멸치볶음: { allergens: ['walnut', 'almond'] },
    한우장조림: { ...KOREAN_BEEF, allergens: ['egg', 'soybean', 'beef'] },
    '꽈리고추 돼지고기 메추리알 장조림': { ...PORK, allergens: ['egg', 'soybean', 'pork'] },
    두부조림: TOFU,
    계란말이: { allergens: ['egg'] },
    어묵볶음: { allergens: ['soybean', 'wheat'] },
    연근조림: { allergens: ['soybean'] },
    깻잎장아찌: { allergens: ['soybean'] },
    감자채볶음: {},
    콩자반: { allergens: ['soybean'], price: 3500 },
  },
  '나물·무침': {
    '3색나물': { allergens: ['sesame'] },
    무생채: {},
    콩나물무침: { allergens: ['soybean', 'sesame'] },
    '단호박 샐러드': { allergens: ['egg', 'milk'] },
    가지나물: { allergens: ['sesame'], price: 4000 },
  },
  김치: {
    배추김치: { ...KIMCHI, origin: '배추·고춧가루: 국내산' },
    열무김치: KIMCHI,
    총각김치: KIMCHI,
    포기김치: { ...KIMCHI, origin: '배추·고춧가루: 국내산' },
    오이소박이: KIMCHI,
    깍두기: { ...KIMCHI, price: 7000 },
  },
  도시락: {
    '불고기 도시락': { ...AUSTRALIAN_BEEF, origin: '쌀: 국내산, 쇠고기: 호주산' },
    '수제 등심 돈가스와 양배추 샐러드 세트': { ...PORK, allergens: ['egg', 'wheat', 'pork'] },
  },
};
