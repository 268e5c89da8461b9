import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useTranslation();

  // A screen that a deep link opened has no history.
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('action.back')}
      onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
    />
  );
}
