import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { usePreferencesStore } from '@/store/preferencesStore';

import { i18n } from './i18n';

it.each([
  ['ko', '저장'],
  ['en', 'Save'],
  ['vi', 'Save'],
])('translates for device language %s when there is no override', (languageCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode }]);

  usePreferencesStore.getState().setLocaleOverride(null);

  expect(i18n.t('action.save')).toBe(expected);
});

it('prefers a stored override to the device language', async () => {
  await AsyncStorage.setItem('preferences', JSON.stringify({ version: 1, state: { localeOverride: 'ko' } }));

  await usePreferencesStore.persist.rehydrate();

  expect(i18n.t('action.save')).toBe('저장');
});
