import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { stackScreenOptions } from '@/components/shell/stackScreenOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return <Stack screenOptions={stackScreenOptions} />;
}
