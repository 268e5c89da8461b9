import type { Locale } from '@chanjang/core';
import { createContext, use } from 'react';
import type { PageText } from './text/en';

export type PageSettings = {
  locale: Locale;
  text: PageText;
  publicUrl: string;
  assetPath: string;
  hostingProvider: string | undefined;
  today: string;
};

export const PageContext = createContext<PageSettings | null>(null);

export function usePage(): PageSettings {
  const settings = use(PageContext);
  if (!settings) throw new Error('usePage was called outside a PageContext provider');
  return settings;
}
