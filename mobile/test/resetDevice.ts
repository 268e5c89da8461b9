import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { usePreferencesStore } from '@/store/preferencesStore';

beforeEach(async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en' }]);
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  await AsyncStorage.clear();
});
