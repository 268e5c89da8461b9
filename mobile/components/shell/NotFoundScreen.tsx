import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation(['ui', 'common']);

  return (
    <Screen title={t('common:appName')}>
      <EmptyState
        icon={SearchX}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
