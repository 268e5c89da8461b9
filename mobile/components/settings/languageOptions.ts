import type { Locale } from '@chanjang/core';

import type { Option } from '@/components/ui';

/** Each language is named in itself, so that a user can find it whatever the current language is. */
export const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];
