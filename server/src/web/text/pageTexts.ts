import type { Locale } from '@chanjang/core';
import { ENGLISH_TEXT, type PageText } from './en';
import { KOREAN_TEXT } from './ko';

export const PAGE_TEXTS: Record<Locale, PageText> = { en: ENGLISH_TEXT, ko: KOREAN_TEXT };
