import type { Store } from '@chanjang/core';

import { resources } from '../../locales';
import type { PaperWidth, Slip } from './types';

/** Contains 똠, which a printer with only the 2,350 syllables of KS X 1001 lacks. */
export const KOREAN_SAMPLE = '맛있는 똠얌꿍';

export function buildTestSlip({ name, locale }: Pick<Store, 'name' | 'locale'>, paperWidth: PaperWidth): Slip {
  const { test } = resources[locale].slip;
  return [
    { type: 'text', text: name, style: 'bold', isCentered: true },
    { type: 'row', label: test.title, value: `${paperWidth} mm` },
    { type: 'rule' },
    { type: 'text', text: KOREAN_SAMPLE, style: 'large', isCentered: true },
    { type: 'rule' },
    { type: 'text', text: test.question, isCentered: true },
  ];
}
