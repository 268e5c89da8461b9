import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useIsNarrowScreen } from '@/components/ui';

import { StatusColumns } from './StatusColumns';

/** Above this scale, a header's longest word is wider than its column on a 320 dp screen. */
const MAX_HEADER_SCALE = 1.3;

/** Hidden from screen readers, because each cell names its column. */
export function StatusTableHeader(): ReactElement {
  const { t } = useTranslation('status');
  const isNarrow = useIsNarrowScreen();

  return (
    <View aria-hidden className="border-b border-border py-1">
      <StatusColumns
        renderCell={(column) => (
          <Text variant="badge" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_SCALE} className="text-center">
            {t(column)}
          </Text>
        )}
      >
        {!isNarrow && (
          <Text variant="badge" color="textMuted">
            {t('item')}
          </Text>
        )}
      </StatusColumns>
    </View>
  );
}
