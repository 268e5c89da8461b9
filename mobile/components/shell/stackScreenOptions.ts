import type { NativeStackNavigationOptions } from 'expo-router';

import { colors } from '@/constants/colors';

/** Screen draws the header, so every navigator hides its own. */
export const stackScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
