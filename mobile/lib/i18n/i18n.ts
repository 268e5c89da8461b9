import type { Locale } from '@chanjang/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';

import { resources } from '@/locales';
import { usePreferencesStore } from '@/store/preferencesStore';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** For code outside React; components call `useLocale`. */
export function getLocale(): Locale {
  const deviceLocale = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
  return usePreferencesStore.getState().localeOverride ?? deviceLocale;
}

/** For code outside React; components call `useTranslation`. */
export const i18n = createInstance();

function applyLocale(): void {
  const locale = getLocale();
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
}

void i18n.use(initReactI18next).init({
  resources,
  lng: getLocale(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(applyLocale);
// Android does not restart the app when the device's language changes.
AppState.addEventListener('change', applyLocale);
