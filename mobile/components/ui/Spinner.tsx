import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/colors';

type SpinnerProps = { size?: 'small' | 'large' };

export function Spinner({ size = 'small' }: SpinnerProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <ActivityIndicator accessible role="progressbar" aria-label={t('loading')} size={size} color={colors.primary} />
  );
}
