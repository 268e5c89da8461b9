import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <View className="flex-1 bg-background">
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
    </View>
  );
}
