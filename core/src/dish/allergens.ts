import type { Locale, LocalizedText } from '../locale/locale';

/** The 19 allergens that Korean labels must name, and the last four, which a draft amendment adds from 2028. */
// prettier-ignore
export const ALLERGENS = [
  'egg', 'milk', 'buckwheat', 'peanut', 'soybean', 'wheat', 'mackerel', 'crab', 'shrimp', 'pork', 'peach', 'tomato',
  'sulfite', 'walnut', 'chicken', 'beef', 'squid', 'shellfish', 'pine_nut', 'sesame', 'perilla', 'almond', 'cashew',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const ALLERGEN_NAMES: Record<Allergen, LocalizedText> = {
  egg: { en: 'Egg', ko: '알류' },
  milk: { en: 'Milk', ko: '우유' },
  buckwheat: { en: 'Buckwheat', ko: '메밀' },
  peanut: { en: 'Peanut', ko: '땅콩' },
  soybean: { en: 'Soybean', ko: '대두' },
  wheat: { en: 'Wheat', ko: '밀' },
  mackerel: { en: 'Mackerel', ko: '고등어' },
  crab: { en: 'Crab', ko: '게' },
  shrimp: { en: 'Shrimp', ko: '새우' },
  pork: { en: 'Pork', ko: '돼지고기' },
  peach: { en: 'Peach', ko: '복숭아' },
  tomato: { en: 'Tomato', ko: '토마토' },
  sulfite: { en: 'Sulfites', ko: '아황산류' },
  walnut: { en: 'Walnut', ko: '호두' },
  chicken: { en: 'Chicken', ko: '닭고기' },
  beef: { en: 'Beef', ko: '쇠고기' },
  squid: { en: 'Squid', ko: '오징어' },
  shellfish: { en: 'Shellfish', ko: '조개류' },
  pine_nut: { en: 'Pine nut', ko: '잣' },
  sesame: { en: 'Sesame', ko: '참깨' },
  perilla: { en: 'Perilla seed', ko: '들깨' },
  almond: { en: 'Almond', ko: '아몬드' },
  cashew: { en: 'Cashew', ko: '캐슈너트' },
};

export function formatAllergens(allergens: Allergen[], locale: Locale): string {
  return allergens.map((allergen) => ALLERGEN_NAMES[allergen][locale]).join(', ');
}
